import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAP_MARGIN, usePalette } from '@assets/theme';

import { DemoTag } from './DemoTag';
import { GlyphButton } from './GlyphButton';
import { Heading } from './Heading';
import { OfflineStrip } from './OfflineStrip';
import { Words } from './Words';

interface Props {
  title: string;
  subtitle?: string;
  /** The content's width on a tablet. */
  widest?: number;
  children: ReactNode;
}

/** The header and the scrolling body of every screen that is not a map. */
export const ScreenFrame = ({
  title,
  subtitle,
  widest = 560,
  children,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const sides = { paddingLeft: left, paddingRight: right };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: palette.screen }]}>
      <View
        style={[
          styles.header,
          sides,
          {
            paddingTop: top,
            backgroundColor: palette.card,
            borderColor: palette.border,
          },
        ]}>
        <GlyphButton
          glyph="arrow-left"
          label={t('back')}
          onPress={navigation.goBack}
          style={styles.back}
        />
        <View style={styles.titles}>
          <Heading numberOfLines={2} largestScale={1.6}>
            {title}
          </Heading>
          {subtitle !== undefined && (
            <Words color={palette.quiet} largestScale={1.6}>
              {subtitle}
            </Words>
          )}
        </View>
        <View style={styles.tag}>
          <DemoTag />
        </View>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[sides, { paddingBottom: bottom }]}>
        <View style={[styles.body, { maxWidth: widest }]}>
          <OfflineStrip />
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  back: { margin: 4 },
  titles: { flex: 1, paddingVertical: 6 },
  tag: { maxWidth: '34%', paddingLeft: 4, paddingRight: MAP_MARGIN },
  body: {
    width: '100%',
    alignSelf: 'center',
    padding: MAP_MARGIN,
    gap: MAP_MARGIN,
  },
});
