import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING, TARGET, usePalette } from '@assets/theme';

import { Tappable } from './Tappable';
import { Words } from './Words';

export interface ChoiceProps<Value extends string> {
  label: string;
  values: readonly Value[];
  chosen: Value;
  titleOf: (value: Value) => string;
  onChoose: (value: Value) => void;
}

/** A row of chips, of which one is chosen. */
export const Choice = <Value extends string>({
  label,
  values,
  chosen,
  titleOf,
  onChoose,
}: ChoiceProps<Value>): ReactElement => {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {values.map((value) => {
        const isChosen = value === chosen;
        const paint = isChosen
          ? { borderColor: palette.action, backgroundColor: palette.screen }
          : { borderColor: palette.border };
        return (
          <Tappable
            key={value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(value)}>
            <View style={[styles.chip, paint]}>
              <Words
                weight={isChosen ? 'bold' : 'regular'}
                color={isChosen ? palette.title : palette.text}>
                {titleOf(value)}
              </Words>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, flexShrink: 1 },
  chip: {
    paddingHorizontal: CARD_PADDING - 2,
    paddingVertical: 7,
    borderRadius: TARGET,
    borderWidth: 1.5,
  },
});
