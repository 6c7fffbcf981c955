import {
  type Box,
  isInBox,
  LIVE_FOR,
  MINUTE,
  SECOND,
  stationIdOf,
  toIso,
} from '@livewind/core';
import { z } from 'zod';

import { readJson } from '../upstream/answers';
import { UpstreamError } from '../upstream/failure';
import type { FeedBatch } from './contract';
import {
  BACKFILL_SPAN,
  type Feed,
  type FeedContext,
  type FeedReader,
} from './feed';
import { tidyName } from './parsing/names';
import { batchOf, goodRows, type StationReport } from './parsing/rows';
import {
  directionUnlessCalm,
  isoInstant,
  knotsOrMissing,
  numberOrMissing,
} from './parsing/values';
import { refreshedDaily } from './stationList';

/** With Bornholm; without Greenland, the Faroes and the North Sea platforms. */
const DENMARK: Box = [7.5, 54.4, 15.5, 58];
/** Over ten times what two hours hold. DMI's default of 1,000 would cut an answer silently. */
const PAGE_SIZE = 10_000;
/** DMI stores the values of one reading one by one. */
const STORED_WITHIN = 30 * SECOND;

const ownIdSchema = z.string().regex(/^\w{1,20}$/);
const positionSchema = z
  .object({ coordinates: z.tuple([z.number(), z.number()], z.number()) })
  .transform(({ coordinates: [lon, lat] }) => ({ lat, lon }))
  .nullable()
  .catch(null);

const collectionSchema = z.object({
  features: z.array(z.unknown()),
  timeStamp: isoInstant.catch(Infinity),
});

const listedSchema = z
  .object({
    geometry: positionSchema,
    properties: z.object({
      stationId: ownIdSchema,
      name: z.string(),
      stationHeight: numberOrMissing,
      validTo: isoInstant.nullish(),
    }),
  })
  .transform(({ geometry, properties: { validTo, ...properties } }) => ({
    ...properties,
    position: geometry,
    validTo: validTo ?? Number.MAX_SAFE_INTEGER,
  }));
export type DmiList = Map<string, z.infer<typeof listedSchema>>;

const valueSchema = z
  .object({
    geometry: positionSchema,
    properties: z.object({
      stationId: ownIdSchema,
      observed: isoInstant,
      created: isoInstant.catch(0),
      value: z.number(),
    }),
  })
  .transform(({ geometry, properties }) => ({
    ...properties,
    position: geometry,
  }));
type DmiValue = z.infer<typeof valueSchema>;

const readCollection = <Row>(
  json: string,
  schema: z.ZodType<Row>
): { rows: Row[]; answeredAt: number } => {
  const { features, timeStamp } = readJson(json, collectionSchema);
  if (features.length >= PAGE_SIZE)
    throw new UpstreamError('the answer does not fit on one page');
  return { rows: goodRows(features, schema), answeredAt: timeStamp };
};

/** A station has a row for each period of its life, all of them "Active": the one that ends last stands. */
export const parseDmiList = (json: string): DmiList =>
  new Map(
    readCollection(json, listedSchema)
      .rows.sort((a, b) => a.validTo - b.validTo)
      .map((row) => [row.stationId, row])
  );

/** Gives a speed's gust or direction: null when there is none, undefined when it is still to come. */
const companionsIn = (
  json: string
): ((speed: DmiValue) => number | null | undefined) => {
  const { rows, answeredAt } = readCollection(json, valueSchema);
  const keyOf = (row: DmiValue): string => `${row.stationId} ${row.observed}`;
  const values = new Map(rows.map((row) => [keyOf(row), row.value]));
  const withSensor = new Set(rows.map(({ stationId }) => stationId));
  return (speed) => {
    const isOnItsWay =
      withSensor.has(speed.stationId) &&
      answeredAt - speed.created < STORED_WITHIN;
    return values.get(keyOf(speed)) ?? (isOnItsWay ? undefined : null);
  };
};

/** Joins the three answers. A reading that was caught half stored waits for the next poll. */
export const parseDmiWind = (
  answers: { speeds: string; gusts: string; directions: string },
  list: DmiList
): FeedBatch => {
  const { rows: speeds } = readCollection(answers.speeds, valueSchema);
  const gustOf = companionsIn(answers.gusts);
  const directionOf = companionsIn(answers.directions);
  return batchOf(
    speeds.flatMap((speed): StationReport[] => {
      const listed = list.get(speed.stationId);
      const position = speed.position ?? listed?.position;
      const gust = gustOf(speed);
      const direction = directionOf(speed);
      if (!position || !isInBox(position, DENMARK)) return [];
      if (gust === undefined || direction === undefined) return [];
      return [
        {
          station: {
            id: stationIdOf('dmi', speed.stationId),
            name: tidyName(listed?.name ?? '') || `DMI ${speed.stationId}`,
            ...position,
            elevation: listed?.stationHeight ?? null,
            cadenceMin: 10,
            country: 'DK',
          },
          wind: {
            observedAt: speed.observed,
            speedKt: knotsOrMissing(speed.value, 'm/s'),
            gustKt: knotsOrMissing(gust, 'm/s'),
            directionDeg: directionUnlessCalm(direction),
          },
        },
      ];
    })
  );
};

const secondsAgo = (span: number): string =>
  toIso(Math.floor((Date.now() - span) / SECOND) * SECOND);

const open = ({ upstream, take }: FeedContext): FeedReader => {
  const ask = (collection: string, query = {}): Promise<string> =>
    upstream.text({
      path: `/v2/metObs/collections/${collection}/items`,
      query: { ...query, bbox: DENMARK.join(), limit: String(PAGE_SIZE) },
    });
  const stationList = refreshedDaily(async () =>
    parseDmiList(await ask('station'))
  );

  /** Speeds go first: what is published between the requests is then a gust without a speed, which makes no reading. */
  const readSpan = async (datetime: string): Promise<void> => {
    const list = await stationList();
    const askFor = (parameterId: string): Promise<string> =>
      ask('observation', { parameterId, datetime });
    const speeds = await askFor('wind_speed');
    const gusts = await askFor('wind_max');
    const directions = await askFor('wind_dir');
    await take(parseDmiWind({ speeds, gusts, directions }, list));
  };

  return {
    // The open end lets in the stations that publish ahead of their time.
    poll: () => readSpan(`${secondsAgo(LIVE_FOR)}/..`),
    history: () => [
      {
        subject: 'the last two hours',
        run: () => readSpan(`${secondsAgo(BACKFILL_SPAN)}/..`),
      },
    ],
  };
};

export const dmi: Feed = { restAfter: () => MINUTE, open };
