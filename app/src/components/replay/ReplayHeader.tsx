import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCardStyle } from '@components/common/Card';
import { GlyphButton } from '@components/common/GlyphButton';
import { Heading } from '@components/common/Heading';
import { Words } from '@components/common/Words';
import type { KnownStation } from '@network/wind';
import type { MapFrame } from '@store/replay/slice';

import { ForecastComparison } from './ForecastComparison';
import { COLUMN_LARGEST_SCALE } from './WindColumn';

interface Props {
  /** The one that is compared with the forecast. */
  station: KnownStation | undefined;
  frame: MapFrame | undefined;
  onLeave: () => void;
}

export const ReplayHeader = ({
  station,
  frame,
  onLeave,
}: Props): ReactElement => {
  const { t } = useTranslation('replay');
  return (
    <View style={useCardStyle(true)}>
      <View style={styles.row}>
        <GlyphButton glyph="arrow-left" label={t('toMap')} onPress={onLeave} />
        <Heading
          numberOfLines={1}
          largestScale={COLUMN_LARGEST_SCALE}
          style={styles.title}>
          {[t('title'), station?.name].filter(Boolean).join(' · ')}
        </Heading>
      </View>
      {station && <ForecastComparison stationId={station.id} frame={frame} />}
      {!station && frame && (
        <Words largestScale={1.6} style={styles.advice}>
          {t('chooseStation')}
        </Words>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 12 },
  title: { flex: 1 },
  advice: { paddingHorizontal: 12, paddingBottom: 12 },
});
