import type { ReactElement } from 'react';

import type { KnownStation } from '@network/wind';

import { LiveMarkers } from './layers/LiveMarkers';
import { RadarLayer } from './layers/RadarLayer';
import { RiderDot } from './layers/RiderDot';
import type { MapSurfaceProps } from './surface/contract';
import { MapSurface } from './surface/MapSurface';
import type { Viewport } from './viewport';

interface Props extends Omit<MapSurfaceProps, 'children'> {
  viewport: Viewport | null;
  onPress: (members: KnownStation[]) => void;
}

export const LiveMap = ({
  viewport,
  onPress,
  ...surface
}: Props): ReactElement => (
  <MapSurface {...surface}>
    <RadarLayer />
    <RiderDot />
    {viewport && <LiveMarkers viewport={viewport} onPress={onPress} />}
  </MapSurface>
);
