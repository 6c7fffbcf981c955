import type { SessionRequest } from '@livewind/core';

/** Runs a provider's own flow, and gives null when the rider cancels it. */
export type AskProvider = () => Promise<SessionRequest | null>;

export interface ProviderFlowProps {
  webClientId: string;
  onAttempt: (ask: AskProvider) => void;
}
