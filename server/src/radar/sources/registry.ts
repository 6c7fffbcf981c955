import type { RadarId } from '@livewind/core';

import { arsoRadar } from './arso';
import { dmiRadar } from './dmi';
import { meteofranceRadar } from './meteofrance';
import type { RadarSource } from './source';

export const RADAR_SOURCES: Record<RadarId, RadarSource> = {
  meteofrance: meteofranceRadar,
  dmi: dmiRadar,
  arso: arsoRadar,
};
