import 'maplibre-gl/dist/maplibre-gl.css';

import type { Box } from '@livewind/core';
import { Map as LibreMap, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import { usePalette } from '@assets/theme';
import { Words } from '@components/common/Words';

import { Basemap } from './Basemap.web';
import { CLOSEST_ZOOM, type MapSurfaceProps } from './contract';
import { WebMapContext } from './webMap.web';

setWorkerUrl(workerUrl);

/** MapLibre's tiles are twice the size of Google's, so its zoom is one less. */
const ZOOM_OFFSET = 1;

/** MapLibre throws without WebGL 2, which would blank the whole page. */
const CAN_DRAW = document.createElement('canvas').getContext('webgl2') !== null;

const boundsOf = (box: Box): [number, number, number, number] => [...box];

export const MapSurface = ({
  ref,
  firstBox,
  onSettle,
  onGesture,
  children,
}: MapSurfaceProps): ReactElement => {
  const { t } = useTranslation('map');
  const { sea } = usePalette();
  const container = useRef<HTMLDivElement>(null);
  const created = useRef<LibreMap>(null);
  const [loadedMap, setLoadedMap] = useState<LibreMap | null>(null);

  const report = useEffectEvent((map: LibreMap) => {
    const [[west, south], [east, north]] = map.getBounds().toArray();
    onSettle({
      box: [west, south, east, north],
      zoom: map.getZoom() + ZOOM_OFFSET,
    });
  });
  const noteGesture = useEffectEvent(() => onGesture?.());
  const createMap = useEffectEvent(
    (element: HTMLElement) =>
      new LibreMap({
        container: element,
        style: { version: 8, sources: {}, layers: [] },
        bounds: boundsOf(firstBox),
        maxZoom: CLOSEST_ZOOM - ZOOM_OFFSET,
        renderWorldCopies: false,
        attributionControl: false,
        dragRotate: false,
        touchPitch: false,
        locale: { 'Map.Title': t('title') },
      })
  );

  useEffect(() => {
    if (!container.current || !CAN_DRAW) return;
    const map = createMap(container.current);
    created.current = map;
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    map.on('movestart', ({ originalEvent }) => originalEvent && noteGesture());
    map.on('moveend', () => report(map));
    map.once('style.load', () => {
      setLoadedMap(map);
      report(map);
    });
    return () => map.remove();
  }, []);

  useImperativeHandle(ref, () => ({
    show: (box) =>
      void created.current?.fitBounds(boundsOf(box), {
        duration: 500,
        linear: true,
      }),
    zoomBy: (levels) =>
      void created.current?.zoomTo(created.current.getZoom() + levels),
  }));

  return (
    <>
      <div
        ref={container}
        data-testid="map-surface"
        style={{ ...FILL, background: sea }}>
        {!CAN_DRAW && (
          <div style={MESSAGE}>
            <Words size={16}>{t('noWebGl')}</Words>
          </div>
        )}
      </div>
      {loadedMap && (
        <WebMapContext value={loadedMap}>
          <Basemap map={loadedMap} />
          {children}
        </WebMapContext>
      )}
    </>
  );
};

// Its own stacking context keeps the pins under the controls.
const FILL: CSSProperties = { position: 'absolute', inset: 0, zIndex: 0 };
const MESSAGE: CSSProperties = {
  ...FILL,
  display: 'grid',
  placeContent: 'center',
  padding: 32,
  textAlign: 'center',
};
