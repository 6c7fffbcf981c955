import { z } from 'zod';

import { goodRows } from '../../feeds/parsing/rows';
import { isoInstant } from '../../feeds/parsing/values';
import { readJson } from '../../upstream/answers';
import { UpstreamError } from '../../upstream/failure';
import type { RadarSource } from './source';

const MOSAIC = '/public/DPRadar/v1/mosaiques/METROPOLE/observations/LAME_D_EAU';

const catalogueSchema = z.object({ links: z.array(z.unknown()) });
const productSchema = z.object({
  href: z.string().endsWith('maille=500'),
  validity_time: isoInstant,
});

const explainRefusal = (error: UpstreamError): never => {
  if (error.status !== 401 && error.status !== 403) throw error;
  throw new UpstreamError(
    `${error.message}: METEOFRANCE_API_KEY must be an API key made after subscribing to the radar API (DPRadar)`,
    error.status
  );
};

/** Only the newest picture is served. The catalogue's links lack the version, so they are never followed. */
export const meteofranceRadar: RadarSource = async (
  upstream,
  { meteofranceApiKey }
) => {
  if (!meteofranceApiKey)
    throw new UpstreamError('METEOFRANCE_API_KEY is not set');
  const credentials = { apikey: meteofranceApiKey };
  const { links } = readJson(
    await upstream.text({ path: MOSAIC, credentials }).catch(explainRefusal),
    catalogueSchema
  );
  return goodRows(links, productSchema).map((product) => ({
    listedAt: product.validity_time,
    download: async () => ({
      format: 'odim',
      bytes: await upstream.bytes({
        path: `${MOSAIC}/produit`,
        query: { maille: '500' },
        credentials,
      }),
      measures: 'fiveMinuteRain',
      cornerAt: 'edge',
    }),
  }));
};
