import { Marker } from 'maplibre-gl';
import {
  type ReactElement,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Tappable } from '@components/common/Tappable';

import type { MapPinProps } from './contract';
import { noteRearranged, PIN_CLASS } from './coveredNames.web';
import { useNewsBlink } from './useNewsBlink';
import { WebMapContext } from './webMap.web';

export const MapPin = ({
  lat,
  lon,
  layer,
  label,
  look,
  news,
  onPress,
  children,
}: MapPinProps): ReactElement => {
  const map = useContext(WebMapContext);
  const [marker] = useState(() =>
    new Marker({
      element: document.createElement('div'),
      className: PIN_CLASS,
    }).setLngLat([lon, lat])
  );

  useLayoutEffect(() => {
    if (map) marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);
  useLayoutEffect(() => {
    marker.setLngLat([lon, lat]).getElement().style.zIndex = String(layer);
  }, [marker, lat, lon, layer]);
  useLayoutEffect(() => {
    if (!map) return;
    noteRearranged(map);
    return () => noteRearranged(map);
  }, [map, lat, lon, look]);

  const opacity = useNewsBlink(news);
  const blink = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  const picture = (
    <View role="img" aria-label={label}>
      {children}
    </View>
  );
  return createPortal(
    <Animated.View style={blink}>
      {onPress ? <Tappable onPress={onPress}>{picture}</Tappable> : picture}
    </Animated.View>,
    marker.getElement()
  );
};
