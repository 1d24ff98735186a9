import {useWindowDimensions, View} from 'react-native';

import {Field} from '../../../components/Field.js';
import {Text} from '../../../components/Text.js';
import {Touchable} from '../../../components/Touchable.js';
import {createStyles, RADII, SIZES, SPACING} from '../../../theme/index.js';

/** A form field for one choice among `options`, a short list of `{value, title}`. */
export function SegmentedField({
  label,
  hint,
  error,
  options,
  value,
  isDisabled = false,
  onChange,
}) {
  const styles = useStyles();
  const fieldWidth = useWindowDimensions().width - 2 * SPACING.lg;
  const hasTwoRows = options.length * SIZES.touchTarget > fieldWidth;
  return (
    <Field label={label} hint={hint} error={error}>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.group, Boolean(error) && styles.invalidGroup]}>
        {options.map(option => {
          const isChecked = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={option.title}
              aria-checked={isChecked}
              isDisabled={isDisabled && !isChecked}
              style={[
                styles.segment,
                hasTwoRows && styles.quarterSegment,
                isChecked && styles.checkedSegment,
              ]}
              onPress={() => onChange(option.value)}>
              <Text isBold color={isChecked ? 'onAccent' : 'textSecondary'}>
                {option.title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyles(colors => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    borderRadius: RADII.control,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.toolbar,
  },
  invalidGroup: {borderColor: colors.danger},
  segment: {
    flexGrow: 1,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    // The group clips the outer dividers.
    marginRight: -SIZES.border,
    marginBottom: -SIZES.border,
    borderRightWidth: SIZES.border,
    borderBottomWidth: SIZES.border,
    borderColor: colors.border,
  },
  quarterSegment: {flexBasis: '25%'},
  checkedSegment: {backgroundColor: colors.accent},
}));
