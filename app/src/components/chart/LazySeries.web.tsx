import { SECOND } from '@livewind/core';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useState,
} from 'react';

import { PlotMessage } from './PlotMessage';
import type { SeriesProps } from './WindSeries';

/** Lets the map's own files go first. */
const PRELOAD_DELAY = 2 * SECOND;

let Series: ComponentType<SeriesProps> | undefined;
let loading: Promise<boolean> | undefined;

// Skia must be running before anything that imports it is evaluated.
const loadRenderer = (): Promise<boolean> =>
  (loading ??= (async () => {
    try {
      const { LoadSkiaWeb } =
        await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
      await LoadSkiaWeb({ locateFile: () => wasmUrl });
      Series = (await import('./RasterSeries.web')).RasterSeries;
      return true;
    } catch {
      loading = undefined;
      return false;
    }
  })());

/** Fetches the renderer ahead of the first chart. Gives back the way to cancel. */
export const preloadSeries = (): (() => void) => {
  const timer = setTimeout(loadRenderer, PRELOAD_DELAY);
  return () => clearTimeout(timer);
};

export const LazySeries = (props: SeriesProps): ReactElement => {
  const [arrived, setArrived] = useState<boolean>();
  useEffect(() => {
    if (!Series) void loadRenderer().then(setArrived);
  }, []);
  return Series ? (
    <Series {...props} />
  ) : (
    <PlotMessage kind={arrived === false ? 'rendererFailed' : 'loading'} />
  );
};
