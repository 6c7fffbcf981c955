import { isCovered, isInBox } from '@livewind/core';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@components/common/ActionButton';
import { Card } from '@components/common/Card';
import { Heading } from '@components/common/Heading';
import { useWindSelector } from '@store/hooks';
import { selectActiveStations } from '@store/stations/selectors';

import { centreOf, type Viewport } from '../viewport';

/** A view this wide is an overview, whose centre may well lie between the covered countries. */
const OVERVIEW_ZOOM = 6;

interface Props {
  viewport: Viewport;
  onShowCoverage: () => void;
}

export const CoverageNotice = ({
  viewport: { box, zoom },
  onShowCoverage,
}: Props): ReactElement | null => {
  const { t } = useTranslation('map');
  const stations = useWindSelector(selectActiveStations);
  const isOutside = useMemo(() => {
    const cannotTell = stations.length === 0 && zoom < OVERVIEW_ZOOM;
    return (
      !cannotTell &&
      !isCovered(centreOf(box)) &&
      !stations.some((station) => isInBox(station, box))
    );
  }, [box, zoom, stations]);
  if (!isOutside) return null;
  return (
    <Card floating>
      <Heading style={styles.title}>{t('noStationsHere')}</Heading>
      <ActionButton title={t('showCoverage')} onPress={onShowCoverage} />
    </Card>
  );
};

const styles = StyleSheet.create({ title: { textAlign: 'center' } });
