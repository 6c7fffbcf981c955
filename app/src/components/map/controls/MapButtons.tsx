import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAP_MARGIN } from '@assets/theme';

import type { Viewport } from '../viewport';
import { FloatingButton } from './FloatingButton';
import { RadarToggle } from './RadarToggle';
import { ReplayToggle } from './ReplayToggle';
import { ZoomButtons } from './ZoomButtons';

/** In a lower window, a column of six would reach the pill and its notices. */
const COLUMN_HEIGHT = 620;

interface Props {
  viewport: Viewport | null;
  onProfile: () => void;
  onZoom: (levels: number) => void;
  onLocate: () => void;
}

/** Takes the room between the cards above and below, and stands in its lower right corner. */
export const MapButtons = ({
  viewport,
  onProfile,
  onZoom,
  onLocate,
}: Props): ReactElement => {
  const { t } = useTranslation(['map', 'account']);
  const isLow = useWindowDimensions().height < COLUMN_HEIGHT;
  // The radar's toggle comes and goes, so it stands where that moves no other button.
  return (
    <View
      pointerEvents="box-none"
      style={[styles.buttons, isLow && styles.row]}>
      {viewport && <RadarToggle viewport={viewport} />}
      {viewport && <ReplayToggle viewport={viewport} />}
      <FloatingButton
        glyph="account-outline"
        label={t('account:profile')}
        onPress={onProfile}
      />
      <ZoomButtons onZoom={onZoom} />
      <FloatingButton
        glyph="crosshairs-gps"
        label={t('locate')}
        onPress={onLocate}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: 8,
    paddingBottom: MAP_MARGIN,
  },
  row: { flexDirection: 'row', gap: 6 },
});
