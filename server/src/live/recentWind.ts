import {
  CHART_WINDOW,
  type Reading,
  type ReadingsAnswer,
  timeOf,
  TREND_SPANS,
  trendOf,
} from '@livewind/core';

/** The ages at which a reading starts or stops counting for the trend. */
const TREND_EDGES = [
  CHART_WINDOW,
  ...Object.values(TREND_SPANS).flatMap((span) => Object.values(span)),
];

interface Remembered {
  span: number;
  from: number;
  until: number;
  wind: ReadingsAnswer;
}

const remembered = new WeakMap<readonly Reading[], Remembered>();

/** The readings of the last `span` and the trend: the same object until a reading's age passes an edge. */
export const recentWindOf = (
  history: readonly Reading[],
  span: number,
  now: number
): ReadingsAnswer => {
  const known = remembered.get(history);
  if (known?.span === span && now >= known.from && now < known.until)
    return known.wind;

  const times = history.map(timeOf);
  let until = Infinity;
  for (const edge of [span, ...TREND_EDGES]) {
    const next = times.find((time) => time + edge >= now);
    if (next !== undefined) until = Math.min(until, next + edge);
  }
  const wind = {
    readings: history.filter((_, n) => now - times[n] <= span),
    trend: trendOf(history, now).word,
  };
  remembered.set(history, { span, from: now, until, wind });
  return wind;
};
