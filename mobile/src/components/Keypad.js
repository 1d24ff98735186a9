import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useLatestCallback from 'use-latest-callback';

import {useServices} from '../hooks/useServices.js';
import {createStyles, RADII, SIZES, SPACING} from '../theme/index.js';
import {Icon} from './Icon.js';
import {Text} from './Text.js';
import {Touchable} from './Touchable.js';

const KEY_ROWS = [
  ['7', '8', '9'],
  ['4', '5', '6'],
  ['1', '2', '3'],
  ['sign', '0', '.'],
];
const KEY_GAP = 6;

function Key({onPress, style, ...touchableProps}) {
  const styles = useStyles();
  const {haptics} = useServices();

  function handlePress() {
    haptics.playKeyPress();
    onPress();
  }

  return (
    <Touchable
      style={[styles.key, style]}
      onPress={handlePress}
      {...touchableProps}
    />
  );
}

const NumberKeys = memo(function NumberKeys({onKey}) {
  const {t} = useTranslation('measurements');
  const styles = useStyles();
  const keyLabels = {sign: t('keypad.sign'), '.': t('keypad.decimalPoint')};
  return (
    <View style={styles.numberKeys}>
      {KEY_ROWS.map(keys => (
        <View key={keys[0]} style={styles.row}>
          {keys.map(key => (
            <Key
              key={key}
              label={keyLabels[key] ?? key}
              style={styles.numberKey}
              onPress={() => onKey(key)}>
              <Text isBold size="headline">
                {key === 'sign' ? '±' : key}
              </Text>
            </Key>
          ))}
        </View>
      ))}
    </View>
  );
});

/**
 * Number keys for gloved hands, with the sign key that iOS's number pad lacks.
 * `onKey` receives the keys of `applyKey`. `primaryAction` and the optional
 * `secondaryAction` are `{title, icon, onPress}`.
 */
export function Keypad({primaryAction, secondaryAction, onKey}) {
  const {t} = useTranslation('measurements');
  const styles = useStyles();
  const handleKey = useLatestCallback(onKey);

  return (
    <View style={styles.row}>
      <NumberKeys onKey={handleKey} />
      <View style={styles.actionKeys}>
        <Key label={t('keypad.backspace')} onPress={() => onKey('backspace')}>
          <Icon name="backspace-outline" size="large" />
        </Key>
        {secondaryAction && (
          <Key
            label={secondaryAction.title}
            style={styles.secondaryKey}
            onPress={secondaryAction.onPress}>
            <Text isBold size="large" color="link" maxFontSizeMultiplier={1}>
              {secondaryAction.title}
            </Text>
            <Icon name={secondaryAction.icon} color="link" />
          </Key>
        )}
        <Key
          label={primaryAction.title}
          isDisabled={primaryAction.isDisabled}
          style={styles.primaryKey}
          onPress={primaryAction.onPress}>
          <Icon name={primaryAction.icon} size="hero" color="onAccent" />
          <Text
            isBold
            size="small"
            color="onAccent"
            align="center"
            maxFontSizeMultiplier={1}>
            {primaryAction.title}
          </Text>
        </Key>
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {flexDirection: 'row', gap: KEY_GAP},
  numberKeys: {flex: 1, gap: KEY_GAP},
  actionKeys: {width: '26%', gap: KEY_GAP},
  key: {
    minHeight: SIZES.key,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceRaised,
  },
  numberKey: {flex: 1},
  secondaryKey: {
    flexDirection: 'row',
    gap: SPACING.xs,
    borderWidth: SIZES.border,
    borderColor: colors.linkOutline,
    backgroundColor: colors.surfaceSelected,
  },
  primaryKey: {flex: 1, gap: SPACING.xs, backgroundColor: colors.accent},
}));
