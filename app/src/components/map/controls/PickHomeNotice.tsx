import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCardStyle } from '@components/common/Card';
import { GlyphButton } from '@components/common/GlyphButton';
import { Words } from '@components/common/Words';

export const PickHomeNotice = ({
  onCancel,
}: {
  onCancel: () => void;
}): ReactElement => {
  const { t } = useTranslation(['account', 'wind']);
  return (
    <View style={[useCardStyle(true), styles.notice]}>
      <Words role="alert" size={16} weight="medium" style={styles.text}>
        {t('home.pick')}
      </Words>
      <GlyphButton glyph="close" label={t('wind:cancel')} onPress={onCancel} />
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, padding: 12 },
});
