import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {useErrorHandler} from '../hooks/useErrorHandler.js';
import {selectSketchPack} from '../store/sketches/sketchPackSlice.js';
import {syncSketchPack} from '../store/sketches/syncSketchPack.js';
import {createStyles, RADII, SPACING} from '../theme/index.js';
import {Notice} from './Notice.js';
import {ProgressBar} from './ProgressBar.js';
import {Text} from './Text.js';

/** A signed-in user's pack download: its progress, or its failure with Retry. Empty once the phone has a pack. */
export function SketchPackDownload() {
  const {t} = useTranslation('sketches');
  const styles = useStyles();
  const dispatch = useDispatch();
  const {getErrorText} = useErrorHandler();
  const {sketches, downloadPercent, errorCode} = useSelector(selectSketchPack);

  if (sketches) {
    return null;
  }
  if (errorCode) {
    return (
      <Notice
        tone="warning"
        title={t('download.failed')}
        message={getErrorText({code: errorCode})}
        action={{title: t('retry'), onPress: () => dispatch(syncSketchPack())}}
      />
    );
  }
  return (
    <View style={styles.progress}>
      <Text isBold size="small">
        {t('download.progress', {downloadPercent})}
      </Text>
      <ProgressBar
        label={t('download.label')}
        segments={[{count: downloadPercent, color: 'accent'}]}
        totalCount={100}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  progress: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.accentTint,
  },
}));
