import { z } from 'zod';

import { explainRefusedKey } from '../../feeds/meteofranceKey';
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

/** Only the newest picture is served. The catalogue's links lack the version, so they are never followed. */
export const meteofranceRadar: RadarSource = async (
  upstream,
  { meteofranceApiKey }
) => {
  if (!meteofranceApiKey)
    throw new UpstreamError('METEOFRANCE_API_KEY is not set');
  const credentials = { apikey: meteofranceApiKey };
  const { links } = readJson(
    await upstream.text({ path: MOSAIC, credentials }).catch(explainRefusedKey),
    catalogueSchema
  );
  return goodRows(links, productSchema).map((product) => ({
    listedAt: product.validity_time,
    download: async () => ({
      format: 'odim',
      bytes: await upstream
        .bytes({
          path: `${MOSAIC}/produit`,
          query: { maille: '500' },
          credentials,
        })
        .catch(explainRefusedKey),
      measures: 'fiveMinuteRain',
      cornerAt: 'edge',
    }),
  }));
};
