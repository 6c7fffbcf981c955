import type { ReactElement, ReactNode } from 'react';
import {
  type StyleProp,
  StyleSheet,
  type TextStyle,
  View,
  type ViewStyle,
} from 'react-native';

import { CORNER, FONTS, usePalette } from '@assets/theme';
import { Trouble } from '@components/common/Trouble';
import { useTextScale } from '@components/common/useTextScale';
import { Words } from '@components/common/Words';

/** The box and the type that a typed field and a picked one share. */
export const useFieldLook = (
  isWrong: boolean
): { box: StyleProp<ViewStyle>; type: TextStyle } => {
  const { card, quiet, danger, text } = usePalette();
  return {
    box: [
      styles.box,
      { backgroundColor: card, borderColor: isWrong ? danger : quiet },
    ],
    type: {
      fontFamily: FONTS.regular,
      fontSize: 16 * useTextScale(),
      color: text,
    },
  };
};

export const FormField = ({
  label,
  error,
  children,
}: {
  label: string;
  error?: string;
  children: ReactNode;
}): ReactElement => (
  <View style={styles.field}>
    <Words aria-hidden weight="medium">
      {label}
    </Words>
    {children}
    {error !== undefined && <Trouble text={error} />}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: 4 },
  box: { minHeight: 48, borderWidth: 1, borderRadius: CORNER },
});
