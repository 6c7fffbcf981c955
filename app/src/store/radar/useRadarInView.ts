import type { Box } from '@livewind/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { whileInForeground } from '@device/foreground';

import { useWindDispatch, useWindSelector } from '../hooks';
import { followRadar, mapSettledOn } from './followRadar';
import { selectAreasInView, selectRadarOn } from './selectors';

/** Follows the areas in view, only while the radar is on and the rider can see the map. */
export const useRadarInView = (box: Box): void => {
  const dispatch = useWindDispatch();
  const areas = useWindSelector(selectAreasInView);
  const isFocused = useIsFocused();
  const isWatched = useWindSelector(selectRadarOn) && isFocused;

  useEffect(() => dispatch(mapSettledOn(box)), [dispatch, box]);
  useEffect(() => {
    if (!isWatched) return;
    return whileInForeground(() => {
      const stops = areas.map((id) => dispatch(followRadar(id)));
      return () => stops.forEach((stop) => stop());
    });
  }, [dispatch, areas, isWatched]);
};
