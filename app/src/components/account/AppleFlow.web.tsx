import type { SessionRequest } from '@livewind/core';
import type { ReactElement } from 'react';

import { newRandomId } from '@device/randomId';

import type { ProviderFlowProps } from './contract';
import { ProviderButton } from './ProviderButton';
import { ProviderScript } from './ProviderScript.web';

declare const AppleID: {
  auth: {
    init: (settings: object) => void;
    signIn: () => Promise<{
      authorization: { id_token: string; code: string };
    }>;
  };
};

const CANCELS = [
  'popup_closed_by_user',
  'user_cancelled_authorize',
  'user_trigger_new_signin_flow',
];

/** Nothing is awaited before the popup opens, or the browser would block it. */
const askApple = (clientId: string): Promise<SessionRequest | null> => {
  const nonce = newRandomId();
  const redirectUri = `${window.location.origin}/sign-in`;
  AppleID.auth.init({
    clientId,
    redirectURI: redirectUri,
    scope: 'email',
    nonce,
    usePopup: true,
  });
  return AppleID.auth.signIn().then(
    ({ authorization }) => ({
      provider: 'apple',
      identityToken: authorization.id_token,
      authorizationCode: authorization.code,
      nonce,
      redirectUri,
    }),
    (failure) => {
      if (CANCELS.includes(failure?.error)) return null;
      throw failure;
    }
  );
};

export const AppleFlow = ({
  webClientId,
  onAttempt,
}: ProviderFlowProps): ReactElement => (
  <ProviderScript provider="apple">
    <ProviderButton
      provider="apple"
      onPress={() => onAttempt(() => askApple(webClientId))}
    />
  </ProviderScript>
);
