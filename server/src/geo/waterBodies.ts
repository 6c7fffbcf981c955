import type { Position } from '@livewind/core';
import Flatbush from 'flatbush';

const KM_PER_DEGREE = 111.195;

/** A closed line of `[lon, lat]` points. */
export type Ring = number[][];

/** Bodies of water that do not overlap, indexed by the edges of their shores. */
export class WaterBodies {
  /** Four numbers to an edge: the longitude and latitude of each end. */
  private readonly ends: Float32Array;
  private readonly index: Flatbush;

  /** Takes the rings of shores and of islands alike. */
  constructor(rings: Ring[]) {
    const count = rings.reduce((sum, ring) => sum + ring.length - 1, 0);
    this.ends = new Float32Array(count * 4);
    this.index = new Flatbush(count, undefined, Float32Array);
    for (const ring of rings) {
      for (let point = 1; point < ring.length; point++) {
        const [lonA, latA] = ring[point - 1];
        const [lonB, latB] = ring[point];
        const edge = this.index.add(
          Math.min(lonA, lonB),
          Math.min(latA, latB),
          Math.max(lonA, lonB),
          Math.max(latA, latB)
        );
        this.ends.set([lonA, latA, lonB, latB], edge * 4);
      }
    }
    this.index.finish();
  }

  /** From the water, a line due east crosses the shore an odd number of times. */
  contain({ lat, lon }: Position): boolean {
    const crossings = this.index.search(lon, lat, Infinity, lat, (edge) => {
      const [lonA, latA, lonB, latB] = this.endsOf(edge);
      return (
        latA > lat !== latB > lat &&
        lon < lonA + ((lonB - lonA) * (lat - latA)) / (latB - latA)
      );
    });
    return crossings.length % 2 === 1;
  }

  /** Measures on a plane laid at the position: true to a few metres in 5 km. */
  haveShoreWithin({ lat, lon }: Position, km: number): boolean {
    const kmPerLon = KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
    const isClose = (edge: number): boolean => {
      const [lonA, latA, lonB, latB] = this.endsOf(edge);
      const x = (lonA - lon) * kmPerLon;
      const y = (latA - lat) * KM_PER_DEGREE;
      const dx = (lonB - lonA) * kmPerLon;
      const dy = (latB - latA) * KM_PER_DEGREE;
      const along = -(x * dx + y * dy) / (dx * dx + dy * dy || 1);
      const nearest = Math.min(1, Math.max(0, along));
      return Math.hypot(x + nearest * dx, y + nearest * dy) <= km;
    };
    return this.index.neighbors(lon, lat, 1, km / kmPerLon, isClose).length > 0;
  }

  private endsOf(edge: number): Float32Array {
    return this.ends.subarray(edge * 4, edge * 4 + 4);
  }
}
