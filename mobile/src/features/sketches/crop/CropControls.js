import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '../../../components/Icon.js';
import {SectionLabel} from '../../../components/SectionLabel.js';
import {Text} from '../../../components/Text.js';
import {Touchable} from '../../../components/Touchable.js';
import {createStyles, RADII, SIZES, SPACING} from '../../../theme/index.js';

const ICONS_BY_EDGE = {
  left: 'arrow-forward',
  top: 'arrow-down',
  bottom: 'arrow-up',
  right: 'arrow-back',
};

function ToolButton({icon, title, label = title, onPress}) {
  const styles = useStyles();
  return (
    <Touchable label={label} style={styles.button} onPress={onPress}>
      <Icon name={icon} color="link" />
      <Text size="caption" color="textSecondary" numberOfLines={1}>
        {title}
      </Text>
    </Touchable>
  );
}

export function CropControls({onTrim, onRotate}) {
  const {t} = useTranslation('sketches', {keyPrefix: 'crop'});
  const styles = useStyles();

  return (
    <View style={styles.controls}>
      <SectionLabel title={t('trimTitle')} />
      <View style={styles.row}>
        {Object.entries(ICONS_BY_EDGE).map(([edge, icon]) => (
          <ToolButton
            key={edge}
            icon={icon}
            title={t(`edges.${edge}`)}
            label={t('trim', {edge: t(`edges.${edge}`)})}
            onPress={() => onTrim(edge)}
          />
        ))}
        <ToolButton icon="refresh" title={t('rotate')} onPress={onRotate} />
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  controls: {paddingHorizontal: SPACING.lg},
  row: {flexDirection: 'row', gap: SPACING.sm},
  button: {
    flex: 1,
    minHeight: SIZES.key,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
