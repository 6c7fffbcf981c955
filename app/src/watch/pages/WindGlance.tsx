import { shownSpeed } from '@livewind/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CORNER, paintOf } from '@assets/theme';
import { FACE } from '@assets/watchTheme';
import { DownwindArrow } from '@components/wind/DownwindArrow';
import {
  ageText,
  distanceText,
  gustText,
  shortAgeText,
  spokenList,
  spokenReading,
  unitText,
} from '@utils/windText';

import type { WristWind } from '../store/selectors';
import { FaceWords } from './FaceWords';

interface Props {
  wind: WristWind;
  /** The face's size over the smallest one's. */
  zoom: number;
}

/** Widest in the middle, so that it fits a round face. */
export const WindGlance = ({ wind, zoom }: Props): ReactElement => {
  const { t } = useTranslation(['wind', 'watch']);
  const { name, reading, unit, live, remark, farKm } = wind;
  const { fill, ink } = paintOf(reading.speedKt, live);
  const speed = shownSpeed(reading.speedKt, unit);
  const remarkText = remark && t(`watch:${remark}`);
  const farText =
    farKm !== undefined && t('distanceAway', { distance: distanceText(farKm) });
  const ageColor = live ? FACE.text : FACE.quiet;
  const fixed = { color: ink, largestScale: 1, weight: 'bold' } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={spokenList(
        name,
        farText,
        spokenReading(reading, wind, unit),
        remarkText
      )}
      testID={live ? 'glance-live' : 'glance-grey'}
      style={styles.glance}>
      <FaceWords
        size={14 * zoom}
        weight="bold"
        numberOfLines={farText ? 1 : 2}
        style={styles.narrow}>
        {name}
      </FaceWords>
      {farText && (
        <FaceWords size={15 * zoom} weight="bold" color={FACE.warning}>
          {farText}
        </FaceWords>
      )}
      <View
        style={[
          styles.card,
          !live && styles.grey,
          { backgroundColor: fill, borderColor: live ? fill : ink },
        ]}>
        <View style={styles.row}>
          <DownwindArrow
            directionDeg={reading.directionDeg}
            size={32 * zoom}
            color={ink}
          />
          <View style={styles.speed}>
            <FaceWords {...fixed} size={(speed < 100 ? 48 : 38) * zoom}>
              {speed}
            </FaceWords>
            <FaceWords {...fixed} size={14 * zoom}>
              {`\u00a0${unitText(unit)}`}
            </FaceWords>
          </View>
        </View>
        {reading.gustKt !== null && (
          <FaceWords {...fixed} size={17 * zoom} style={styles.gust}>
            {gustText(reading.gustKt, unit)}
          </FaceWords>
        )}
      </View>
      <FaceWords
        size={14 * zoom}
        weight="bold"
        // Grown, the longer line would wrap off a round face.
        {...(remark && { largestScale: 1 })}
        color={remark === 'stale' ? FACE.warning : ageColor}
        style={styles.narrow}>
        {remarkText ? `${shortAgeText(wind)} · ${remarkText}` : ageText(wind)}
      </FaceWords>
    </View>
  );
};

const styles = StyleSheet.create({
  glance: { alignSelf: 'stretch', alignItems: 'center' },
  narrow: { maxWidth: '70%' },
  card: {
    width: '82%',
    marginVertical: 3,
    borderRadius: 2 * CORNER,
    borderWidth: 1.5,
  },
  grey: { borderStyle: 'dashed' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  speed: { flexDirection: 'row', alignItems: 'baseline' },
  gust: { marginTop: -9, marginBottom: 2 },
});
