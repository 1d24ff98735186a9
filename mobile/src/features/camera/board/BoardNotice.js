import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Notice} from '../../../components/Notice.js';
import {createStyles, RADII, SPACING} from '../../../theme/index.js';

function getNotice({blackboard, options}, t) {
  if (options.isBoardHidden) {
    return {
      icon: 'eye-off',
      message: t('board.hidden'),
      action: {title: t('board.show'), onPress: options.toggleBoardVisibility},
    };
  }
  if (blackboard.hasFontFailed) {
    return {
      tone: 'danger',
      message: t('board.loadFailed'),
      action: {title: t('retry'), onPress: blackboard.reloadFont},
    };
  }
  if (blackboard.unsupportedCharacters.length > 0) {
    const characters = blackboard.unsupportedCharacters.join(' ');
    const textKey = characters.includes('⌀')
      ? 'board.unsupportedDiameter'
      : 'board.unsupportedCharacters';
    return {tone: 'warning', message: t(textKey, {characters})};
  }
  if (blackboard.isCustomTemplateLocked) {
    return {icon: 'lock-closed', message: t('board.customLocked')};
  }
  return null;
}

/** Says, before the photo is taken, why the board will not look as the user expects. */
export function BoardNotice({camera}) {
  const {t} = useTranslation('camera');
  const styles = useStyles();
  const notice = getNotice(camera, t);
  return (
    notice && (
      <View style={styles.backdrop}>
        <Notice {...notice} />
      </View>
    )
  );
}

const useStyles = createStyles(colors => ({
  backdrop: {
    margin: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
}));
