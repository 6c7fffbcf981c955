import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { GlyphName } from '@assets/glyphs';

import { Glyph } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';

export interface GlyphButtonProps extends TappableProps {
  glyph: GlyphName;
  label: string;
  color?: string;
}

export const GlyphButton = ({
  glyph,
  label,
  color,
  style,
  ...tappable
}: GlyphButtonProps): ReactElement => (
  <Tappable aria-label={label} style={[styles.button, style]} {...tappable}>
    <Glyph name={glyph} color={color} />
  </Tappable>
);

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
