import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { GlyphName } from '@assets/glyphs';
import { CARD_PADDING, CORNER, usePalette } from '@assets/theme';

import { Glyph } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';
import { Words } from './Words';

interface Props extends TappableProps {
  title: string;
  glyph?: GlyphName;
  /** A screen has one main action; the others are outlined. */
  kind?: 'main' | 'outlined' | 'danger';
}

export const ActionButton = ({
  title,
  glyph,
  kind = 'main',
  style,
  ...tappable
}: Props): ReactElement => {
  const palette = usePalette();
  const borderColor = kind === 'danger' ? palette.danger : palette.action;
  const [backgroundColor, ink] =
    kind === 'main'
      ? [palette.action, palette.onAction]
      : [palette.card, borderColor];
  return (
    <Tappable
      style={[styles.button, { backgroundColor, borderColor }, style]}
      {...tappable}>
      {glyph && <Glyph name={glyph} size={20} color={ink} />}
      <Words size={16} weight="medium" color={ink} style={styles.title}>
        {title}
      </Words>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 8,
    borderRadius: CORNER,
    borderWidth: 1,
  },
  title: { flexShrink: 1, textAlign: 'center' },
});
