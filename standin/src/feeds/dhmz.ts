import { compassPointOf, HOUR } from '@livewind/core';
import moment from 'moment-timezone';

import type { StandinRoute } from '../route';
import { inFeedUnit, publishedBy, type StandinReading } from '../stations';
import { xmlAnswer } from './xml';

const pointOf = ({ speedKt, directionDeg = null }: StandinReading): string => {
  if (speedKt === 0) return 'C';
  if (directionDeg === null) return '-';
  return compassPointOf(Math.round(directionDeg / 45) * 45);
};

const newestHour: StandinRoute['answer'] = ({ stations, now }) => {
  const towns = publishedBy('dhmz', stations, now).filter(
    ({ readings }) => readings.length > 0
  );
  const times = towns.map(({ readings }) => readings[0].observedAt);
  const hour =
    Math.floor((times.length > 0 ? Math.max(...times) : now) / HOUR) * HOUR;
  const inZagreb = moment.tz(hour, 'Europe/Zagreb');
  return xmlAnswer({
    Hrvatska: {
      DatumTermin: {
        Datum: inZagreb.format('DD.MM.YYYY'),
        Termin: inZagreb.format('HH'),
      },
      Grad: towns
        .filter(({ readings }) => readings[0].observedAt >= hour)
        .map(({ name, lat, lon, readings: [reading] }) => ({
          '@_autom': '0',
          GradIme: name,
          Lat: lat,
          Lon: `${lon} `,
          Podatci: {
            VjetarSmjer: pointOf(reading),
            VjetarBrzina: ` ${inFeedUnit(reading.speedKt, 'm/s') ?? '-'}`,
          },
        })),
    },
  });
};

export const dhmzRoutes: StandinRoute[] = [
  { service: 'dhmz', path: /^\/hrvatska_n\.xml$/, answer: newestHour },
];
