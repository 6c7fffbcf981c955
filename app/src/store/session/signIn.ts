import type { Provider, ProvidersAnswer, SessionRequest } from '@livewind/core';

import { newRandomId } from '@device/randomId';
import { fetchDemoToken, fetchProviders, openSession } from '@network/account';
import { carrySession, statusOf } from '@network/client';

import { syncAccount } from '../account/syncAccount';
import { signedIn } from '../accountEvents';
import type { WindThunk } from '../index';
import { keepSession } from './keptSession';

export type SignInFault = 'unreachable' | 'refused' | 'busy' | 'notKept';

/** Null when the server cannot be asked. */
export const loadProviders =
  (): WindThunk<Promise<ProvidersAnswer | null>> => () =>
    fetchProviders().catch(() => null);

/** The demo's made-up provider, in place of Apple's or Google's own flow. */
export const askDemoProvider =
  (provider: Provider): WindThunk<Promise<SessionRequest>> =>
  async () => {
    const nonce = newRandomId();
    const identityToken = await fetchDemoToken(provider, nonce);
    return { provider, identityToken, nonce };
  };

const faultOf = (error: unknown): SignInFault => {
  const status = statusOf(error);
  if (status === undefined) return 'unreachable';
  return status === 400 || status === 401 ? 'refused' : 'busy';
};

/** Gives null on success. */
export const signIn =
  (proof: SessionRequest): WindThunk<Promise<SignInFault | null>> =>
  async (dispatch) => {
    const answer = await openSession(proof).catch(faultOf);
    if (typeof answer === 'string') return answer;
    try {
      await keepSession({ token: answer.token, userId: answer.user.id });
    } catch {
      return 'notKept';
    }
    carrySession(answer.token);
    dispatch(signedIn(answer));
    void dispatch(syncAccount({ gear: true }));
    return null;
  };
