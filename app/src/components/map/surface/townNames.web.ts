import { type Map as LibreMap, Marker } from 'maplibre-gl';

import towns from '@assets/basemap/towns.json';
import { FONTS, type Palette } from '@assets/theme';

import { hideCoveredNames, noteRearranged } from './coveredNames.web';

/** Names are page elements, as MapLibre's own labels would need a font service. Gives back the way to remove them. */
export const addTownNames = (
  map: LibreMap,
  { quiet }: Palette
): (() => void) => {
  let labels: Marker[] = [];
  const clear = (): void => labels.forEach((label) => label.remove());
  const draw = (): void => {
    clear();
    const [bounds, zoom] = [map.getBounds(), map.getZoom()];
    labels = towns
      .filter(
        ({ lat, lon, minZoom }) =>
          zoom >= minZoom && bounds.contains([lon, lat])
      )
      .map(({ name, lat, lon }) => {
        const element = document.createElement('div');
        element.textContent = name;
        element.ariaHidden = 'true';
        Object.assign(element.style, {
          font: `11px ${FONTS.regular}`,
          color: quiet,
          pointerEvents: 'none',
        });
        return new Marker({ element }).setLngLat([lon, lat]).addTo(map);
      });
    noteRearranged(map);
  };
  const stopHiding = hideCoveredNames(map, () =>
    labels.map((label) => label.getElement())
  );
  draw();
  map.on('moveend', draw);
  return () => {
    map.off('moveend', draw);
    stopHiding();
    clear();
  };
};
