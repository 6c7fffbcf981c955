import { type Reading, timeOf, type Trend } from '@livewind/core';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { type ScaledSize, useWindowDimensions, View } from 'react-native';

import { unitText } from '@utils/windText';

import { chartSentence } from './chartWords';
import { Crosshair } from './Crosshair';
import { LazySeries } from './LazySeries';
import { PlotGrid } from './PlotGrid';
import { PlotMessage } from './PlotMessage';
import { SeriesKey } from './SeriesKey';
import { SlideIn } from './SlideIn';
import { usePlot } from './usePlot';

interface Props {
  readings: readonly Reading[];
  trend: Trend;
  live: boolean;
  /** What to say when there are no readings. */
  empty: ComponentProps<typeof PlotMessage>;
}

/** Upright, the chart shares the screen with the numbers above it; on its side they stand next to it. */
const plotHeightOn = ({ width, height }: ScaledSize): number => {
  const share = width > height ? 0.5 : 0.33;
  return Math.round(Math.max(200, Math.min(420, height * share)));
};

export const TwoHourChart = ({
  readings,
  trend,
  live,
  empty,
}: Props): ReactElement => {
  const [width, setWidth] = useState(0);
  const plot = usePlot(readings, width, plotHeightOn(useWindowDimensions()));
  const marksTrend = trend.word !== null;
  const hasGusts = readings.some(({ gustKt }) => gustKt !== null);

  return (
    <View
      testID={live ? 'chart-live' : 'chart-grey'}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Crosshair
        plot={plot}
        readings={readings}
        summary={chartSentence(readings, trend, plot.unit)}
        seriesKey={
          readings.length > 0 && (
            <SeriesKey
              unitName={unitText(plot.unit)}
              live={live}
              hasGusts={hasGusts}
              marksTrend={marksTrend}
            />
          )
        }>
        {width > 0 && (
          <PlotGrid
            plot={plot}
            readings={readings}
            live={live}
            marksTrend={marksTrend}
          />
        )}
        {width > 0 && readings.length > 0 && (
          <SlideIn plot={plot} newest={timeOf(readings[readings.length - 1])}>
            <LazySeries plot={plot} readings={readings} live={live} />
          </SlideIn>
        )}
        {readings.length === 0 && <PlotMessage {...empty} />}
      </Crosshair>
    </View>
  );
};
