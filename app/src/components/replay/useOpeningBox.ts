import type { Box } from '@livewind/core';
import { useMemo, useState } from 'react';

import { NEARBY_KM } from '@components/map/useRiderCamera';
import { boxAround } from '@components/map/viewport';
import { useWindSelector } from '@store/hooks';
import { selectMapView } from '@store/replay/selectors';
import { selectStationsById } from '@store/stations/selectors';

/** Around the station that Replay was opened for, once that is known; without one, the Map's own view. */
export const useOpeningBox = (stationId: string | undefined): Box | null => {
  const [openedFor] = useState(stationId);
  const mapView = useWindSelector(selectMapView);
  const stations = useWindSelector(selectStationsById);
  const { lat, lon } = stations[openedFor ?? ''] ?? {};
  return useMemo(
    () =>
      lat === undefined || lon === undefined
        ? mapView
        : boxAround({ lat, lon }, NEARBY_KM),
    [lat, lon, mapView]
  );
};
