import Supercluster from 'supercluster';

import type { KnownStation } from '@network/wind';

import { type Viewport, widen } from '../viewport';

/** From this zoom on, every station has its own marker. */
export const UNGROUPED_ZOOM = 12;
/** Markers just off the edge are mounted too, so that a short pan finds them there. */
const MARGIN = 0.15;

export type StationIndex = Supercluster<KnownStation>;

/** Holds only places, so readings never make it out of date. */
export const indexStations = (
  stations: readonly KnownStation[]
): StationIndex =>
  new Supercluster<KnownStation>({
    radius: 36,
    extent: 256,
    maxZoom: UNGROUPED_ZOOM - 1,
  }).load(
    stations.map((station) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [station.lon, station.lat] },
      properties: station,
    }))
  );

/** The stations in view, grouped where they lie close together at this zoom. */
export const groupsInView = (
  index: StationIndex,
  { box, zoom }: Viewport
): KnownStation[][] =>
  index
    .getClusters([...widen(box, MARGIN)], Math.max(0, Math.ceil(zoom)))
    .map(({ properties }) =>
      'cluster_id' in properties
        ? index
            .getLeaves(properties.cluster_id, Infinity)
            .map((leaf) => leaf.properties)
        : [properties]
    );
