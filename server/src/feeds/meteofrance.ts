import {
  HOUR,
  LIVE_FOR,
  MINUTE,
  SECOND,
  stationIdOf,
  toIso,
} from '@livewind/core';
import { parse as parseCsv } from 'csv-parse/sync';
import { z } from 'zod';

import { readJson, unreadableAnswer } from '../upstream/answers';
import { UpstreamError } from '../upstream/failure';
import type { FeedBatch } from './contract';
import {
  BACKFILL_SPAN,
  type Feed,
  type FeedContext,
  type FeedReader,
} from './feed';
import { explainRefusedKey } from './meteofranceKey';
import { tidyFrenchName } from './parsing/frenchNames';
import { batchOf, goodRows, type StationReport } from './parsing/rows';
import {
  decimalTextOrMissing,
  directionUnlessCalm,
  isoInstant,
  knotsOrMissing,
  numberOrMissing,
} from './parsing/values';
import { refreshedDaily } from './stationList';

const API = '/public/DPPaquetObs/v2';
const SLOT = 6 * MINUTE;
/** Rows come out in rounds, 3 min 6 s after each slot. Polls fall 15 s past each minute, just after them. */
const POLL_PHASE = 15 * SECOND;
const ROUND_DELAY = 3 * MINUTE + 10 * SECOND;
/** Nearly all rows come in the first three rounds. */
const FILLING_FOR = 3 * SLOT;
/** The rest come up to an hour late. At 0.8 MB a package, a slot is fetched for them only at these ages. */
const LATE_LOOKS = [LIVE_FOR, HOUR + SLOT];
/** A whole package has about 2,000 rows. One under half of that was caught early, and is cheap to ask for again. */
const FEWEST_ROWS_OF_A_ROUND = 1000;

const ownIdSchema = z.string().regex(/^\d{8}$/);

const listedSchema = z.object({
  Id_station: ownIdSchema,
  Nom_usuel: z.string(),
  Altitude: decimalTextOrMissing,
});
export type MeteofranceList = Map<string, z.infer<typeof listedSchema>>;

const rowSchema = z.object({
  geo_id_insee: ownIdSchema,
  lat: z.number(),
  lon: z.number(),
  validity_time: isoInstant,
  ff: numberOrMissing,
  dd: numberOrMissing,
  raf10: numberOrMissing,
  /** The gust's name before v2. */
  fxi10: numberOrMissing,
});

export const parseMeteofranceList = (csv: string): MeteofranceList => {
  if (!csv.slice(0, 200).includes('Id_station;')) throw unreadableAnswer(csv);
  const rows = parseCsv(csv, {
    delimiter: ';',
    columns: true,
    quote: false,
    skip_records_with_error: true,
  });
  return new Map(
    goodRows(rows, listedSchema).map((row) => [row.Id_station, row])
  );
};

const reportOf = (
  row: z.infer<typeof rowSchema>,
  list: MeteofranceList
): StationReport => {
  const listed = list.get(row.geo_id_insee);
  return {
    station: {
      id: stationIdOf('meteofrance', row.geo_id_insee),
      name:
        tidyFrenchName(listed?.Nom_usuel ?? '') ||
        `Météo-France ${row.geo_id_insee}`,
      lat: row.lat,
      lon: row.lon,
      elevation: listed?.Altitude ?? null,
      cadenceMin: SLOT / MINUTE,
      country: 'FR',
    },
    wind: {
      observedAt: row.validity_time,
      speedKt: knotsOrMissing(row.ff, 'm/s'),
      gustKt: knotsOrMissing(row.raf10 ?? row.fxi10, 'm/s'),
      directionDeg: directionUnlessCalm(row.dd),
    },
  };
};

/** A package of no rows is a slot that is not published yet. */
export const parseMeteofrancePackage = (
  json: string,
  list: MeteofranceList
): FeedBatch & { rowCount: number } => {
  const rows = readJson(json, z.array(z.unknown()));
  const withWind = (rows.length > 0 ? goodRows(rows, rowSchema) : []).filter(
    ({ ff }) => ff !== null
  );
  return {
    ...batchOf(withWind.map((row) => reportOf(row, list))),
    rowCount: rows.length,
  };
};

interface SlotVisit {
  at: number;
  rowCount: number;
}

const roundOf = (time: number): number =>
  Math.floor((time - ROUND_DELAY) / SLOT);

const mayHaveNews = (
  slot: number,
  visit: SlotVisit | undefined,
  now: number
): boolean =>
  !visit ||
  (now - slot < FILLING_FOR &&
    (visit.rowCount < FEWEST_ROWS_OF_A_ROUND ||
      roundOf(now) > roundOf(visit.at)));

/** Newest first. */
const slotsWithin = (span: number, now: number): number[] =>
  Array.from(
    { length: Math.ceil(span / SLOT) },
    (_, back) => (Math.floor(now / SLOT) - back) * SLOT
  );

const open = ({ upstream, access, take }: FeedContext): FeedReader => {
  const credentials = { apikey: access.meteofranceApiKey ?? '' };
  const ask = (path: string, query?: Record<string, string>): Promise<string> =>
    upstream
      .text({ path: API + path, query, credentials }, 'latin1')
      .catch(explainRefusedKey);
  const stationList = refreshedDaily(async () =>
    parseMeteofranceList(await ask('/liste-stations'))
  );
  /** The slots that had rows. */
  const visits = new Map<number, SlotVisit>();

  const readSlot = async (slot: number): Promise<void> => {
    const list = await stationList();
    const at = Date.now();
    const json = await ask('/paquet/stations/infrahoraire-6m', {
      date: toIso(slot),
      format: 'json',
    }).catch((error: UpstreamError) => {
      // A slot that is not out yet may be refused as a future date.
      if (error.status === 400 && at - slot < SLOT) return '[]';
      throw error;
    });
    const { rowCount, ...batch } = parseMeteofrancePackage(json, list);
    if (rowCount === 0) return;
    await take(batch);
    visits.set(slot, { at, rowCount });
  };

  return {
    poll: async () => {
      const now = Date.now();
      for (const slot of visits.keys())
        if (now - slot > BACKFILL_SPAN + SLOT) visits.delete(slot);
      const liveSlots = slotsWithin(LIVE_FOR, now);
      for (const slot of liveSlots)
        if (mayHaveNews(slot, visits.get(slot), now)) await readSlot(slot);
      if (!liveSlots.some((slot) => visits.has(slot)))
        throw new UpstreamError('nothing is published for the last half hour');
    },
    history: () => {
      const now = Date.now();
      return slotsWithin(BACKFILL_SPAN, now).flatMap((slot) => {
        const age = LATE_LOOKS.findLast((each) => now - slot >= each);
        if (!age || (visits.get(slot)?.at ?? 0) >= slot + age) return [];
        return {
          subject: `${toIso(slot)} after ${age / MINUTE} min`,
          run: () => readSlot(slot),
        };
      });
    },
  };
};

export const meteofrance: Feed = {
  whyOff: ({ meteofranceApiKey }) =>
    meteofranceApiKey ? null : 'METEOFRANCE_API_KEY is not set',
  restAfter: (now) => MINUTE - ((now - POLL_PHASE) % MINUTE),
  open,
};
