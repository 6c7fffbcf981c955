import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING, usePalette } from '@assets/theme';

import { Glyph } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';
import { Words } from './Words';

interface Props extends TappableProps {
  title: string;
  note?: string;
}

/** A row that leads to another screen. */
export const LeadingRow = ({
  title,
  note,
  style,
  ...tappable
}: Props): ReactElement => {
  const palette = usePalette();
  return (
    <Tappable style={[styles.row, style]} {...tappable}>
      <View style={styles.texts}>
        <Words size={16} weight="bold" color={palette.title}>
          {title}
        </Words>
        {Boolean(note) && <Words color={palette.quiet}>{note}</Words>}
      </View>
      <Glyph name="chevron-right" />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingVertical: 10,
    paddingLeft: CARD_PADDING,
    paddingRight: 8,
  },
  texts: { flex: 1, gap: 2 },
});
