import { memo, type ReactElement } from 'react';
import Svg, { Ellipse } from 'react-native-svg';

const ELLIPSE_COUNT = 24;
const ANGLES = Array.from({ length: ELLIPSE_COUNT }, (_, index) => (180 * index) / ELLIPSE_COUNT);

export const Guilloche = memo(function Guilloche({
  size,
  color,
}: {
  size: number;
  color: string;
}): ReactElement {
  return (
    <Svg aria-hidden viewBox="-100 -100 200 200" width={size} height={size}>
      {ANGLES.map((angle) => (
        <Ellipse
          key={angle}
          rx={96}
          ry={46}
          transform={`rotate(${angle})`}
          fill="none"
          stroke={color}
          strokeOpacity={0.2}
          strokeWidth={130 / size}
        />
      ))}
    </Svg>
  );
});
