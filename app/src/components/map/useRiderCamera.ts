import { type Box, COVERAGE_BOX, type Position } from '@livewind/core';
import {
  type RefObject,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';

import { useWindSelector } from '@store/hooks';
import { selectLocating, selectRiderPosition } from '@store/rider/selectors';

import type { MapCamera } from './surface/contract';
import { boxAround, widen } from './viewport';

export const NEARBY_KM = 30;
/** With room for the markers on its edges. */
export const COVERAGE_VIEW: Box = widen(COVERAGE_BOX, 0.08);

const homeBoxOf = (rider: Position | null): Box =>
  rider ? boxAround(rider, NEARBY_KM) : COVERAGE_VIEW;

interface RiderCamera {
  camera: RefObject<MapCamera | null>;
  firstBox: Box;
  /** Goes to the rider at once, and again when a position that is being looked for arrives. */
  returnToRider: () => void;
  /** The rider has chosen a view, which a late position must not take away. */
  keepView: () => void;
  /** Both count as the rider's choice of view. */
  show: (box: Box) => void;
  zoomBy: (levels: number) => void;
}

/** Starts at the given box, which may come late; without one at the rider, or at the coverage area when location is denied. */
export const useRiderCamera = (given: Box | null = null): RiderCamera => {
  const camera = useRef<MapCamera>(null);
  const position = useWindSelector(selectRiderPosition);
  const locating = useWindSelector(selectLocating);
  const [firstBox] = useState(() => given ?? homeBoxOf(position));
  const awaitsFix = useRef(true);
  const goTo = useCallback((box: Box): void => camera.current?.show(box), []);
  const keepView = (): void => {
    awaitsFix.current = false;
  };

  useEffect(() => {
    if (!given) return;
    awaitsFix.current = false;
    if (given !== firstBox) goTo(given);
  }, [given, firstBox, goTo]);

  useEffect(() => {
    if (!awaitsFix.current || (locating !== 'found' && locating !== 'denied'))
      return;
    awaitsFix.current = locating === 'denied';
    goTo(homeBoxOf(position));
  }, [goTo, locating, position]);

  return {
    camera,
    firstBox,
    returnToRider: () => {
      awaitsFix.current = true;
      if (position) goTo(homeBoxOf(position));
    },
    keepView,
    show: (box) => {
      keepView();
      goTo(box);
    },
    zoomBy: (levels) => {
      keepView();
      camera.current?.zoomBy(levels);
    },
  };
};
