import { MINUTE, type PictureName, WIND_SOURCES } from '@livewind/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CORNER, usePalette } from '@assets/theme';
import { Card } from '@components/common/Card';
import { Glyph } from '@components/common/Glyph';
import { GlyphButton } from '@components/common/GlyphButton';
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

/** The toggle is hidden meanwhile, so the message carries the way to switch the radar off. */
const Unavailable = (): ReactElement => {
  const { t } = useTranslation('radar');
  const dispatch = useWindDispatch();
  const { notice, onNotice } = usePalette();
  return (
    <View style={[styles.unavailable, { backgroundColor: notice }]}>
      <Glyph name="weather-pouring" size={18} color={onNotice} />
      <Words
        role="alert"
        weight="medium"
        color={onNotice}
        style={styles.message}>
        {t('unavailable')}
      </Words>
      <GlyphButton
        glyph="close"
        label={t('switchOff')}
        color={onNotice}
        onPress={() => dispatch(radarSwitchedOff())}
      />
    </View>
  );
};

export const RadarNotice = (): ReactElement | null => {
  const { t } = useTranslation('radar');
  const isOn = useWindSelector(selectRadarOn);
  const isAvailable = useWindSelector(selectRadarAvailable);
  const pictures = useWindSelector(selectShownPictures);
  if (!isOn) return null;
  if (!isAvailable) return <Unavailable />;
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
  unavailable: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderRadius: CORNER,
  },
  message: { flex: 1, paddingVertical: 8 },
});
