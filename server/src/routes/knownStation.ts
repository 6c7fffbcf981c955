import { z } from 'zod';

import { Refusal } from '../http/errors';
import type { LiveIndex, LiveStation } from '../live/liveIndex';

export const stationPathSchema = z.object({ id: z.string() });

/** The station, active or not; a 404 when there is none. */
export const knownStation = (index: LiveIndex, id: string): LiveStation => {
  const found = index.find(id);
  if (found) return found;
  throw new Refusal(404, 'unknown_station', 'There is no such station.');
};
