import { fromKnots, type Reading, SECOND, timeOf } from '@livewind/core';
import { useMemo, useState } from 'react';

import { useTextScale } from '@components/common/useTextScale';
import { selectNow } from '@store/connection/selectors';
import { useWindSelector } from '@store/hooks';
import { selectWindUnit } from '@store/preferences/selectors';

import type { Plot } from './plot';
import { windAxisFor } from './windAxis';

export const AXIS_LARGEST_SCALE = 1.5;
export const ARROW_ROW = 28;
/** The window moves on in steps of about a point. */
const WINDOW_STEP = 15 * SECOND;

export const usePlot = (
  readings: readonly Reading[],
  width: number,
  height: number
): Plot => {
  const unit = useWindSelector(selectWindUnit);
  const now = useWindSelector(
    (state) => Math.floor(selectNow(state) / WINDOW_STEP) * WINDOW_STEP
  );
  const scale = useTextScale(AXIS_LARGEST_SCALE);

  const peak = fromKnots(
    Math.max(0, ...readings.map(({ speedKt, gustKt }) => gustKt ?? speedKt)),
    unit
  );
  const [inUse, setInUse] = useState({ unit, axis: windAxisFor(peak, unit) });
  const axis = windAxisFor(
    peak,
    unit,
    inUse.unit === unit ? inUse.axis : undefined
  );
  if (axis !== inUse.axis) setInUse({ unit, axis });

  const end = Math.max(now, ...readings.map(timeOf));
  return useMemo(
    () => ({
      width,
      height,
      left: 22 * scale + 12,
      right: width - 10,
      top: ARROW_ROW + 6,
      bottom: height - 16 * scale - 6,
      now,
      end,
      axis,
      unit,
    }),
    [width, height, scale, now, end, axis, unit]
  );
};
