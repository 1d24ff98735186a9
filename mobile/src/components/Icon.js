import Ionicons from '@expo/vector-icons/Ionicons';

import {ICON_SIZES, useTheme} from '../theme/index.js';

/** A decorative Ionicon. `size` names an entry of ICON_SIZES and `color` a theme colour. */
export function Icon({name, size = 'medium', color = 'text', style}) {
  const {colors} = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={ICON_SIZES[size]}
      color={colors[color]}
      style={style}
    />
  );
}
