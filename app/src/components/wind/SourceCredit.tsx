import type { WindSource } from '@livewind/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WebLink } from '@components/common/WebLink';

export type Credited = Pick<WindSource, 'credit' | 'url' | 'licence'>;

export const SourceCredit = ({
  source,
}: {
  source: Credited;
}): ReactElement => (
  <View style={styles.row}>
    <WebLink url={source.url} title={source.credit} />
    <WebLink url={source.licence.url} title={source.licence.name} size={12} />
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
