import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CARD_PADDING, CORNER, usePalette } from '@assets/theme';

import { Tappable, type TappableProps } from './Tappable';
import { Words } from './Words';

interface Props extends TappableProps {
  title: string;
  /** A screen has one main action; the others are outlined, in red when they destroy something. */
  kind?: 'main' | 'outlined' | 'grave';
}

export const ActionButton = ({
  title,
  kind = 'main',
  style,
  ...tappable
}: Props): ReactElement => {
  const palette = usePalette();
  const borderColor = kind === 'grave' ? palette.danger : palette.action;
  const [backgroundColor, ink] =
    kind === 'main'
      ? [palette.action, palette.onAction]
      : [palette.card, borderColor];
  return (
    <Tappable
      style={[styles.button, { backgroundColor, borderColor }, style]}
      {...tappable}>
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
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 8,
    borderRadius: CORNER,
    borderWidth: 1,
  },
  title: { flexShrink: 1, textAlign: 'center' },
});
