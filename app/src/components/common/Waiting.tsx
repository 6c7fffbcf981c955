import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { TARGET, usePalette } from '@assets/theme';

import { Words } from './Words';

export const Waiting = ({ text }: { text: string }): ReactElement => (
  <View role="status" style={styles.row}>
    <ActivityIndicator aria-hidden color={usePalette().action} />
    <Words style={styles.text}>{text}</Words>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TARGET,
  },
  text: { flexShrink: 1 },
});
