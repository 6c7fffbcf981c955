import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Words } from '@components/common/Words';
import type { KnownStation } from '@network/wind';
import { useWindSelector } from '@store/hooks';
import { selectDistanceKm } from '@store/rider/selectors';
import { distanceText } from '@utils/windText';

/** What a rider needs to judge a station: a hilltop can be near water, and an hourly one is often grey. */
export const StationFacts = ({
  station,
}: {
  station: KnownStation;
}): ReactElement => {
  const { t } = useTranslation();
  const km = useWindSelector((state) => selectDistanceKm(state, station));
  const facts = [
    km !== null && t('distanceAway', { distance: distanceText(km) }),
    station.elevation === null
      ? t('elevationUnknown')
      : t('elevation', { metres: Math.round(station.elevation) }),
    station.cadenceMin === 60
      ? t('reportsHourly')
      : t('reportsEvery', { minutes: station.cadenceMin }),
  ];
  return (
    <View style={styles.facts}>
      {facts
        .filter((fact) => fact !== false)
        .map((fact) => (
          <Words key={fact}>{fact}</Words>
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 4 },
});
