import type { ReactElement, ReactNode } from 'react';
import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

export interface PageProps {
  face: { width: number; height: number };
  /** Turns to the other page. */
  onTurn: () => void;
}

interface Props extends Pick<PageProps, 'face'> {
  testID: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One face's worth of the pager, which scrolls when it holds more. */
export const PageFrame = ({
  face,
  testID,
  style,
  children,
}: Props): ReactElement => (
  <View testID={testID} style={face}>
    <ScrollView
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, style]}>
      {children}
    </ScrollView>
  </View>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center' },
});
