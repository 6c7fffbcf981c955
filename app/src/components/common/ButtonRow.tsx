import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextScale } from './useTextScale';

const NARROWEST = 130;

/** Buttons side by side, or one under the other when they would be too narrow. */
export const ButtonRow = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => {
  const flexBasis = NARROWEST * useTextScale();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((button, at) => (
        <View key={at} style={[styles.cell, { flexBasis }]}>
          {button}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { flexGrow: 1, flexShrink: 1 },
});
