import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type MapMarker, Marker } from 'react-native-maps';
import Animated, { useAnimatedProps } from 'react-native-reanimated';

import type { MapPinProps } from './contract';
import { useNewsBlink } from './useNewsBlink';

const BlinkingMarker = Animated.createAnimatedComponent(Marker);
const CENTRE = { x: 0.5, y: 0.5 };
/** Long enough for the new content to be laid out and drawn. */
const DRAWING_MS = 500;
/** A first, early drawing, for a look that would be gone by then. */
const SKETCH_MS = 50;

/**
 * Google Maps shows a bitmap of a marker's children, and following their changes is costly. So they are followed only
 * just after the look changes, and the blink is the marker's own opacity.
 */
export const MapPin = ({
  lat,
  lon,
  layer,
  label,
  look,
  fleeting,
  news,
  onPress,
  children,
}: MapPinProps): ReactElement => {
  const marker = useRef<MapMarker>(null);
  const [drawnLook, setDrawnLook] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      marker.current?.redraw();
      setDrawnLook(look);
    }, DRAWING_MS);
    return () => {
      clearTimeout(timer);
      setDrawnLook(null);
    };
  }, [look]);
  useEffect(() => {
    if (!fleeting) return;
    const timer = setTimeout(() => marker.current?.redraw(), SKETCH_MS);
    return () => clearTimeout(timer);
  }, [look, fleeting]);

  const opacity = useNewsBlink(news);
  const blink = useAnimatedProps(() => ({ opacity: opacity.get() }));

  return (
    <BlinkingMarker
      ref={marker}
      animatedProps={blink}
      coordinate={{ latitude: lat, longitude: lon }}
      anchor={CENTRE}
      zIndex={layer}
      accessibilityLabel={label}
      tracksViewChanges={drawnLook !== look}
      onPress={onPress}>
      {children}
    </BlinkingMarker>
  );
};
