import type { GeoJSONSource, Map as LibreMap } from 'maplibre-gl';
import { feature } from 'topojson-client';

import addedWaters from '@assets/basemap/added-waters.topojson?url';
import borders from '@assets/basemap/borders.topojson?url';
import lakes from '@assets/basemap/lakes.topojson?url';
import land from '@assets/basemap/land.topojson?url';
import overview from '@assets/basemap/overview.topojson?url';
import type { Palette } from '@assets/theme';

type Topology = Parameters<typeof feature>[0];

/** From here on the coarse overview would put stations on the wrong side of the shore. */
const DETAIL_ZOOM = 6;
/** Hides the overview where the detailed land replaces it. */
const BACKDROP = 'backdrop';

/** Bottom to top. */
const LAYERS: {
  id: string;
  fill?: 'land' | 'sea';
  outlined?: boolean;
  minzoom: number;
}[] = [
  { id: 'overview', fill: 'land', outlined: true, minzoom: 0 },
  { id: BACKDROP, fill: 'sea', minzoom: DETAIL_ZOOM },
  { id: 'land', fill: 'land', outlined: true, minzoom: DETAIL_ZOOM },
  { id: 'lakes', fill: 'sea', minzoom: DETAIL_ZOOM },
  { id: 'addedWaters', fill: 'sea', minzoom: DETAIL_ZOOM },
  { id: 'borders', minzoom: 0 },
];

const loadShapes = async (
  map: LibreMap,
  id: string,
  url: string
): Promise<void> => {
  const topology: Topology = await (await fetch(url)).json();
  void map
    .getSource<GeoJSONSource>(id)
    ?.setData(feature(topology, topology.objects.shapes));
  if (id !== 'land' || !topology.bbox) return;
  const [west, south, east, north] = topology.bbox;
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  void map
    .getSource<GeoJSONSource>(BACKDROP)
    ?.setData({ type: 'Polygon', coordinates: [ring] });
};

export const addShorelines = (map: LibreMap): void => {
  for (const { id, fill, minzoom } of LAYERS) {
    map.addSource(id, {
      type: 'geojson',
      data: { type: 'FeatureCollection', features: [] },
      maxzoom: 12,
    });
    map.addLayer(
      fill
        ? { id, source: id, type: 'fill', minzoom }
        : { id, source: id, type: 'line', minzoom }
    );
  }
  const asked = new Set<string>();
  const loadWhatShows = (files: Record<string, string>): void => {
    for (const [id, url] of Object.entries(files).filter(
      ([name]) => !asked.has(name)
    )) {
      asked.add(id);
      // A file that failed is asked for again at the next move.
      loadShapes(map, id, url).catch(() => asked.delete(id));
    }
  };
  const loadForZoom = (): void =>
    loadWhatShows({
      overview,
      borders,
      ...(map.getZoom() >= DETAIL_ZOOM && { land, lakes, addedWaters }),
    });
  loadWhatShows({ overview });
  // Once the map is at rest, so that the markers' own files go first.
  map.on('idle', loadForZoom);
};

export const paintShorelines = (map: LibreMap, palette: Palette): void => {
  for (const { id, fill, outlined } of LAYERS) {
    if (fill) map.setPaintProperty(id, 'fill-color', palette[fill]);
    else map.setPaintProperty(id, 'line-color', palette.shore);
    if (outlined) map.setPaintProperty(id, 'fill-outline-color', palette.shore);
  }
};
