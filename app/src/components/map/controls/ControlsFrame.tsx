import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAP_MARGIN } from '@assets/theme';
import { DemoTag } from '@components/common/DemoTag';

interface Props {
  /** They stack from the top, above the demo's tag. */
  notices: ReactNode;
  noticesStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Lays a map's controls inside the safe area, and lets touches between them through. */
export const ControlsFrame = ({
  notices,
  noticesStyle,
  children,
}: Props): ReactElement => (
  <View pointerEvents="box-none" style={[styles.overlay, useSafeAreaInsets()]}>
    <View pointerEvents="box-none" style={[styles.notices, noticesStyle]}>
      {notices}
      <View pointerEvents="none" style={styles.tag}>
        <DemoTag />
      </View>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  overlay: { position: 'absolute', margin: MAP_MARGIN },
  notices: { maxWidth: 440, gap: 6 },
  tag: { alignItems: 'flex-start' },
});
