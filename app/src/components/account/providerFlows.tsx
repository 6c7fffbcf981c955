import type { Provider } from '@livewind/core';
import type { ComponentType } from 'react';

import { askApple, isAppleInBuild } from '@device/signIn/apple';
import { askGoogle, isGoogleInBuild } from '@device/signIn/google';

import type { AskProvider, ProviderFlowProps } from './contract';
import { ProviderButton } from './ProviderButton';
import { ProviderOff } from './ProviderOff';

type Flow = ComponentType<ProviderFlowProps>;

const nativeFlow =
  (provider: Provider, isInBuild: boolean, ask: AskProvider): Flow =>
  ({ onAttempt }) =>
    isInBuild ? (
      <ProviderButton provider={provider} onPress={() => onAttempt(ask)} />
    ) : (
      <ProviderOff provider={provider} />
    );

export const PROVIDER_FLOWS: Record<Provider, Flow> = {
  apple: nativeFlow('apple', isAppleInBuild, askApple),
  google: nativeFlow('google', isGoogleInBuild, askGoogle),
};
