import type { Provider } from '@livewind/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePalette } from '@assets/theme';
import { Words } from '@components/common/Words';

import { ProviderButton } from './ProviderButton';

/** A provider that the server or this build has not been set up for. */
export const ProviderOff = ({
  provider,
}: {
  provider: Provider;
}): ReactElement => {
  const { t } = useTranslation('account');
  return (
    <>
      <ProviderButton provider={provider} disabled />
      <Words color={usePalette().quiet}>
        {t('providerOff', { provider: t(`providers.${provider}`) })}
      </Words>
    </>
  );
};
