import { type Reading, timeOf } from '@livewind/core';
import {
  Circle,
  DashPathEffect,
  Group,
  Line as Segment,
} from '@shopify/react-native-skia';
import { Fragment, memo, type ReactElement, useMemo } from 'react';
import {
  Area,
  CartesianChart,
  Line,
  type PointsArray,
  useAreaPath,
} from 'victory-native';

import { paintOf, usePalette } from '@assets/theme';

import { type Plot, seriesRows, startOf, xOf, yOf, yOfShown } from './plot';
import {
  GUST_DASHES,
  GUST_STROKE,
  SPEED_STROKE,
  seriesColors,
} from './seriesLook';

const Y_KEYS: ('speed' | 'gust' | 'bandFloor')[] = [
  'speed',
  'gust',
  'bandFloor',
];
/** The grid has the axes. */
const NO_AXIS = { tickCount: 0, lineWidth: 0, labelOffset: 0 };
const Y_AXES = [NO_AXIS];
/** Passes through every reading, and never overshoots one. */
const CURVE = 'monotoneX';

export interface SeriesProps {
  plot: Plot;
  readings: readonly Reading[];
  live: boolean;
  /** Gives only the drawing, with no canvas of its own. */
  headless?: boolean;
}

interface BandProps {
  gusts: PointsArray;
  speeds: PointsArray;
  bottom: number;
  color: string;
}

/** What lies under the gusts and not under the speeds. Victory's AreaRange spills upwards at a gap. */
const GustBand = ({
  gusts,
  speeds,
  bottom,
  color,
}: BandProps): ReactElement => {
  const underSpeeds = useAreaPath(speeds, bottom, { curveType: CURVE }).path;
  return (
    <Group clip={underSpeeds} invertClip>
      <Area
        points={gusts}
        y0={bottom}
        curveType={CURVE}
        color={color}
        opacity={0.18}
      />
    </Group>
  );
};

/** The gust band, the two lines and a dot on each reading. */
export const WindSeries = memo(
  ({ plot, readings, live, headless }: SeriesProps): ReactElement => {
    const palette = usePalette();
    const colors = seriesColors(palette, live);
    const { width, height, left, right, top, bottom } = plot;
    const rows = useMemo(
      () => seriesRows(readings, plot.unit),
      [readings, plot.unit]
    );
    const dot = Math.max(
      1.5,
      Math.min(4.5, (right - left) / readings.length / 3.2)
    );

    // Victory rounds its own scale (25 up to 26), which would part the lines from the dots and the grid.
    const placed = (points: PointsArray): PointsArray =>
      points.map((point) => ({
        ...point,
        y:
          typeof point.yValue === 'number'
            ? yOfShown(plot, point.yValue)
            : null,
      }));

    return (
      <CartesianChart
        data={rows}
        xKey="time"
        yKeys={Y_KEYS}
        domain={{ x: [startOf(plot), plot.end], y: [0, plot.axis.top] }}
        padding={{ left, top, right: width - right, bottom: height - bottom }}
        headless={headless}
        explicitSize={{ width, height }}
        xAxis={NO_AXIS}
        yAxis={Y_AXES}
        // Drawn outside victory's clip, which would halve the dots on the plot's edges.
        renderOutside={({ points }) => (
          <Group>
            <GustBand
              gusts={placed(points.gust)}
              speeds={placed(points.bandFloor)}
              bottom={bottom}
              color={colors.gust}
            />
            <Line
              points={placed(points.gust)}
              curveType={CURVE}
              color={colors.gust}
              strokeWidth={GUST_STROKE}>
              <DashPathEffect intervals={GUST_DASHES} />
            </Line>
            <Line
              points={placed(points.speed)}
              curveType={CURVE}
              color={colors.speed}
              strokeWidth={SPEED_STROKE}
              strokeCap="round"
              strokeJoin="round"
            />
            {readings.map((reading) => {
              const speed = {
                x: xOf(plot, timeOf(reading)),
                y: yOf(plot, reading.speedKt),
              };
              const gust =
                reading.gustKt === null
                  ? null
                  : { x: speed.x, y: yOf(plot, reading.gustKt) };
              return (
                <Fragment key={reading.observedAt}>
                  {/* The stem ties a gust to its speed where no band does. */}
                  {gust && (
                    <Segment
                      p1={speed}
                      p2={gust}
                      color={colors.gust}
                      opacity={0.25}
                      strokeWidth={1}
                    />
                  )}
                  {gust && (
                    <Circle c={gust} r={dot * 0.6} color={colors.gust} />
                  )}
                  <Circle c={speed} r={dot + 1} color={colors.speed} />
                  <Circle
                    c={speed}
                    r={dot - 0.5}
                    color={paintOf(reading.speedKt, live).fill}
                  />
                </Fragment>
              );
            })}
          </Group>
        )}>
        {() => null}
      </CartesianChart>
    );
  }
);
