import { shownSpeed } from '@livewind/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING, CORNER, paintOf } from '@assets/theme';
import { Words } from '@components/common/Words';
import { useWindSelector } from '@store/hooks';
import { selectWindUnit } from '@store/preferences/selectors';
import type { StationWind } from '@store/stations/useStationWind';
import {
  ageText,
  directionText,
  gustText,
  spokenReading,
  unitText,
} from '@utils/windText';

import { DownwindArrow } from './DownwindArrow';

/** The newest reading, large, on its band's colour. */
export const WindHeadline = ({
  wind,
  size,
}: {
  wind: StationWind;
  size: number;
}): ReactElement => {
  const unit = useWindSelector(selectWindUnit);
  const { reading, live } = wind;
  const { fill, ink } = paintOf(reading.speedKt, live);
  return (
    <View
      accessible
      role="img"
      aria-label={spokenReading(reading, wind, unit)}
      testID={live ? 'headline-live' : 'headline-grey'}
      style={[
        styles.headline,
        !live && styles.grey,
        { backgroundColor: fill, borderColor: live ? fill : ink },
      ]}>
      <View style={styles.row}>
        <View style={styles.speed}>
          <DownwindArrow
            directionDeg={reading.directionDeg}
            size={size * 0.75}
            color={ink}
          />
          <Words size={size} weight="bold" color={ink} largestScale={1.3}>
            {shownSpeed(reading.speedKt, unit)}
            <Words
              size={size * 0.36}
              weight="medium"
              color={ink}
              largestScale={1.3}>
              {`\u00a0${unitText(unit)}`}
            </Words>
          </Words>
        </View>
        {reading.gustKt !== null && (
          <Words size={size * 0.4} weight="bold" color={ink} largestScale={1.5}>
            {gustText(reading.gustKt, unit)}
          </Words>
        )}
      </View>
      <View style={styles.row}>
        <Words size={16} weight="medium" color={ink}>
          {directionText(reading)}
        </Words>
        <Words size={16} weight={live ? 'medium' : 'bold'} color={ink}>
          {ageText(wind)}
        </Words>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  headline: {
    paddingHorizontal: CARD_PADDING,
    paddingTop: 2,
    paddingBottom: 12,
    borderRadius: CORNER,
    borderWidth: 1.5,
  },
  grey: { borderStyle: 'dashed' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  speed: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
