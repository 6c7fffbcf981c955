import { createContext, type ReactElement, useContext } from 'react';
import { Text, type TextProps } from 'react-native';

import { FONTS, usePalette } from '@assets/theme';

import { useTextScale } from './useTextScale';

export interface WordsProps extends TextProps {
  size?: number;
  weight?: keyof typeof FONTS;
  color?: string;
  /** Caps the growth of text that is large already, or that must fit on the map. */
  largestScale?: number;
}

const WithinWords = createContext(false);

/** The app's one text element. */
export const Words = ({
  size = 14,
  weight = 'regular',
  color,
  largestScale,
  style,
  ...text
}: WordsProps): ReactElement => {
  const palette = usePalette();
  const isInner = useContext(WithinWords);
  const fontSize = size * useTextScale(largestScale);
  const type = {
    fontFamily: FONTS[weight],
    fontSize,
    // On a phone, an inner line height applies to the whole line, and would clip a large number.
    lineHeight: isInner ? undefined : Math.round(fontSize * 1.25),
    color: color ?? palette.text,
  };
  return (
    <WithinWords value>
      <Text allowFontScaling={false} style={[type, style]} {...text} />
    </WithinWords>
  );
};
