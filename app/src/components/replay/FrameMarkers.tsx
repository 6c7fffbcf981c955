import type { ComponentProps, ReactElement } from 'react';

import { StationMarkers } from '@components/map/layers/StationMarkers';
import { selectOffline } from '@store/connection/selectors';
import { useWindSelector } from '@store/hooks';
import { selectReplayNow } from '@store/replay/selectors';
import type { MapFrame } from '@store/replay/slice';

type Props = { frame: MapFrame } & Pick<
  ComponentProps<typeof StationMarkers>,
  'viewport' | 'trackedId' | 'onPress'
>;

export const FrameMarkers = ({ frame, ...markers }: Props): ReactElement => (
  <StationMarkers
    readings={frame.readings}
    frameAt={frame.at}
    now={useWindSelector(selectReplayNow)}
    offline={useWindSelector(selectOffline)}
    {...markers}
  />
);
