import type { Provider } from '@livewind/core';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Trouble } from '@components/common/Trouble';

import { ProviderButton } from './ProviderButton';

const SCRIPTS: Record<Provider, string> = {
  apple:
    'https://appleid.cdn-apple.com/appleauth/static/jsapi/appleid/1/en_US/appleid.auth.js',
  google: 'https://accounts.google.com/gsi/client',
};

const loads: Partial<Record<Provider, Promise<unknown>>> = {};

const load = (provider: Provider): Promise<unknown> =>
  (loads[provider] ??= new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = SCRIPTS[provider];
    script.onload = resolve;
    script.onerror = () => {
      delete loads[provider];
      script.remove();
      reject(new Error(`${script.src} did not load.`));
    };
    document.head.append(script);
  }));

/** Shows its child once the provider's script has loaded. No other screen contacts a provider. */
export const ProviderScript = ({
  provider,
  children,
}: {
  provider: Provider;
  children: ReactElement;
}): ReactElement => {
  const { t } = useTranslation('account');
  const [state, setState] = useState<'loading' | 'ready' | 'failed'>('loading');
  useEffect(() => {
    if (state === 'loading')
      load(provider).then(
        () => setState('ready'),
        () => setState('failed')
      );
  }, [provider, state]);

  if (state === 'ready') return children;
  return (
    <>
      <ProviderButton provider={provider} disabled />
      {state === 'failed' && (
        <Trouble
          text={t('scriptFailed', { provider: t(`providers.${provider}`) })}
          onRetry={() => setState('loading')}
        />
      )}
    </>
  );
};
