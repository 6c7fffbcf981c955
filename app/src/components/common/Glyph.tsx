import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';

import type { GlyphName } from '@assets/glyphs';
import { usePalette } from '@assets/theme';

interface Props {
  name: GlyphName;
  size?: number;
  color?: string;
}

export const Glyph = ({ name, size = 24, color }: Props): ReactElement => {
  const palette = usePalette();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? palette.title}
    />
  );
};
