import type { Map as LibreMap } from 'maplibre-gl';
import { useEffect } from 'react';

import { usePalette } from '@assets/theme';

import { addShorelines, paintShorelines } from './shorelines.web';
import { addTownNames } from './townNames.web';

/** Bundled shorelines and town names, so that the web needs no tile host. */
export const Basemap = ({ map }: { map: LibreMap }): null => {
  const palette = usePalette();
  useEffect(() => addShorelines(map), [map]);
  useEffect(() => paintShorelines(map, palette), [map, palette]);
  useEffect(() => addTownNames(map, palette), [map, palette]);
  return null;
};
