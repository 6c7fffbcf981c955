import { z } from 'zod';

import { goodRows } from '../../feeds/parsing/rows';
import { isoInstant } from '../../feeds/parsing/values';
import { readJson } from '../../upstream/answers';
import type { RadarSource } from './source';

const LIST = '/uploads/probase/www/nowcast/inca/inca_si0zm_data.json';

const degrees = z.string().trim().min(1).pipe(z.coerce.number());
const frameSchema = z.object({
  /** An analysis, not a forecast. */
  mode: z.literal('ANL'),
  path: z.string().regex(/^(\/[\w+-]+)+\.png$/),
  valid: isoInstant,
  bbox: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.tuple([degrees, degrees, degrees, degrees])),
});

export const arsoRadar: RadarSource = async (upstream) => {
  const frames = readJson(
    await upstream.text({ path: LIST }),
    z.array(z.unknown())
  );
  return goodRows(frames, frameSchema).map(
    ({ path, valid, bbox: [south, west, north, east] }) => ({
      listedAt: valid,
      download: async () => ({
        format: 'arsoPng',
        bytes: await upstream.bytes({ path }),
        takenAt: valid,
        box: [west, south, east, north],
      }),
    })
  );
};
