import {Pressable, StyleSheet} from 'react-native';

import {OPACITIES} from '../theme/index.js';

/** A Pressable with a role and visible pressed and disabled states. */
export function Touchable({
  role = 'button',
  label,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: OPACITIES.pressed},
  disabled: {opacity: OPACITIES.disabled},
});
