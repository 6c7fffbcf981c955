import { type Reading, timeOf } from '@livewind/core';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@assets/theme';
import { useTextScale } from '@components/common/useTextScale';
import { Words } from '@components/common/Words';
import { clockText } from '@utils/clockText';
import {
  directionText,
  gustText,
  speedText,
  spokenList,
  spokenWind,
} from '@utils/windText';

import { nearestTo, type Plot, xOf, yOf } from './plot';
import { ScrubArea } from './ScrubArea';
import { AXIS_LARGEST_SCALE } from './usePlot';

const RING = 16;

interface Props {
  plot: Plot;
  /** Empty while there is nothing to point at. */
  readings: readonly Reading[];
  summary: string;
  /** Stands where the readout will, until a reading is chosen. */
  seriesKey: ReactNode;
  children: ReactNode;
}

/** Holds the chosen reading by itself, so that moving it never renders the series. The readout is above the finger. */
export const Crosshair = ({
  plot,
  readings,
  summary,
  seriesKey,
  children,
}: Props): ReactElement => {
  const { title } = usePalette();
  const scale = useTextScale(AXIS_LARGEST_SCALE);
  const [chosenAt, choose] = useState<string | null>(null);
  const last = readings.length - 1;
  const index = readings.findIndex(({ observedAt }) => observedAt === chosenAt);
  const chosen: Reading | undefined = readings[index];
  const spoken = chosen ?? readings[last];
  const { unit } = plot;

  const step = (steps: number): void => {
    const from = chosen ? index : last + 1;
    choose(readings[Math.max(0, Math.min(last, from + steps))].observedAt);
  };
  const marks = (reading: Reading): ReactElement => (
    <View
      testID="crosshair"
      pointerEvents="none"
      style={[
        styles.hair,
        {
          left: xOf(plot, timeOf(reading)),
          top: plot.top,
          height: plot.bottom - plot.top,
          backgroundColor: title,
        },
      ]}>
      {[reading.speedKt, reading.gustKt].map(
        (knots, kind) =>
          knots !== null && (
            <View
              key={kind}
              style={[
                styles.ring,
                {
                  top: yOf(plot, knots) - plot.top - RING / 2,
                  borderColor: title,
                },
              ]}
            />
          )
      )}
    </View>
  );

  return (
    <View>
      <View style={[styles.readout, { minHeight: 36 * scale }]}>
        {chosen ? (
          <Words
            testID="readout"
            weight="bold"
            color={title}
            largestScale={AXIS_LARGEST_SCALE}>
            {[
              clockText(chosen.observedAt),
              speedText(chosen.speedKt, unit),
              chosen.gustKt !== null && gustText(chosen.gustKt, unit),
              directionText(chosen),
            ]
              .filter(Boolean)
              .join(' · ')}
          </Words>
        ) : (
          seriesKey
        )}
      </View>
      <View style={{ height: plot.height }}>
        {children}
        {chosen && marks(chosen)}
        {readings.length > 0 && (
          <ScrubArea
            label={summary}
            value={{
              text: spokenList(
                clockText(spoken.observedAt),
                spokenWind(spoken, unit)
              ),
              now: readings.indexOf(spoken) + 1,
              max: readings.length,
            }}
            onPoint={(x) => choose(nearestTo(plot, readings, x).observedAt)}
            onStep={step}
            onLeave={() => choose(null)}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  readout: { justifyContent: 'center' },
  hair: { position: 'absolute', width: 2, marginLeft: -1 },
  ring: {
    position: 'absolute',
    left: 1 - RING / 2,
    width: RING,
    height: RING,
    borderRadius: RING / 2,
    borderWidth: 2,
  },
});
