import type { WindUnit } from '@livewind/core';

export interface WindAxis {
  top: number;
  step: number;
}

/** Few, round scales. The lowest is tall enough for 3 kt to look like a calm; the last holds any reading. */
const LADDERS: Record<WindUnit, [top: number, step: number][]> = {
  kt: [
    [20, 5],
    [30, 10],
    [40, 10],
    [50, 10],
    [60, 20],
    [80, 20],
    [100, 20],
    [160, 40],
  ],
  'm/s': [
    [10, 2],
    [15, 5],
    [20, 5],
    [25, 5],
    [30, 10],
    [40, 10],
    [50, 10],
    [80, 20],
  ],
  'km/h': [
    [40, 10],
    [60, 20],
    [80, 20],
    [100, 20],
    [120, 30],
    [150, 50],
    [200, 50],
    [300, 100],
  ],
};
const HEADROOM = 1.04;
/** A scale in use is kept until the wind fills less than this share of it. */
const LEAST_FILL = 0.5;

export const windAxisFor = (
  peak: number,
  unit: WindUnit,
  inUse?: WindAxis
): WindAxis => {
  if (inUse && peak * HEADROOM <= inUse.top && peak >= inUse.top * LEAST_FILL)
    return inUse;
  const ladder = LADDERS[unit];
  const [top, step] =
    ladder.find(([rung]) => peak * HEADROOM <= rung) ??
    ladder[ladder.length - 1];
  return inUse?.top === top ? inUse : { top, step };
};

export const windTicks = ({ top, step }: WindAxis): number[] =>
  Array.from({ length: top / step + 1 }, (_, index) => index * step);
