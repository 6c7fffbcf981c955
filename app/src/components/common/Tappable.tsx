import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { TARGET } from '@assets/theme';

export interface TappableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The app's one touch target: large enough for a wet thumb, and dimmed while pressed. */
export const Tappable = ({
  style,
  ...pressable
}: TappableProps): ReactElement => (
  <Pressable
    role="button"
    style={({ pressed }) => [
      styles.target,
      style,
      (pressed || pressable.disabled) && styles.dimmed,
    ]}
    {...pressable}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});
