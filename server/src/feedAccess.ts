import type { FeedAccess } from './feeds/contract';
import type { Settings } from './settings';

export const feedAccessOf = (settings: Settings): FeedAccess => ({
  origins: {
    meteofrance: settings.METEOFRANCE_URL,
    dmi: settings.DMI_URL,
    arso: settings.ARSO_URL,
    dhmz: settings.DHMZ_URL,
    openwindmap: settings.OPENWINDMAP_URL,
  },
  meteofranceApiKey: settings.METEOFRANCE_API_KEY,
});
