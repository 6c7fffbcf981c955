import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GlyphName } from '@assets/glyphs';
import { CORNER, usePalette } from '@assets/theme';

import { Glyph } from './Glyph';
import { GlyphButton } from './GlyphButton';
import { Words } from './Words';

interface Props {
  glyph: GlyphName;
  text: string;
  closer?: { label: string; onPress: () => void };
}

/** A line of text that must not be missed. */
export const Strip = ({ glyph, text, closer }: Props): ReactElement => {
  const { notice, onNotice } = usePalette();
  return (
    <View style={[styles.strip, { backgroundColor: notice }]}>
      <Glyph name={glyph} size={18} color={onNotice} />
      <Words
        role="alert"
        largestScale={1.5}
        weight="medium"
        color={onNotice}
        style={styles.text}>
        {text}
      </Words>
      {closer && <GlyphButton glyph="close" color={onNotice} {...closer} />}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: CORNER,
  },
  text: { flex: 1, padding: 8 },
});
