import {memo} from 'react';
import Svg, {Path, Text as SvgText} from 'react-native-svg';

import {FONTS, useTheme} from '../theme/index.js';

/** Draws a sketch's paths and labels in one theme colour, fitted into its parent. */
export const SketchDrawing = memo(function SketchDrawing({
  drawing,
  color = 'text',
}) {
  const lineColor = useTheme().colors[color];
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${drawing.width} ${drawing.height}`}>
      {drawing.paths.map((path, index) => (
        <Path
          key={index}
          d={path.d}
          fill={path.isFilled ? lineColor : 'none'}
          stroke={lineColor}
          strokeWidth={path.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {drawing.labels.map((label, index) => (
        <SvgText
          key={index}
          x={label.x}
          y={label.y}
          fill={lineColor}
          fontFamily={FONTS.regular}
          fontSize={label.fontSize}
          textAnchor={label.anchor}>
          {label.text}
        </SvgText>
      ))}
    </Svg>
  );
});
