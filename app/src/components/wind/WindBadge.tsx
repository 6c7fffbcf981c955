import { shownSpeed, type Wind, type WindUnit } from '@livewind/core';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MARKER_OUTLINE, paintOf } from '@assets/theme';
import { useTextScale } from '@components/common/useTextScale';
import { Words } from '@components/common/Words';
import { unitText } from '@utils/windText';

import { DownwindArrow } from './DownwindArrow';

interface Props {
  wind: Wind;
  live: boolean;
  unit: WindUnit;
  namesUnit: boolean;
  size: number;
  largestScale?: number;
  /** Small print under the numbers. */
  footnote?: string;
  style?: StyleProp<ViewStyle>;
}

/** Arrow and speed/gust on the band's colour: a marker's card, and the pill's. */
export const WindBadge = ({
  wind,
  live,
  unit,
  namesUnit,
  size,
  largestScale,
  footnote,
  style,
}: Props): ReactElement => {
  const { fill, ink } = paintOf(wind.speedKt, live);
  const type = { color: ink, largestScale };
  const edge = live
    ? { borderColor: MARKER_OUTLINE }
    : [styles.grey, { borderColor: ink }];
  return (
    <View
      testID={live ? 'wind-live' : 'wind-grey'}
      style={[styles.badge, edge, { backgroundColor: fill }, style]}>
      <View style={styles.row}>
        <DownwindArrow
          directionDeg={wind.directionDeg}
          size={size * useTextScale(largestScale)}
          color={ink}
        />
        <Words size={size} weight="bold" numberOfLines={1} {...type}>
          {shownSpeed(wind.speedKt, unit)}
          <Words size={size * 0.8} weight="medium" {...type}>
            {wind.gustKt !== null && `/${shownSpeed(wind.gustKt, unit)}`}
            {namesUnit && `\u00a0${unitText(unit)}`}
          </Words>
        </Words>
      </View>
      {footnote ? (
        <Words
          size={10}
          weight="medium"
          numberOfLines={1}
          style={styles.footnote}
          {...type}>
          {footnote}
        </Words>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: 6,
    borderWidth: 1.5,
  },
  grey: { borderStyle: 'dashed' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  footnote: { marginTop: -2 },
});
