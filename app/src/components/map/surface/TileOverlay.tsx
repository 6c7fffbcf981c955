import type { ReactElement } from 'react';
import { UrlTile } from 'react-native-maps';

import type { TileOverlayProps } from './contract';

/**
 * Google Maps draws tiles under every marker. The key matters: on iOS a new template makes a layer that is never put
 * on the map, and the old tiles would stay.
 */
export const TileOverlay = ({ template }: TileOverlayProps): ReactElement => (
  <UrlTile key={template} urlTemplate={template} />
);
