import { MINUTE, toIso } from '@livewind/core';
import { LRUCache } from 'lru-cache';

import { behindApiKey } from '../feeds/meteofrance';
import { madeUpRain } from '../madeUp/rain';
import {
  answerWith,
  jsonAnswer,
  type StandinAnswer,
  type StandinRoute,
} from '../route';
import { ARSO_FRAME, drawArsoPicture } from './arsoPicture';
import {
  type Composite,
  danishComposite,
  digitsOf,
  frenchComposite,
  withMadeUpRain,
} from './composites';
import { writeOdim } from './odimFile';

const SCAN = 5 * MINUTE;
const MOSAIC = 'mosaiques/METROPOLE/observations/LAME_D_EAU';
const INCA = '/uploads/probase/www/nowcast/inca/inca_si0zm';

/** The times of the scans that are out, newest first. */
const scansOut = (now: number, delayMin: number): number[] =>
  Array.from(
    { length: 8 },
    (_, back) => (Math.floor((now - delayMin * MINUTE) / SCAN) - back) * SCAN
  );

const timeIn = (minuteDigits: string): number =>
  Date.parse(
    minuteDigits.replace(/(....)(..)(..)-?(..)(..)/, '$1-$2-$3T$4:$5Z')
  );

/** A file is made when it is first asked for. */
const files = new LRUCache<string, Promise<Buffer>, () => Promise<Buffer>>({
  max: 6,
  memoMethod: (_name, _stale, { context: make }) => make(),
});

const compositeAnswer = async (
  compositeAt: (time: number) => Composite,
  time: number
): Promise<StandinAnswer> =>
  answerWith(
    'application/x-hdf5',
    await files.memo(`${compositeAt.name} ${time}`, {
      context: async () =>
        writeOdim(await withMadeUpRain(compositeAt(time), time)),
    })
  );

const dmiList: StandinRoute['answer'] = ({ url, now }) => {
  const features = scansOut(now, 13).map((time) => {
    const id = `dk.com.${digitsOf(time).slice(0, 12)}.500_max.h5`;
    return {
      type: 'Feature',
      id,
      properties: {
        datetime: toIso(time),
        scanType: time % (2 * SCAN) === 0 ? 'fullRange' : 'doppler',
      },
      asset: { data: { href: `${url.origin}/v1/radardata/download/${id}` } },
    };
  });
  const scanType = url.searchParams.get('scanType');
  return jsonAnswer({
    type: 'FeatureCollection',
    features: features.filter(
      ({ properties }) => !scanType || properties.scanType === scanType
    ),
  });
};

const frenchCatalogue: StandinRoute['answer'] = ({ url, now }) => {
  const self = `${url.origin}/public/DPRadar/${MOSAIC}`;
  return jsonAnswer({
    links: [
      { href: self, rel: 'self' },
      ...[1000, 500].map((metres) => ({
        href: `${self}/produit?maille=${metres}`,
        validity_time: toIso(scansOut(now, 2)[0]),
      })),
    ],
  });
};

const arsoList: StandinRoute['answer'] = ({ now }) => {
  const { south, west, north, east, width, height } = ARSO_FRAME;
  return jsonAnswer(
    scansOut(now, 5)
      .reverse()
      .map((time) => {
        const date = digitsOf(time).slice(0, 12);
        const hhmm = date.slice(8);
        return {
          mode: 'ANL',
          path: `${INCA}_${date.slice(0, 8)}-${hhmm}+0000.png`,
          date,
          hhmm,
          bbox: [south, west, north, east].join(),
          width: String(width),
          height: String(height),
          valid: toIso(time),
        };
      })
  );
};

const arsoFrame: StandinRoute['answer'] = async (_, [digits]) => {
  const time = timeIn(digits);
  return answerWith(
    'image/png',
    await files.memo(`arso ${time}`, {
      context: () => drawArsoPicture((lon, lat) => madeUpRain(lon, lat, time)),
    })
  );
};

/** Each service's radar takes faults apart from its wind, as `<feed>Radar`. */
export const radarFeedRoutes: StandinRoute[] = [
  {
    service: 'dmiRadar',
    path: /^\/v1\/radardata\/collections\/composite\/items$/,
    answer: dmiList,
  },
  {
    service: 'dmiRadar',
    path: /^\/v1\/radardata\/download\/dk\.com\.(\d{12})\.500_max\.h5$/,
    answer: (_, [digits]) => compositeAnswer(danishComposite, timeIn(digits)),
  },
  {
    service: 'meteofranceRadar',
    path: new RegExp(`^/public/DPRadar/v1/${MOSAIC}$`),
    answer: behindApiKey(frenchCatalogue),
  },
  {
    service: 'meteofranceRadar',
    path: new RegExp(`^/public/DPRadar/v1/${MOSAIC}/produit$`),
    answer: behindApiKey(({ now }) =>
      compositeAnswer(frenchComposite, scansOut(now, 2)[0])
    ),
  },
  {
    service: 'arsoRadar',
    path: new RegExp(`^${INCA}_data\\.json$`),
    answer: arsoList,
  },
  {
    service: 'arsoRadar',
    path: new RegExp(`^${INCA}_(\\d{8}-\\d{4})\\+0000\\.png$`),
    answer: arsoFrame,
  },
];
