import {
  COMPASS_POINTS,
  DEGREES_PER_POINT,
  HOUR,
  SECOND,
  stationIdOf,
} from '@livewind/core';
import moment from 'moment-timezone';
import { z } from 'zod';

import { UpstreamError } from '../upstream/failure';
import type { FeedBatch } from './contract';
import type { Feed, FeedContext, FeedReader } from './feed';
import { slugOf, tidyName } from './parsing/names';
import { batchOf, goodRows } from './parsing/rows';
import {
  decimalText,
  decimalTextOrMissing,
  knotsOrMissing,
} from './parsing/values';
import { requireWholeDocument, xmlRecords } from './parsing/xml';

const ZONE = 'Europe/Zagreb';
const TIME_FORMATS = ['DD.MM.YYYY H', 'DD.MM.YYYY HH'];

const headingSchema = z.object({ Datum: z.string(), Termin: z.string() });

const townSchema = z.object({
  GradIme: z
    .string()
    .transform(tidyName)
    .refine((name) => slugOf(name) !== ''),
  Lat: decimalText,
  Lon: decimalText,
  VjetarBrzina: decimalTextOrMissing,
  /** English letters; C, for calm, is none of them. */
  VjetarSmjer: z
    .enum(COMPASS_POINTS)
    .transform((point) => COMPASS_POINTS.indexOf(point) * DEGREES_PER_POINT)
    .nullable()
    .catch(null),
});

/** The file's hour is Zagreb's clock time. Of October's two 02:00s it is the later one that has come. */
const hourOf = (xml: string, now: number): number => {
  const [heading] = xmlRecords(xml, 'DatumTermin', ['Datum', 'Termin']);
  const { Datum, Termin } = headingSchema.safeParse(heading).data ?? {};
  const first = moment.tz(`${Datum} ${Termin}`, TIME_FORMATS, true, ZONE);
  if (!first.isValid())
    throw new UpstreamError('the answer has no readable date and hour');
  const second = moment.tz(first.valueOf() + HOUR, ZONE);
  const isRepeated = second.hour() === first.hour() && second.valueOf() <= now;
  return (isRepeated ? second : first).valueOf();
};

export const parseDhmz = (xml: string, now: number): FeedBatch => {
  requireWholeDocument(xml, 'Hrvatska');
  const observedAt = hourOf(xml, now);
  const towns = xmlRecords(xml, 'Grad', Object.keys(townSchema.shape));
  return batchOf(
    goodRows(towns, townSchema).map((town) => ({
      station: {
        id: stationIdOf('dhmz', slugOf(town.GradIme)),
        name: town.GradIme,
        lat: town.Lat,
        lon: town.Lon,
        elevation: null,
        cadenceMin: 60,
        country: 'HR',
      },
      wind: {
        observedAt,
        speedKt: knotsOrMissing(town.VjetarBrzina, 'm/s'),
        gustKt: null,
        directionDeg: town.VjetarSmjer,
      },
    }))
  );
};

const open = ({ upstream, take }: FeedContext): FeedReader => {
  let firstSeen = { xml: '', at: 0 };
  return {
    poll: async () => {
      const xml = await upstream.text({ path: '/hrvatska_n.xml' });
      // Dated afresh in October's repeated hour, an unchanged file would pass for an hour newer.
      if (xml !== firstSeen.xml) firstSeen = { xml, at: Date.now() };
      await take(parseDhmz(xml, firstSeen.at));
    },
    history: () => [],
  };
};

export const dhmz: Feed = { restAfter: () => 110 * SECOND, open };
