import type { Provider } from '@livewind/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  CARD_PADDING,
  CORNER,
  PROVIDER_PAINTS,
  usePalette,
} from '@assets/theme';
import { Glyph } from '@components/common/Glyph';
import { Tappable, type TappableProps } from '@components/common/Tappable';
import { Words } from '@components/common/Words';

import { GoogleMark } from './GoogleMark';

export const ProviderButton = ({
  provider,
  ...tappable
}: TappableProps & { provider: Provider }): ReactElement => {
  const { t } = useTranslation('account');
  const { fill, edge, ink } =
    PROVIDER_PAINTS[provider][usePalette().isDark ? 'dark' : 'light'];
  return (
    <Tappable
      style={[styles.button, { backgroundColor: fill, borderColor: edge }]}
      {...tappable}>
      {provider === 'apple' ? (
        <Glyph name="apple" color={ink} />
      ) : (
        <View>
          <GoogleMark />
        </View>
      )}
      <Words size={16} weight="medium" color={ink} style={styles.title}>
        {t('signInWith', { provider: t(`providers.${provider}`) })}
      </Words>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 8,
    borderRadius: CORNER,
    borderWidth: 1,
  },
  title: { flexShrink: 1 },
});
