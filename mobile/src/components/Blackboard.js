import {memo} from 'react';
import Svg, {Image, Path} from 'react-native-svg';

// Every prop is a primitive, so a new value redraws only the path that holds it.
const PathNode = memo(function PathNode({
  d,
  fill,
  stroke,
  strokeWidth,
  x = 0,
  y = 0,
  scale = 1,
}) {
  return (
    <Path
      d={d}
      fill={fill ?? 'none'}
      stroke={stroke ?? 'none'}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
      transform={`matrix(${scale} 0 0 ${scale} ${x} ${y})`}
    />
  );
});

function renderNode({type, uri, transform, ...props}, index) {
  return type === 'image' ? (
    <Image key={uri} href={uri} {...props} />
  ) : (
    <PathNode key={index} {...props} {...transform} />
  );
}

/** Draws the result of `layoutBlackboard`. It is decorative: the control around it carries the label. */
export const Blackboard = memo(function Blackboard({displayList, width}) {
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * displayList.height) / displayList.width}
      // Native Svg truncates its size to whole points, which would otherwise shrink a thin layer on both axes.
      preserveAspectRatio="none"
      viewBox={`0 0 ${displayList.width} ${displayList.height}`}>
      {displayList.nodes.map(renderNode)}
    </Svg>
  );
});
