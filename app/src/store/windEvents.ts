import type { Reading } from '@livewind/core';
import { createAction } from '@reduxjs/toolkit';

import type { StationReport } from '@network/wind';

/** Every active station, with its newest reading. */
export const stationsAnswered = createAction<{
  stations: StationReport[];
  demo: boolean;
}>('wind/stationsAnswered');

/** New or corrected readings, in any order. */
export const readingsArrived = createAction<Reading[]>('wind/readingsArrived');

/** A demo took the real server's address, or the other way round: nothing held may mix with what comes. */
export const serverSwapped = createAction('wind/serverSwapped');
