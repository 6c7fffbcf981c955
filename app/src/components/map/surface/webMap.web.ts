import type { Map as LibreMap } from 'maplibre-gl';
import { createContext } from 'react';

/** The MapLibre map that pins and overlays attach to, once its style has loaded. */
export const WebMapContext = createContext<LibreMap | null>(null);
