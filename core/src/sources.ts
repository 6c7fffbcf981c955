export const FEED_IDS = [
  'meteofrance',
  'dmi',
  'arso',
  'dhmz',
  'openwindmap',
] as const;
export type FeedId = (typeof FEED_IDS)[number];

export const SOURCE_TYPES = ['national', 'community'] as const;

export interface WindSource {
  name: string;
  type: (typeof SOURCE_TYPES)[number];
  /** The wording that the licence asks for, so it is never translated. */
  credit: string;
  url: string;
  licence: { name: string; url: string };
}

export const WIND_SOURCES: Record<FeedId, WindSource> = {
  meteofrance: {
    name: 'Météo-France',
    type: 'national',
    credit: 'Source : Météo-France',
    url: 'https://meteofrance.com',
    licence: {
      name: 'Licence Ouverte 2.0',
      url: 'https://www.etalab.gouv.fr/licence-ouverte-open-licence/',
    },
  },
  dmi: {
    name: 'DMI',
    type: 'national',
    credit: 'Source: DMI',
    url: 'https://www.dmi.dk/friedata',
    licence: {
      name: 'CC BY 4.0',
      url: 'https://creativecommons.org/licenses/by/4.0/',
    },
  },
  arso: {
    name: 'ARSO',
    type: 'national',
    credit: 'Vir: ARSO',
    url: 'https://meteo.arso.gov.si',
    licence: {
      name: 'Pogoji uporabe',
      url: 'https://meteo.arso.gov.si/uploads/meteo/help/sl/notice.html',
    },
  },
  dhmz: {
    name: 'DHMZ',
    type: 'national',
    credit: 'Izvor: DHMZ',
    url: 'https://vrijeme.hr/hrvatska_n.xml',
    licence: {
      name: 'Otvorena dozvola',
      url: 'https://data.gov.hr/open-licence-republic-croatia',
    },
  },
  openwindmap: {
    name: 'OpenWindMap',
    type: 'community',
    credit: 'Wind data (c) contributors of the OpenWindMap wind network',
    url: 'https://openwindmap.org',
    licence: {
      name: 'Community License',
      url: 'https://developers.pioupiou.fr/data-licensing',
    },
  },
};

export const stationIdOf = (feed: FeedId, ownId: string | number): string =>
  `${feed}-${ownId}`;

export const feedOf = (stationId: string): FeedId | undefined =>
  FEED_IDS.find((feed) => stationId.startsWith(`${feed}-`));
