import { RADAR_FRESH_FOR, SECOND, toIso } from '@livewind/core';
import { z } from 'zod';

import { goodRows } from '../../feeds/parsing/rows';
import { isoInstant } from '../../feeds/parsing/values';
import { readJson } from '../../upstream/answers';
import type { RadarSource } from './source';

const API = '/v1/radardata';
/** The scans in between reach half as far. */
const SCAN_TYPE = 'fullRange';

const listSchema = z.object({ features: z.array(z.unknown()) });
const itemSchema = z.object({
  id: z.string().regex(/^\w[\w.]*\.h5$/),
  properties: z.object({ datetime: isoInstant, scanType: z.string() }),
});

/** A file is asked for by its name, never by the link beside it. */
export const dmiRadar: RadarSource = async (upstream) => {
  const since = Math.floor((Date.now() - RADAR_FRESH_FOR) / SECOND) * SECOND;
  const { features } = readJson(
    await upstream.text({
      path: `${API}/collections/composite/items`,
      query: {
        datetime: `${toIso(since)}/..`,
        scanType: SCAN_TYPE,
        sortorder: 'datetime,DESC',
        limit: '20',
      },
    }),
    listSchema
  );
  return (features.length > 0 ? goodRows(features, itemSchema) : [])
    .filter(({ properties }) => properties.scanType === SCAN_TYPE)
    .map(({ id, properties }) => ({
      listedAt: properties.datetime,
      download: async () => ({
        format: 'odim',
        bytes: await upstream.bytes({ path: `${API}/download/${id}` }),
        measures: 'reflectivity',
        cornerAt: 'centre',
      }),
    }));
};
