import {createStyles, RADII, SIZES} from '../theme/index.js';
import {Icon} from './Icon.js';
import {Touchable} from './Touchable.js';

export function IconButton({
  icon,
  color = 'text',
  isFilled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.button, isFilled && styles.filled, style]}
      {...touchableProps}>
      <Icon name={icon} size="large" color={color} />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  filled: {backgroundColor: colors.surfaceRaised},
}));
