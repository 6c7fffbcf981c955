import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { usePalette } from '@assets/theme';
import { Words } from '@components/common/Words';

import {
  GUST_DASHES,
  GUST_STROKE,
  SPEED_STROKE,
  seriesColors,
} from './seriesLook';
import { AXIS_LARGEST_SCALE } from './usePlot';

interface Props {
  unitName: string;
  live: boolean;
  hasGusts: boolean;
  marksTrend: boolean;
}

export const SeriesKey = ({
  unitName,
  live,
  hasGusts,
  marksTrend,
}: Props): ReactElement => {
  const { t } = useTranslation('detail');
  const palette = usePalette();
  const colors = seriesColors(palette, live);
  const entry = (title: string, sample: ReactElement): ReactElement => (
    <View style={styles.entry}>
      <Svg width={14} height={14}>
        {sample}
      </Svg>
      <Words size={12} color={palette.quiet} largestScale={AXIS_LARGEST_SCALE}>
        {title}
      </Words>
    </View>
  );
  const across = { x1: 0, x2: 14, y1: 7, y2: 7 };
  return (
    <View aria-hidden style={styles.key}>
      {entry(
        `${t('speed')} (${unitName})`,
        <Line {...across} stroke={colors.speed} strokeWidth={SPEED_STROKE} />
      )}
      {hasGusts &&
        entry(
          t('gust'),
          <Line
            {...across}
            stroke={colors.gust}
            strokeWidth={GUST_STROKE}
            strokeDasharray={GUST_DASHES}
          />
        )}
      {marksTrend &&
        entry(
          t('compared'),
          <Rect
            width={14}
            height={14}
            fill={palette.comparedSpan}
            stroke={palette.border}
          />
        )}
    </View>
  );
};

const styles = StyleSheet.create({
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
