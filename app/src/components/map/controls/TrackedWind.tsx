import { FAR_KM, type Tracked } from '@livewind/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OVER_MAP_SCALE, usePalette } from '@assets/theme';
import { useCardStyle } from '@components/common/Card';
import { Tappable } from '@components/common/Tappable';
import { useTextScale } from '@components/common/useTextScale';
import { Words } from '@components/common/Words';
import { TrendLine } from '@components/wind/TrendLine';
import { WindBadge } from '@components/wind/WindBadge';
import { useHistory } from '@store/history/useHistory';
import { useWindSelector } from '@store/hooks';
import { selectWindUnit } from '@store/preferences/selectors';
import { selectDistanceKm, selectLocating } from '@store/rider/selectors';
import { useStationWind } from '@store/stations/useStationWind';
import {
  ageText,
  distanceText,
  spokenList,
  spokenReading,
  trendText,
} from '@utils/windText';

const NAME_LARGEST_SCALE = 1.6;
/** With less room than this for the name, the wind goes on a line of its own. */
const NAME_ROOM = 110;

interface Props {
  tracked: Tracked;
  onOpen: (stationId: string) => void;
}

export const TrackedWind = ({
  tracked: { stationId, reason, homeInactive },
  onOpen,
}: Props): ReactElement | null => {
  const { t } = useTranslation(['map', 'wind']);
  const palette = usePalette();
  const card = useCardStyle(true);
  const nameRoom = NAME_ROOM * useTextScale(NAME_LARGEST_SCALE);
  const wind = useStationWind(stationId);
  const { trend, loaded, current } = useHistory(stationId);
  const unit = useWindSelector(selectWindUnit);
  const km = useWindSelector(
    (state) => wind && selectDistanceKm(state, wind.station)
  );
  const isPositionOld =
    useWindSelector(selectLocating) === 'unavailable' && km !== null;
  if (!wind) return null;

  const { station, reading, live } = wind;
  const isFar = reason === 'closest' && km !== null && km > FAR_KM;
  const distance = km === null ? null : distanceText(km);
  const farText = isFar && t('wind:distanceAway', { distance });
  const note = [
    homeInactive && t('homeInactive'),
    isPositionOld && t('lastKnownPosition'),
  ]
    .filter(Boolean)
    .join(' · ');
  const why = t(`reason.${reason}`);
  const label = spokenList(
    station.name,
    spokenReading(reading, wind, unit),
    why,
    distance,
    loaded && trendText(trend, unit),
    note
  );

  return (
    <Tappable
      testID="tracked-pill"
      onPress={() => onOpen(stationId)}
      style={card}>
      <View role="img" aria-label={label} style={styles.pill}>
        <View style={styles.row}>
          <Words
            size={18}
            weight="bold"
            color={palette.title}
            numberOfLines={2}
            largestScale={NAME_LARGEST_SCALE}
            style={[styles.name, { flexBasis: nameRoom }]}>
            {station.name}
          </Words>
          <WindBadge
            wind={reading}
            live={live}
            unit={unit}
            namesUnit
            size={24}
            largestScale={OVER_MAP_SCALE}
          />
        </View>
        <View style={styles.row}>
          <Words largestScale={OVER_MAP_SCALE} color={palette.quiet}>
            {[why, !isFar && distance].filter(Boolean).join(' · ')}
          </Words>
          {farText && (
            <Words
              largestScale={OVER_MAP_SCALE}
              size={16}
              weight="bold"
              color={palette.danger}>
              {farText}
            </Words>
          )}
          {loaded && trend.word !== null && (
            <TrendLine
              brief
              trend={trend}
              current={current}
              size={14}
              largestScale={OVER_MAP_SCALE}
            />
          )}
          <Words
            largestScale={OVER_MAP_SCALE}
            weight={live ? 'regular' : 'bold'}
            color={live ? palette.text : palette.quiet}>
            {ageText(wind)}
          </Words>
        </View>
        {note !== '' && (
          <Words largestScale={OVER_MAP_SCALE} color={palette.quiet}>
            {note}
          </Words>
        )}
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 12, paddingVertical: 8, gap: 4 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});
