import Svg, {Path, Rect} from 'react-native-svg';

import {THEMES} from '../theme/index.js';

const {colors} = THEMES.navy;

/** A level mark inside a viewfinder. It keeps its colours in both themes. */
export function Logo({size}) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect
        x={1}
        y={1}
        width={98}
        height={98}
        rx={24}
        fill={colors.surfaceSelected}
        stroke={colors.border}
        strokeWidth={1.5}
      />
      <Path
        d="M19 33V19h14M67 19h14v14M81 67v14H67M33 81H19V67M32 69h36"
        fill="none"
        stroke={colors.text}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M34 36h32L50 63z" fill={colors.accent} />
    </Svg>
  );
}
