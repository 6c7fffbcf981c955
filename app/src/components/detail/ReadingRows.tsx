import { type Reading, shownSpeed, type WindUnit } from '@livewind/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { paintOf, usePalette } from '@assets/theme';
import { Words } from '@components/common/Words';
import { DownwindArrow } from '@components/wind/DownwindArrow';
import { clockText } from '@utils/clockText';
import { compassText, spokenList, spokenWind, unitText } from '@utils/windText';

/** Four columns must fit a small phone. */
const CELL = { size: 16, largestScale: 1.4 };

interface Props {
  readings: readonly Reading[];
  live: boolean;
  unit: WindUnit;
}

/** The chart's readings, newest first. */
export const ReadingRows = ({ readings, live, unit }: Props): ReactElement => {
  const { t } = useTranslation('detail');
  const palette = usePalette();
  const color = live ? palette.text : palette.quiet;
  const titles = [
    t('time'),
    `${t('speed')} (${unitText(unit)})`,
    t('gust'),
    t('direction'),
  ];
  return (
    <View>
      <View aria-hidden style={styles.row}>
        {titles.map((title, column) => (
          <Words
            key={title}
            size={12}
            largestScale={1.4}
            color={palette.quiet}
            style={column === 3 ? styles.direction : styles.cell}>
            {title}
          </Words>
        ))}
      </View>
      <View role="list">
        {[...readings].reverse().map((reading) => {
          const { observedAt, speedKt, gustKt, directionDeg } = reading;
          const { fill, ink } = paintOf(speedKt, live);
          return (
            <View
              key={observedAt}
              accessible
              role="listitem"
              aria-label={spokenList(
                clockText(observedAt),
                spokenWind(reading, unit)
              )}
              style={[
                styles.row,
                styles.ruled,
                { borderColor: palette.border },
              ]}>
              <Words color={color} style={styles.cell} {...CELL}>
                {clockText(observedAt)}
              </Words>
              <View style={styles.cell}>
                <Words
                  weight="bold"
                  color={ink}
                  style={[styles.speed, { backgroundColor: fill }]}
                  {...CELL}>
                  {shownSpeed(speedKt, unit)}
                </Words>
              </View>
              <Words color={color} style={styles.cell} {...CELL}>
                {gustKt === null ? '–' : shownSpeed(gustKt, unit)}
              </Words>
              <View style={styles.direction}>
                <DownwindArrow
                  directionDeg={directionDeg}
                  size={18}
                  color={color}
                />
                <Words color={color} style={styles.cell} {...CELL}>
                  {directionDeg === null
                    ? '–'
                    : `${compassText(directionDeg)} ${directionDeg}°`}
                </Words>
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6 },
  ruled: { borderTopWidth: 1 },
  cell: { flex: 1 },
  speed: {
    alignSelf: 'flex-start',
    minWidth: 40,
    paddingVertical: 2,
    borderRadius: 4,
    overflow: 'hidden',
    textAlign: 'center',
  },
  direction: {
    flex: 1.7,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 6,
  },
});
