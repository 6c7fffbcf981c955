import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@components/common/ActionButton';
import { Card } from '@components/common/Card';
import { Words } from '@components/common/Words';
import type { WindNavigation } from '@navigators/routes';

export const SignInOffer = (): ReactElement => {
  const { t } = useTranslation('account');
  const navigation = useNavigation<WindNavigation>();
  return (
    <Card>
      <Words size={16}>{t('why')}</Words>
      <ActionButton
        title={t('signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Card>
  );
};
