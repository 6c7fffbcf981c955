import type { Trend } from '@livewind/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@assets/theme';
import { Glyph } from '@components/common/Glyph';
import { useTextScale } from '@components/common/useTextScale';
import { Words } from '@components/common/Words';
import { useWindSelector } from '@store/hooks';
import { selectWindUnit } from '@store/preferences/selectors';
import { trendText } from '@utils/windText';

const GLYPHS = {
  building: 'trending-up',
  steady: 'trending-neutral',
  dropping: 'trending-down',
} as const;

interface Props {
  trend: Trend;
  current: boolean;
  size: number;
  largestScale?: number;
  /** Only the word, with neither its size nor a reason. */
  brief?: boolean;
}

export const TrendLine = ({
  trend,
  current,
  size,
  largestScale,
  brief = false,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const unit = useWindSelector(selectWindUnit);
  const { title, quiet } = usePalette();
  const glyphSize = size * 1.3 * useTextScale(largestScale);
  const isKnown = trend.word !== null;
  const color = current && isKnown ? title : quiet;
  return (
    <View testID={current ? 'trend' : 'trend-grey'} style={styles.line}>
      {isKnown ? (
        <Glyph name={GLYPHS[trend.word]} size={glyphSize} color={color} />
      ) : (
        <Words
          largestScale={largestScale}
          aria-hidden
          size={size}
          weight="bold"
          color={color}>
          –
        </Words>
      )}
      {(isKnown || !brief) && (
        <Words
          largestScale={largestScale}
          size={isKnown ? size : 14}
          weight={current && isKnown ? 'bold' : 'regular'}
          color={color}
          style={styles.text}>
          {brief && isKnown ? t(`trend.${trend.word}`) : trendText(trend, unit)}
        </Words>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  text: { flexShrink: 1 },
});
