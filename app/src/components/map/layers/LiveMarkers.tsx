import type { ComponentProps, ReactElement } from 'react';

import { selectNow, selectOffline } from '@store/connection/selectors';
import { useWindSelector } from '@store/hooks';
import { selectLatestById } from '@store/stations/selectors';
import { selectTracked } from '@store/tracking/selectors';

import { StationMarkers } from './StationMarkers';

export const LiveMarkers = (
  props: Pick<ComponentProps<typeof StationMarkers>, 'viewport' | 'onPress'>
): ReactElement => (
  <StationMarkers
    readings={useWindSelector(selectLatestById)}
    now={useWindSelector(selectNow)}
    offline={useWindSelector(selectOffline)}
    trackedId={useWindSelector(selectTracked)?.stationId}
    {...props}
  />
);
