import { use, useEffect, useEffectEvent } from 'react';

import { CLOSEST_ZOOM, type TileOverlayProps } from './contract';
import { WebMapContext } from './webMap.web';

const ID = 'tileOverlay';

/** Lies over the basemap, whose layers all exist from the start, and under the pins, which are elements of the page. */
export const TileOverlay = ({ template, onError }: TileOverlayProps): null => {
  const map = use(WebMapContext);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!map) return;
    const errors = map.on('error', (event) => {
      if ('sourceId' in event && event.sourceId === ID) reportError();
    });
    map.addSource(ID, {
      type: 'raster',
      tiles: [template],
      tileSize: 256,
      maxzoom: CLOSEST_ZOOM,
    });
    map.addLayer({
      id: ID,
      source: ID,
      type: 'raster',
      paint: { 'raster-fade-duration': 0 },
    });
    return () => {
      errors.unsubscribe();
      // A map that has been removed has no layers left.
      if (map.getLayer(ID)) map.removeLayer(ID).removeSource(ID);
    };
  }, [map, template]);
  return null;
};
