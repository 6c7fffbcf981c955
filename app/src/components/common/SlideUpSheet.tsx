import { useNavigation } from '@react-navigation/native';
import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import RawSheet from 'react-native-raw-bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_PADDING, SHEET_CORNER, usePalette } from '@assets/theme';

import { GlyphButton } from './GlyphButton';
import { Heading } from './Heading';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is mounted, and as tall as its content. */
export const SlideUpSheet = ({
  title,
  onClose,
  children,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const sheet = useRef<ComponentRef<typeof RawSheet>>(null);
  useEffect(() => sheet.current?.open(), []);
  // A sheet lies over every screen, so it would hide one that opens behind it.
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('blur', onClose),
    [navigation, onClose]
  );

  return (
    <RawSheet
      ref={sheet}
      draggable
      closeOnPressBack
      openDuration={0}
      closeDuration={0}
      onClose={onClose}
      customModalProps={{
        'aria-label': title,
        animationType: 'fade',
        statusBarTranslucent: true,
        supportedOrientations: ['portrait', 'landscape'],
      }}
      customStyles={{
        container: [styles.sheet, { backgroundColor: palette.card }],
        draggableIcon: { backgroundColor: palette.border },
      }}>
      <View style={styles.top}>
        <Heading numberOfLines={3} style={styles.title}>
          {title}
        </Heading>
        <GlyphButton glyph="close" label={t('close')} onPress={onClose} />
      </View>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottom + CARD_PADDING },
        ]}>
        {children}
      </ScrollView>
    </RawSheet>
  );
};

const styles = StyleSheet.create({
  sheet: {
    height: 'auto',
    maxHeight: '88%',
    maxWidth: 560,
    alignSelf: 'center',
    borderTopLeftRadius: SHEET_CORNER,
    borderTopRightRadius: SHEET_CORNER,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: CARD_PADDING,
    paddingRight: 6,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: CARD_PADDING, gap: 12 },
});
