import type { Box } from '@livewind/core';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

const isBox = (edges: readonly number[]): edges is Box => {
  const [west, south, east, north] = edges;
  return (
    edges.length === 4 &&
    Math.max(Math.abs(west), Math.abs(east)) <= 180 &&
    south >= -90 &&
    south <= north &&
    north <= 90
  );
};

/** Reading four numbers is a twentieth of the work of a cached answer. */
const edgesByText = new LRUCache<string, readonly number[]>({
  max: 256,
  memoMethod: (text) =>
    text.split(',').map((edge) => Number(edge.trim() || NaN)),
});

export const boxQuerySchema = z.object({
  bbox: z
    .string()
    .max(200)
    .transform((text, context): Box | undefined => {
      if (text === '') return undefined;
      const edges = edgesByText.get(text) ?? edgesByText.memo(text);
      if (isBox(edges)) return edges;
      context.addIssue(
        'it must be west,south,east,north in degrees, such as 2.5,42.4,3.4,43.2'
      );
      return z.NEVER;
    })
    .optional()
    .describe('west,south,east,north in degrees; without it, everything'),
});
