import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CORNER, GREY_PAINT, OVER_MAP_SCALE, SOFT_SHADOW } from '@assets/theme';
import { Glyph } from '@components/common/Glyph';
import { Tappable } from '@components/common/Tappable';
import { Words } from '@components/common/Words';
import { useWindSelector } from '@store/hooks';
import { selectDistanceKm } from '@store/rider/selectors';
import { useStationWind } from '@store/stations/useStationWind';
import { ageText, distanceText } from '@utils/windText';

interface Props {
  stationId: string;
  onOpen: (stationId: string) => void;
}

/** Offers a stale station at the rider's spot, when the closest live one is far away. */
export const NearerStation = ({
  stationId,
  onOpen,
}: Props): ReactElement | null => {
  const { t } = useTranslation('map');
  const wind = useStationWind(stationId);
  const km = useWindSelector(
    (state) => wind && selectDistanceKm(state, wind.station)
  );
  if (!wind || km === null) return null;
  return (
    <Tappable
      testID="nearer-station"
      onPress={() => onOpen(stationId)}
      style={styles.line}>
      <Words
        largestScale={OVER_MAP_SCALE}
        weight="medium"
        color={GREY_PAINT.ink}
        style={styles.text}>
        {[
          t('nearer', { name: wind.station.name }),
          distanceText(km),
          ageText(wind),
        ].join(' · ')}
      </Words>
      <Glyph name="chevron-right" color={GREY_PAINT.ink} />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    paddingRight: 4,
    borderRadius: CORNER,
    backgroundColor: GREY_PAINT.fill,
    boxShadow: SOFT_SHADOW,
  },
  text: { flex: 1 },
});
