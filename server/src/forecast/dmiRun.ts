import {
  believableWind,
  distanceKm,
  type ForecastPoint,
  mergeRuns,
  type Position,
  stationSchema,
  toIso,
} from '@livewind/core';
import { z } from 'zod';

import {
  isoInstant,
  knotsOrMissing,
  numberOrMissing,
} from '../feeds/parsing/values';
import { readJson } from '../upstream/answers';
import type { Upstream } from '../upstream/client';
import { UpstreamError } from '../upstream/failure';

const SPEED = 'wind-speed-10m';
const GUST = 'gust-wind-speed-10m';
const DIRECTION = 'wind-dir-10m';
/** A run has 61 hours. */
const MOST_STEPS = 240;
/** The grid's points are 2 km apart. */
const FURTHEST_GRID_POINT_KM = 5;

const seriesSchema = z.object({ values: z.array(numberOrMissing) });

const coverageSchema = z.object({
  domain: z.object({
    axes: z.object({
      t: z.object({ values: z.array(isoInstant).max(MOST_STEPS) }),
      x: z.object({ values: z.tuple([stationSchema.shape.lon]) }),
      y: z.object({ values: z.tuple([stationSchema.shape.lat]) }),
    }),
  }),
  ranges: z.object({
    [SPEED]: seriesSchema,
    [DIRECTION]: seriesSchema,
    [GUST]: seriesSchema.optional(),
  }),
});

/** Oldest first. As with a reading, an hour without a speed is left out, and a missing gust or direction is null. */
export const parseDmiRun = (json: string, place: Position): ForecastPoint[] => {
  const { domain, ranges } = readJson(json, coverageSchema);
  const { t, x, y } = domain.axes;
  const gridPoint = { lat: y.values[0], lon: x.values[0] };
  if (distanceKm(place, gridPoint) > FURTHEST_GRID_POINT_KM)
    throw new UpstreamError('the answer is for another place');
  if (
    Object.values(ranges).some(
      ({ values }) => values.length !== t.values.length
    )
  )
    throw new UpstreamError('the answer does not have one value for each hour');

  const points = t.values.flatMap((time, step): ForecastPoint[] => {
    const wind = believableWind(
      {
        stationId: '',
        observedAt: time,
        speedKt: knotsOrMissing(ranges[SPEED].values[step], 'm/s'),
        gustKt: knotsOrMissing(ranges[GUST]?.values[step] ?? null, 'm/s'),
        directionDeg: ranges[DIRECTION].values[step],
      },
      time
    );
    return wind ? [{ ...gridPoint, validAt: toIso(time), ...wind }] : [];
  });
  return mergeRuns([], points);
};

/** The newest run of DMI's HARMONIE model. It starts at its own time, which is some hours ago. */
export const fetchDmiRun = async (
  dmi: Upstream,
  place: Position
): Promise<ForecastPoint[]> => {
  // Written out, as the HTTP client would send the space as a plus sign.
  const query = `coords=POINT(${place.lon}%20${place.lat})&crs=crs84&parameter-name=${SPEED},${DIRECTION},${GUST}`;
  const path = `/v1/forecastedr/collections/harmonie_dini_sf/position?${query}`;
  return parseDmiRun(await dmi.text({ path }), place);
};
