import type { Provider } from '@livewind/core';
import type { ComponentType } from 'react';

import { AppleFlow } from './AppleFlow.web';
import type { ProviderFlowProps } from './contract';
import { GoogleFlow } from './GoogleFlow.web';

export const PROVIDER_FLOWS: Record<
  Provider,
  ComponentType<ProviderFlowProps>
> = { apple: AppleFlow, google: GoogleFlow };
