import type { Reading, WindUnit } from '@livewind/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CORNER, TARGET, usePalette } from '@assets/theme';
import { useTextScale } from '@components/common/useTextScale';
import { Words } from '@components/common/Words';
import { WindBadge } from '@components/wind/WindBadge';
import type { KnownStation } from '@network/wind';
import type { Standing } from '@utils/standing';
import { shortAgeText, spokenList, spokenReading } from '@utils/windText';

import { MapPin } from '../surface/MapPin';

/** Larger markers would hide the map, and the sheet has the same numbers at full size. */
export const MARKER_LARGEST_SCALE = 1.3;

interface Props extends Standing {
  station: KnownStation;
  reading: Reading;
  lat: number;
  /** How many stations it stands for. */
  total: number;
  tracked: boolean;
  named: boolean;
  unit: WindUnit;
  /** In a replay, where another reading is no news. */
  replayed: boolean;
  onPress: (stationId: string) => void;
}

export const StationMarker = memo(
  ({
    station,
    reading,
    lat,
    total,
    tracked,
    named,
    unit,
    replayed,
    onPress,
    ...standing
  }: Props): ReactElement => {
    const { t } = useTranslation('map');
    const palette = usePalette();
    const scale = useTextScale(MARKER_LARGEST_SCALE);
    const { live } = standing;
    const lead = live ? 'highestOf' : 'newestOf';
    const footnote = [
      !live && shortAgeText(standing),
      total > 1 && t(`${lead}Short`, { total }),
    ]
      .filter(Boolean)
      .join(' · ');
    const name = named && total === 1 ? station.name : null;

    return (
      <MapPin
        lat={lat}
        lon={station.lon}
        layer={tracked ? 3 : 1 + Number(live)}
        label={spokenList(
          station.name,
          spokenReading(reading, standing, unit),
          total > 1 && t(lead, { total })
        )}
        look={JSON.stringify([
          reading.speedKt,
          reading.gustKt,
          reading.directionDeg,
          live,
          footnote,
          name,
          tracked,
          unit,
          scale,
          palette.isDark,
        ])}
        news={replayed ? undefined : reading.observedAt}
        fleeting={replayed}
        onPress={() => onPress(station.id)}>
        {/* As much room above the card as the name takes below, so that the card sits on the station. */}
        <View
          testID={`marker-${station.id}`}
          style={[styles.marker, name !== null && { paddingTop: 15 * scale }]}>
          <View
            style={[
              styles.ring,
              tracked && { backgroundColor: palette.title },
            ]}>
            <WindBadge
              wind={reading}
              live={live}
              unit={unit}
              namesUnit={unit !== 'kt'}
              size={16}
              largestScale={MARKER_LARGEST_SCALE}
              footnote={footnote}
            />
          </View>
          {name !== null && (
            <Words
              size={11}
              weight="medium"
              numberOfLines={1}
              largestScale={MARKER_LARGEST_SCALE}
              style={[styles.name, { backgroundColor: palette.card }]}>
              {name}
            </Words>
          )}
        </View>
      </MapPin>
    );
  }
);

const styles = StyleSheet.create({
  marker: {
    minWidth: TARGET,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 2, borderRadius: CORNER },
  name: {
    maxWidth: 104,
    paddingHorizontal: 4,
    borderRadius: 3,
    overflow: 'hidden',
  },
});
