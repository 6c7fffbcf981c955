import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { TARGET, usePalette } from '@assets/theme';
import { newRandomId } from '@device/randomId';

import type { ProviderFlowProps } from './contract';
import { ProviderScript } from './ProviderScript.web';

declare const google: {
  accounts: {
    id: {
      initialize: (settings: object) => void;
      renderButton: (parent: HTMLElement, look: object) => void;
    };
  };
};

const WIDEST_BUTTON = 400;

// The button is a frame, which gets a white ground if its colour scheme differs from the page's.
const HOLDER = { minHeight: TARGET, colorScheme: 'light' };

/** On the web, Google gives an identity token only through a button that it draws itself. */
const GoogleButton = ({
  webClientId,
  onAttempt,
}: ProviderFlowProps): ReactElement => {
  const { language } = useTranslation().i18n;
  const { isDark } = usePalette();
  const holder = useRef<HTMLDivElement>(null);
  const attempt = useEffectEvent(onAttempt);

  useEffect(() => {
    const nonce = newRandomId();
    google.accounts.id.initialize({
      client_id: webClientId,
      nonce,
      callback: ({ credential }: { credential: string }) =>
        attempt(async () => ({
          provider: 'google',
          identityToken: credential,
          nonce,
        })),
    });
  }, [webClientId]);

  useEffect(() => {
    if (!holder.current) return;
    google.accounts.id.renderButton(holder.current, {
      type: 'standard',
      size: 'large',
      theme: isDark ? 'filled_black' : 'outline',
      logo_alignment: 'center',
      width: Math.min(holder.current.clientWidth, WIDEST_BUTTON),
      locale: language,
    });
  }, [isDark, language]);

  return <div ref={holder} style={HOLDER} />;
};

export const GoogleFlow = (props: ProviderFlowProps): ReactElement => (
  <ProviderScript provider="google">
    <GoogleButton {...props} />
  </ProviderScript>
);
