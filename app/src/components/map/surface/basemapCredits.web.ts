import type { Credited } from '@components/wind/SourceCredit';

export const BASEMAP_CREDITS: Credited[] = [
  {
    credit: '© OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
    licence: {
      name: 'ODbL',
      url: 'https://opendatacommons.org/licenses/odbl/1-0/',
    },
  },
  {
    credit: 'GSHHG',
    url: 'https://www.soest.hawaii.edu/pwessel/gshhg/',
    licence: {
      name: 'LGPL 3.0',
      url: 'https://www.gnu.org/licenses/lgpl-3.0.html',
    },
  },
  {
    credit: 'GeoNames',
    url: 'https://www.geonames.org/',
    licence: {
      name: 'CC BY 4.0',
      url: 'https://creativecommons.org/licenses/by/4.0/',
    },
  },
];
