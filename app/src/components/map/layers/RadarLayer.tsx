import type { ReactElement } from 'react';

import { radarTileTemplate } from '@network/radar';
import { useWindDispatch, useWindSelector } from '@store/hooks';
import { tilesFailed } from '@store/radar/followRadar';
import { selectShownPictures } from '@store/radar/selectors';

import { TileOverlay } from '../surface/TileOverlay';

export const RadarLayer = (): ReactElement | null => {
  const dispatch = useWindDispatch();
  const pictures = useWindSelector(selectShownPictures);
  if (pictures.length === 0) return null;
  return (
    <TileOverlay
      template={radarTileTemplate(pictures)}
      onError={() => dispatch(tilesFailed())}
    />
  );
};
