import type { ReactElement } from 'react';
import {
  type StyleProp,
  StyleSheet,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import { CARD_PADDING, CORNER, SOFT_SHADOW, usePalette } from '@assets/theme';

/** A card's ground and edge. A floating one lies on the map, and casts a shadow. */
export const useCardStyle = (floating: boolean): StyleProp<ViewStyle> => {
  const { card, border } = usePalette();
  return [
    styles.edge,
    floating && styles.floating,
    { backgroundColor: card, borderColor: border },
  ];
};

export const Card = ({
  floating = false,
  style,
  ...view
}: ViewProps & { floating?: boolean }): ReactElement => (
  <View style={[useCardStyle(floating), styles.padded, style]} {...view} />
);

const styles = StyleSheet.create({
  edge: { borderRadius: CORNER, borderWidth: 1 },
  floating: { boxShadow: SOFT_SHADOW },
  padded: { padding: CARD_PADDING, gap: 8 },
});
