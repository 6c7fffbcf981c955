import {
  type Band,
  BAND_FLOORS_KT,
  shownSpeed,
  WIND_SOURCES,
} from '@livewind/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BAND_PAINTS, usePalette } from '@assets/theme';
import { useCardStyle } from '@components/common/Card';
import { Tappable } from '@components/common/Tappable';
import { WebLink } from '@components/common/WebLink';
import { Words } from '@components/common/Words';
import { useWindSelector } from '@store/hooks';
import { selectWindUnit } from '@store/preferences/selectors';
import { unitText } from '@utils/windText';

const SMALL = { size: 12, largestScale: 1.2 };

/** The colour bands, and the credits that must be in view on the map. */
export const BandKey = ({
  onSources,
}: {
  onSources: () => void;
}): ReactElement => {
  const { t } = useTranslation('map');
  const { action } = usePalette();
  const unit = useWindSelector(selectWindUnit);
  const floors = BAND_FLOORS_KT.map((knots) => shownSpeed(knots, unit));
  const { name, url } = WIND_SOURCES.openwindmap;
  return (
    <View style={[useCardStyle(true), styles.card]}>
      <View
        accessible
        role="img"
        aria-label={t('legend', {
          floors: floors.join(', '),
          unit: unitText(unit),
        })}
        style={styles.bands}>
        {floors.map((floor, band) => {
          const { fill, ink } = BAND_PAINTS[band as Band];
          return (
            <Words
              key={floor}
              weight="bold"
              color={ink}
              style={[styles.band, { backgroundColor: fill }]}
              {...SMALL}>
              {band === floors.length - 1 ? `${floor}+` : floor}
            </Words>
          );
        })}
        <Words weight="medium" style={styles.unit} {...SMALL}>
          {unitText(unit)}
        </Words>
      </View>
      <WebLink url={url} title={`©\u00a0${name}`} {...SMALL} />
      <Tappable onPress={onSources}>
        <Words weight="bold" color={action} {...SMALL}>
          {t('sources.title')}
        </Words>
      </Tappable>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingHorizontal: 8,
    maxWidth: 440,
  },
  bands: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    paddingVertical: 6,
  },
  band: { flexGrow: 1, minWidth: 20, paddingHorizontal: 3, paddingVertical: 3 },
  unit: { paddingLeft: 4 },
});
