import type { MapStyleElement } from 'react-native-maps';

import type { Palette } from '@assets/theme';

/** A quiet map in the app's colours, on which only the wind stands out. */
export const googleStyleOf = ({
  land,
  sea,
  shore,
  quiet,
  border,
}: Palette): MapStyleElement[] => [
  { elementType: 'geometry.fill', stylers: [{ color: land }] },
  { elementType: 'geometry.stroke', stylers: [{ color: shore }] },
  { elementType: 'labels.text.fill', stylers: [{ color: quiet }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi', stylers: [{ visibility: 'off' }] },
  { featureType: 'transit', stylers: [{ visibility: 'off' }] },
  {
    featureType: 'road',
    elementType: 'geometry',
    stylers: [{ color: border }],
  },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: sea }] },
];
