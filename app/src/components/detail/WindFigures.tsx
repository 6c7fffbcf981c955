import type { WindSummary, WindUnit } from '@livewind/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@assets/theme';
import { Words } from '@components/common/Words';
import { clockText } from '@utils/clockText';
import { speedText } from '@utils/windText';

interface Props {
  summary: WindSummary;
  live: boolean;
  unit: WindUnit;
}

export const WindFigures = ({
  summary: { lowestKt, meanKt, highestKt, topGust },
  live,
  unit,
}: Props): ReactElement => {
  const { t } = useTranslation('detail');
  const { title, quiet, border } = usePalette();
  const figure = (
    name: 'lowest' | 'mean' | 'highest' | 'topGust',
    knots: number,
    at?: string
  ): ReactElement => (
    <View accessible testID={`figure-${name}`} style={styles.figure}>
      <Words size={12} color={quiet}>
        {t(name)}
      </Words>
      <Words size={18} weight="bold" color={live ? title : quiet}>
        {speedText(knots, unit)}
      </Words>
      {at !== undefined && (
        <Words size={12} color={quiet}>
          {t('at', { time: clockText(at) })}
        </Words>
      )}
    </View>
  );
  return (
    <View style={[styles.row, { borderColor: border }]}>
      {figure('lowest', lowestKt)}
      {figure('mean', meanKt)}
      {figure('highest', highestKt)}
      {topGust && figure('topGust', topGust.gustKt, topGust.observedAt)}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 12,
    paddingTop: 10,
    borderTopWidth: 1,
  },
  figure: { flexGrow: 1 },
});
