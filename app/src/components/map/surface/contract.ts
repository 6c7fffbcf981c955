import type { Box, Position } from '@livewind/core';
import type { ReactNode, Ref } from 'react';

import type { Viewport } from '../viewport';

/** Close enough to tell any two stations apart, in the viewport's zoom. */
export const CLOSEST_ZOOM = 14;

export interface MapCamera {
  show: (box: Box) => void;
  zoomBy: (levels: number) => void;
}

export interface MapSurfaceProps {
  ref?: Ref<MapCamera>;
  firstBox: Box;
  /** Room that cards take at the bottom, kept clear of the map's own logo. */
  bottomInset: number;
  onSettle: (viewport: Viewport) => void;
  /** The rider has moved the map by hand. */
  onGesture?: () => void;
  children: ReactNode;
}

export interface MapPinProps extends Position {
  /** Higher layers lie on top. */
  layer: number;
  label: string;
  /** Changes whenever anything drawn changes. */
  look: string;
  /** Its look lasts only a moment, as in a replay, so it is also drawn at once. */
  fleeting?: boolean;
  /** The pin blinks once when this changes. */
  news?: string;
  onPress?: () => void;
  children: ReactNode;
}

export interface TileOverlayProps {
  /** With `{z}`, `{x}` and `{y}`. */
  template: string;
  /** Never called on a phone, where react-native-maps reports no tile errors. */
  onError: () => void;
}
