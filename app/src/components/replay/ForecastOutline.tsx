import type { Wind, WindUnit } from '@livewind/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@assets/theme';
import { useTextScale } from '@components/common/useTextScale';
import { Words } from '@components/common/Words';
import { DownwindArrow } from '@components/wind/DownwindArrow';
import { speedText } from '@utils/windText';

import { COLUMN_WIND_SCALE, COLUMN_WIND_SIZE } from './WindColumn';

/** No fill and no band colour, so that it cannot pass for a measurement. */
export const ForecastOutline = ({
  wind,
  unit,
}: {
  wind: Wind;
  unit: WindUnit;
}): ReactElement => {
  const { title } = usePalette();
  return (
    <View style={styles.row}>
      <DownwindArrow
        outline
        directionDeg={wind.directionDeg}
        size={28 * useTextScale(COLUMN_WIND_SCALE)}
        color={title}
      />
      <Words
        size={COLUMN_WIND_SIZE}
        color={title}
        largestScale={COLUMN_WIND_SCALE}>
        {speedText(wind.speedKt, unit)}
      </Words>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
