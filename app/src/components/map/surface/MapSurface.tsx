import type { Box } from '@livewind/core';
import {
  type ReactElement,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import GoogleMap, { PROVIDER_GOOGLE, type Region } from 'react-native-maps';

import { usePalette } from '@assets/theme';

import { centreOf, viewportOf } from '../viewport';
import { CLOSEST_ZOOM, type MapSurfaceProps } from './contract';
import { googleStyleOf } from './googleStyle';

const regionOf = (box: Box): Region => {
  const { lat, lon } = centreOf(box);
  return {
    latitude: lat,
    longitude: lon,
    latitudeDelta: box[3] - box[1],
    longitudeDelta: box[2] - box[0],
  };
};

export const MapSurface = ({
  ref,
  firstBox,
  bottomInset,
  onSettle,
  onGesture,
  children,
}: MapSurfaceProps): ReactElement => {
  const map = useRef<GoogleMap>(null);
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const mapStyle = useMemo(() => googleStyleOf(palette), [palette]);
  // Android's map cannot take padding or move before it is ready.
  const [ready, setReady] = useState(false);
  const wantedBox = useRef<Box | null>(null);

  useImperativeHandle(ref, () => ({
    show: (box) => {
      wantedBox.current = box;
      if (ready) map.current?.animateToRegion(regionOf(box));
    },
    zoomBy: async (levels) => {
      const zoom = (await map.current?.getCamera())?.zoom;
      if (zoom !== undefined)
        map.current?.animateCamera({ zoom: zoom + levels });
    },
  }));

  const reportView = async (): Promise<void> => {
    const corners = await map.current?.getMapBoundaries();
    if (!corners) return;
    const { southWest, northEast } = corners;
    onSettle(
      viewportOf(
        [
          southWest.longitude,
          southWest.latitude,
          northEast.longitude,
          northEast.latitude,
        ],
        width
      )
    );
  };

  return (
    <GoogleMap
      ref={map}
      testID="map-surface"
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={mapStyle}
      initialRegion={regionOf(firstBox)}
      mapPadding={
        ready ? { top: 0, right: 0, left: 0, bottom: bottomInset } : undefined
      }
      maxZoomLevel={CLOSEST_ZOOM + 3}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => {
        setReady(true);
        if (wantedBox.current)
          map.current?.animateToRegion(regionOf(wantedBox.current), 0);
        void reportView();
      }}
      onRegionChangeComplete={(_, { isGesture }) => {
        if (isGesture) onGesture?.();
        void reportView();
      }}>
      {children}
    </GoogleMap>
  );
};
