import { downwindOf } from '@livewind/core';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

interface Props {
  /** Where the wind comes from. */
  directionDeg: number | null;
  size: number;
  color: string;
  /** Only a forecast is drawn in outline. */
  outline?: boolean;
}

/** Points north, and stays inside its box however it is turned. */
const ARROW =
  'M12 0.8 L19.6 11.4 L14.3 10.4 L14.3 22.6 L9.7 22.6 L9.7 10.4 L4.4 11.4 Z';

/** Points where the wind blows to. With no direction it is a dot. */
export const DownwindArrow = ({
  directionDeg,
  size,
  color,
  outline = false,
}: Props): ReactElement => {
  const paint = outline
    ? {
        fill: 'none',
        stroke: color,
        strokeWidth: 1.4,
        strokeLinejoin: 'round' as const,
      }
    : { fill: color };
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      {directionDeg === null ? (
        <Circle testID="no-direction" cx={12} cy={12} r={4.5} {...paint} />
      ) : (
        <Path
          testID="downwind-arrow"
          d={ARROW}
          {...paint}
          transform={`rotate(${downwindOf(directionDeg)} 12 12)`}
        />
      )}
    </Svg>
  );
};
