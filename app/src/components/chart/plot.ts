import {
  breaksLine,
  CHART_WINDOW,
  fromKnots,
  MINUTE,
  type Reading,
  timeOf,
  type WindUnit,
} from '@livewind/core';
import moment from 'moment';

import type { WindAxis } from './windAxis';

/** Where everything lies. All layers of the chart share it, so that they agree to the point. */
export interface Plot {
  width: number;
  height: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
  now: number;
  /** Now, or the time of a reading that is published a little ahead of it. */
  end: number;
  axis: WindAxis;
  unit: WindUnit;
}

export const startOf = ({ now }: Plot): number => now - CHART_WINDOW;

export const xOf = (plot: Plot, time: number): number =>
  plot.left +
  ((time - startOf(plot)) / (plot.end - startOf(plot))) *
    (plot.right - plot.left);

export const yOfShown = ({ top, bottom, axis }: Plot, value: number): number =>
  bottom - (value / axis.top) * (bottom - top);

export const yOf = (plot: Plot, knots: number): number =>
  yOfShown(plot, fromKnots(knots, plot.unit));

/** Round local times at least `room` apart. They step in real time, so a clock change skips or repeats an hour. */
export const timeTicks = (plot: Plot, room: number): number[] => {
  const start = startOf(plot);
  const fits = (span: number): boolean =>
    xOf(plot, start + span) - plot.left >= room;
  const step = [15 * MINUTE, 30 * MINUTE].find(fits) ?? 60 * MINUTE;
  const offset = moment(start).utcOffset() * MINUTE;
  const first = Math.ceil((start + offset) / step) * step - offset;
  return Array.from(
    { length: Math.floor((plot.end - first) / step) + 1 },
    (_, index) => first + index * step
  );
};

/** The readings that get an arrow: the newest, and back from it each one that has room. */
export const spacedOut = (
  plot: Plot,
  readings: readonly Reading[],
  room: number
): Reading[] =>
  readings.reduceRight<Reading[]>(
    (kept, reading) =>
      kept.length === 0 ||
      xOf(plot, timeOf(kept[0])) - xOf(plot, timeOf(reading)) >= room
        ? [reading, ...kept]
        : kept,
    []
  );

export const nearestTo = (
  plot: Plot,
  readings: readonly Reading[],
  x: number
): Reading => {
  const gapTo = (reading: Reading): number =>
    Math.abs(xOf(plot, timeOf(reading)) - x);
  return readings.reduce((best, reading) =>
    gapTo(reading) < gapTo(best) ? reading : best
  );
};

export type SeriesRow = {
  time: number;
  speed: number | null;
  gust: number | null;
  bandFloor: number | null;
};

/** The series in the display unit. An empty row breaks the lines at a gap; a missing gust breaks only its own. */
export const seriesRows = (
  readings: readonly Reading[],
  unit: WindUnit
): SeriesRow[] =>
  readings.flatMap((reading, index) => {
    const speed = fromKnots(reading.speedKt, unit);
    const gust =
      reading.gustKt === null ? null : fromKnots(reading.gustKt, unit);
    const row = {
      time: timeOf(reading),
      speed,
      gust,
      bandFloor: gust === null ? null : speed,
    };
    const gap = {
      time: row.time - MINUTE,
      speed: null,
      gust: null,
      bandFloor: null,
    };
    return index > 0 && breaksLine(readings[index - 1], reading)
      ? [gap, row]
      : [row];
  });
