import {ActivityIndicator, View} from 'react-native';

import {createStyles, RADII, SPACING, useTheme} from '../theme/index.js';
import {Icon} from './Icon.js';
import {Touchable} from './Touchable.js';

const DIAMETER = 80;

/** `icon` is optional. A busy button ignores presses. */
export function ShutterButton({
  label,
  icon,
  isBusy = false,
  isDisabled = false,
  onPress,
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      disabled={isDisabled || isBusy}
      style={styles.ring}
      onPress={onPress}>
      <View style={styles.disc}>
        {isBusy && <ActivityIndicator color={colors.background} />}
        {icon && <Icon name={icon} size="large" color="background" />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: SPACING.xs,
    borderColor: colors.text,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.text,
  },
}));
