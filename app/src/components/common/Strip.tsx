import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GlyphName } from '@assets/glyphs';
import { CORNER, usePalette } from '@assets/theme';

import { Glyph } from './Glyph';
import { Words } from './Words';

/** A line of text that must not be missed. */
export const Strip = ({
  glyph,
  text,
}: {
  glyph: GlyphName;
  text: string;
}): ReactElement => {
  const { notice, onNotice } = usePalette();
  return (
    <View role="alert" style={[styles.strip, { backgroundColor: notice }]}>
      <Glyph name={glyph} size={18} color={onNotice} />
      <Words weight="medium" color={onNotice} style={styles.text}>
        {text}
      </Words>
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: CORNER,
  },
  text: { flexShrink: 1 },
});
