import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { usePalette } from '@assets/theme';
import { useCardStyle } from '@components/common/Card';
import type { ChoiceProps } from '@components/common/Choice';
import { Glyph } from '@components/common/Glyph';
import { Words } from '@components/common/Words';

import { FormField, useFieldLook } from './FormField';

export const PickedField = <Value extends string>({
  label,
  values,
  chosen,
  titleOf,
  onChoose,
}: ChoiceProps<Value>): ReactElement => {
  const { screen } = usePalette();
  const { box, type } = useFieldLook(false);
  const list = useCardStyle(true);
  const options = useMemo(
    () => values.map((value) => ({ value, title: titleOf(value) })),
    [titleOf, values]
  );
  return (
    <FormField label={label}>
      <Dropdown
        accessibilityLabel={`${label}: ${titleOf(chosen)}`}
        flatListProps={{ accessibilityLabel: label }}
        data={options}
        labelField="title"
        valueField="value"
        value={chosen}
        onChange={({ value }) => onChoose(value)}
        autoScroll={false}
        inverted={false}
        activeColor={screen}
        style={[box, styles.closed]}
        containerStyle={[list, styles.list]}
        selectedTextStyle={[type, styles.chosen]}
        selectedTextProps={{ allowFontScaling: false }}
        renderRightIcon={() => <Glyph name="chevron-down" />}
        renderItem={({ title }, isChosen) => (
          <View style={styles.option}>
            <Words size={16} weight={isChosen ? 'bold' : 'regular'}>
              {title}
            </Words>
          </View>
        )}
      />
    </FormField>
  );
};

const styles = StyleSheet.create({
  closed: { paddingRight: 8 },
  // The text's padding is what makes the whole box take the tap.
  chosen: { padding: 12 },
  list: { overflow: 'hidden' },
  option: { padding: 14 },
});
