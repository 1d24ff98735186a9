import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '../../../../components/IconButton.js';
import {ListRow} from '../../../../components/ListRow.js';
import {Text} from '../../../../components/Text.js';
import {SIZES} from '../../../../theme/index.js';

/** Changes `value` by `step` between `min` and `max`. */
export function StepperRow({
  title,
  subtitle,
  value,
  min,
  max,
  step = 1,
  onChange,
}) {
  const {t} = useTranslation('blackboards', {keyPrefix: 'editor'});
  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        isFilled
        icon="remove"
        label={t('decrease', {title})}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text
        isBold
        size="large"
        align="center"
        aria-live="polite"
        style={styles.value}>
        {value}
      </Text>
      <IconButton
        isFilled
        icon="add"
        label={t('increase', {title})}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
  return <ListRow title={title} subtitle={subtitle} trailing={stepper} />;
}

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center'},
  value: {minWidth: SIZES.touchTarget},
});
