import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CORNER, usePalette } from '@assets/theme';
import { ActionButton } from '@components/common/ActionButton';
import { Words } from '@components/common/Words';

interface Props {
  kind: 'loading' | 'failed' | 'noReadings' | 'rendererFailed';
  onRetry?: () => void;
}

/** Stands on the empty grid in place of the series. */
export const PlotMessage = ({ kind, onRetry }: Props): ReactElement => {
  const { t } = useTranslation(['detail', 'wind']);
  const { card } = usePalette();
  return (
    <View style={[StyleSheet.absoluteFill, styles.centre]}>
      <View style={[styles.message, { backgroundColor: card }]}>
        <Words size={16} weight="medium" largestScale={1.5} style={styles.text}>
          {t(kind)}
        </Words>
        {kind === 'failed' && (
          <ActionButton
            kind="outlined"
            title={t('wind:retry')}
            onPress={onRetry}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  centre: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 40,
    paddingRight: 16,
  },
  message: { padding: 12, gap: 12, borderRadius: CORNER, maxWidth: '100%' },
  text: { textAlign: 'center' },
});
