import { MINUTE, type PictureName, WIND_SOURCES } from '@livewind/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@assets/theme';
import { Card } from '@components/common/Card';
import { Strip } from '@components/common/Strip';
import { Words } from '@components/common/Words';
import { selectNow } from '@store/connection/selectors';
import { useWindDispatch, useWindSelector } from '@store/hooks';
import {
  selectRadarAvailable,
  selectRadarOn,
  selectShownPictures,
} from '@store/radar/selectors';
import { radarSwitchedOff } from '@store/radar/slice';
import { clockText } from '@utils/clockText';

import { RainKey } from './RainKey';

/** The map must stay in view under large text. */
const LARGEST_SCALE = 1.3;

const PictureLine = ({ id, at }: PictureName): ReactElement => {
  const { t } = useTranslation(['radar', 'wind']);
  const { quiet } = usePalette();
  const count = useWindSelector((state) =>
    Math.max(1, Math.floor((selectNow(state) - Date.parse(at)) / MINUTE))
  );
  return (
    <View style={styles.line}>
      <Words weight="medium" largestScale={LARGEST_SCALE}>
        {`${t('takenAt', { time: clockText(at) })} · ${t('wind:age.minutes', { count })}`}
      </Words>
      <Words size={12} color={quiet} largestScale={LARGEST_SCALE}>
        {WIND_SOURCES[id].credit}
      </Words>
    </View>
  );
};

export const RadarNotice = (): ReactElement | null => {
  const { t } = useTranslation('radar');
  const dispatch = useWindDispatch();
  const isOn = useWindSelector(selectRadarOn);
  const isAvailable = useWindSelector(selectRadarAvailable);
  const pictures = useWindSelector(selectShownPictures);
  if (!isOn) return null;
  // The toggle is hidden meanwhile, so the message carries the way to switch the radar off.
  if (!isAvailable) {
    return (
      <Strip
        glyph="weather-pouring"
        text={t('unavailable')}
        closer={{
          label: t('switchOff'),
          onPress: () => dispatch(radarSwitchedOff()),
        }}
      />
    );
  }
  return (
    <Card floating testID="radar-card" pointerEvents="none" style={styles.card}>
      {pictures.map((picture) => (
        <PictureLine key={picture.id} {...picture} />
      ))}
      {pictures.length > 0 ? (
        <RainKey />
      ) : (
        <Words weight="medium" largestScale={LARGEST_SCALE}>
          {t('loading')}
        </Words>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: 12, paddingVertical: 6, gap: 4 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
