import { NO_RADAR_VEIL, RAIN_STEPS } from '@livewind/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@assets/theme';
import { Words } from '@components/common/Words';

const SMALL = { size: 12, largestScale: 1.2 };

/** The colours are translucent, so they are shown on the map's own ground. */
const Swatches = ({ colours }: { colours: string[] }): ReactElement => (
  <View style={[styles.swatches, { backgroundColor: usePalette().land }]}>
    {colours.map((backgroundColor) => (
      <View
        key={backgroundColor}
        style={[styles.swatch, { backgroundColor }]}
      />
    ))}
  </View>
);

export const RainKey = (): ReactElement => {
  const { t } = useTranslation('radar');
  return (
    <View accessible role="img" aria-label={t('key.spoken')} style={styles.key}>
      <View style={styles.entry}>
        <Words {...SMALL}>{t('key.light')}</Words>
        <Swatches colours={RAIN_STEPS.map(({ colour }) => colour)} />
        <Words {...SMALL}>{t('key.heavy')}</Words>
      </View>
      <View style={styles.entry}>
        <Swatches colours={[NO_RADAR_VEIL]} />
        <Words {...SMALL}>{t('key.noRadar')}</Words>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  key: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 2,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatches: { flexDirection: 'row' },
  swatch: { width: 16, height: 12 },
});
