import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MARKER_OUTLINE, usePalette } from '@assets/theme';
import { useWindSelector } from '@store/hooks';
import { selectFoundPosition } from '@store/rider/selectors';

import { MapPin } from '../surface/MapPin';

export const RiderDot = (): ReactElement | null => {
  const { t } = useTranslation('map');
  const { action } = usePalette();
  const position = useWindSelector(selectFoundPosition);
  if (!position) return null;
  return (
    <MapPin {...position} layer={0} label={t('you')} look={action}>
      <View style={[styles.dot, { backgroundColor: action }]} />
    </MapPin>
  );
};

const styles = StyleSheet.create({
  dot: {
    width: 18,
    height: 18,
    borderRadius: 9,
    borderWidth: 3,
    borderColor: MARKER_OUTLINE,
  },
});
