import { MINUTE, stationIdOf, WIND_UNITS } from '@livewind/core';
import moment from 'moment-timezone';
import { z } from 'zod';

import type { FeedBatch } from './contract';
import {
  BACKFILL_SPAN,
  type Feed,
  type FeedContext,
  type FeedReader,
} from './feed';
import { tidyName } from './parsing/names';
import { batchOf, goodRows } from './parsing/rows';
import {
  decimalText,
  decimalTextOrMissing,
  knotsOrMissing,
} from './parsing/values';
import { requireWholeDocument, xmlRecords } from './parsing/xml';

const FOLDER = '/uploads/probase/www/observ/surface/text/sl';
const TIME_FORMATS = ['DD.MM.YYYY H:mm [UTC]', 'DD.MM.YYYY HH:mm [UTC]'];
/** A history file is 2 MB, newest first; two hours are in its first 150 kB. A range of gzip could not be read. */
const START_OF_FILE = {
  Range: 'bytes=0-149999',
  'Accept-Encoding': 'identity',
};

const unitSchema = z.enum(WIND_UNITS).default('m/s');

const recordSchema = z.object({
  domain_meteosiId: z
    .string()
    .regex(/^[A-Za-z0-9][\w-]{0,60}$/)
    .transform((id) => id.replace(/_$/, '')),
  domain_longTitle: z.string().catch(''),
  domain_meteosiType: z.string().catch(''),
  domain_lat: decimalText,
  domain_lon: decimalText,
  domain_altitude: decimalTextOrMissing,
  valid_UTC: z
    .string()
    .transform((text) => moment.utc(text, TIME_FORMATS, true).valueOf())
    .pipe(z.number()),
  ffavg_val: decimalTextOrMissing,
  ffavg_var_unit: unitSchema,
  ffmax_val: decimalTextOrMissing,
  ffmax_var_unit: unitSchema,
  ddavg_val: decimalTextOrMissing,
});

const parseRecords = (xml: string): FeedBatch =>
  batchOf(
    goodRows(
      xmlRecords(xml, 'metData', Object.keys(recordSchema.shape)),
      recordSchema
    ).map((record) => ({
      station: {
        id: stationIdOf('arso', record.domain_meteosiId),
        name:
          tidyName(record.domain_longTitle) ||
          `ARSO ${record.domain_meteosiId}`,
        lat: record.domain_lat,
        lon: record.domain_lon,
        elevation: record.domain_altitude,
        cadenceMin: record.domain_meteosiType === 'SI_RNSTATION' ? 30 : 10,
        country: 'SI',
      },
      wind: {
        observedAt: record.valid_UTC,
        speedKt: knotsOrMissing(record.ffavg_val, record.ffavg_var_unit),
        gustKt: knotsOrMissing(record.ffmax_val, record.ffmax_var_unit),
        directionDeg: record.ddavg_val,
      },
    }))
  );

/** The file often lists only the stations that have reported so far; that is no fault. */
export const parseArsoLatest = (xml: string): FeedBatch => {
  requireWholeDocument(xml, 'data');
  return parseRecords(xml);
};

/** Reads a whole history file or its start. */
export const parseArsoHistory = (xml: string, since: number): FeedBatch => ({
  stations: [],
  measurements: parseRecords(xml).measurements.filter(
    ({ observedAt }) => observedAt >= since
  ),
});

const open = ({ upstream, take, keptOwnIds }: FeedContext): FeedReader => ({
  poll: async () => {
    const path = `${FOLDER}/observationAms_si_latest.xml`;
    await take(parseArsoLatest(await upstream.text({ path })));
  },
  history: () =>
    keptOwnIds().map((ownId) => ({
      subject: ownId,
      run: async () => {
        const xml = await upstream.text({
          path: `${FOLDER}/recent/observationAms_${ownId}_history.xml`,
          headers: START_OF_FILE,
        });
        await take(parseArsoHistory(xml, Date.now() - BACKFILL_SPAN));
      },
    })),
});

export const arso: Feed = { restAfter: () => MINUTE, open };
