import {
  type Band,
  BAND_FLOORS_KT,
  type Reading,
  timeOf,
  TREND_SPANS,
} from '@livewind/core';
import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BAND_PAINTS, usePalette } from '@assets/theme';
import { useTextScale } from '@components/common/useTextScale';
import { Words } from '@components/common/Words';
import { DownwindArrow } from '@components/wind/DownwindArrow';
import { clockText } from '@utils/clockText';

import { type Plot, spacedOut, timeTicks, xOf, yOf, yOfShown } from './plot';
import { ARROW_ROW, AXIS_LARGEST_SCALE } from './usePlot';
import { windTicks } from './windAxis';

const ARROW = 18;
const BAND_STRIP = 6;

interface Props {
  plot: Plot;
  readings: readonly Reading[];
  live: boolean;
  marksTrend: boolean;
}

/** Axes, band colours, compared spans and arrows. They are plain views, so they never wait for the renderer. */
export const PlotGrid = memo(
  ({ plot, readings, live, marksTrend }: Props): ReactElement => {
    const palette = usePalette();
    const scale = useTextScale(AXIS_LARGEST_SCALE);
    const { left, right, top, bottom, now, end } = plot;
    const type = {
      size: 12,
      color: palette.quiet,
      largestScale: AXIS_LARGEST_SCALE,
      numberOfLines: 1,
    };
    const labelWidth = 38 * scale;
    const tall = { top, height: bottom - top };
    // A band begins where the knots round up to its floor.
    const bandEdges = [
      bottom,
      ...BAND_FLOORS_KT.slice(1).map((floor) =>
        Math.max(top, yOf(plot, floor - 0.5))
      ),
      top,
    ];

    return (
      <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
        {marksTrend &&
          Object.values(TREND_SPANS).map(({ youngest, oldest }) => {
            const [from, to] = [
              xOf(plot, now - oldest),
              xOf(plot, youngest === 0 ? end : now - youngest),
            ];
            return (
              <View
                key={oldest}
                testID="trend-span"
                style={[
                  styles.placed,
                  tall,
                  {
                    left: from,
                    width: to - from,
                    backgroundColor: palette.comparedSpan,
                  },
                ]}
              />
            );
          })}
        {BAND_FLOORS_KT.map((floor, band) => (
          <View
            key={floor}
            style={[
              styles.strip,
              {
                left: left - BAND_STRIP - 2,
                top: bandEdges[band + 1],
                height: bandEdges[band] - bandEdges[band + 1],
                backgroundColor: BAND_PAINTS[band as Band].fill,
              },
            ]}
          />
        ))}
        {windTicks(plot.axis).map((value) => (
          <Fragment key={value}>
            <View
              style={[
                styles.level,
                {
                  left,
                  width: right - left,
                  top: yOfShown(plot, value),
                  backgroundColor: palette.border,
                },
              ]}
            />
            <Words
              testID="wind-tick"
              style={[
                styles.windLabel,
                { width: left - 11, top: yOfShown(plot, value) - 8 * scale },
              ]}
              {...type}>
              {value}
            </Words>
          </Fragment>
        ))}
        {timeTicks(plot, labelWidth + 16).map((time) => (
          <Fragment key={time}>
            <View
              style={[
                styles.upright,
                tall,
                { left: xOf(plot, time), backgroundColor: palette.border },
              ]}
            />
            <Words
              testID="time-tick"
              style={[
                styles.timeLabel,
                {
                  width: labelWidth,
                  top: bottom + 6,
                  left: Math.min(
                    xOf(plot, time) - labelWidth / 2,
                    plot.width - labelWidth + 6
                  ),
                },
              ]}
              {...type}>
              {clockText(time)}
            </Words>
          </Fragment>
        ))}
        {spacedOut(plot, readings, ARROW + 2).map((reading) => (
          <View
            key={reading.observedAt}
            testID="chart-arrow"
            style={[
              styles.arrow,
              { left: xOf(plot, timeOf(reading)) - ARROW / 2 },
            ]}>
            <DownwindArrow
              directionDeg={reading.directionDeg}
              size={ARROW}
              color={live ? palette.title : palette.quiet}
            />
          </View>
        ))}
      </View>
    );
  }
);

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
  strip: { position: 'absolute', width: BAND_STRIP },
  level: { position: 'absolute', height: 1 },
  upright: { position: 'absolute', width: 1 },
  windLabel: { position: 'absolute', left: 0, textAlign: 'right' },
  timeLabel: { position: 'absolute', textAlign: 'center' },
  arrow: { position: 'absolute', top: (ARROW_ROW - ARROW) / 2 },
});
