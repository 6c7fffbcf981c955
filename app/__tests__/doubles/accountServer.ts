import {
  type GearVersion,
  judgeGearChange,
  listedGear,
  mergeGear,
  noLaterThan,
  toIso,
} from '@livewind/core';
import {
  type AxiosAdapter,
  AxiosError,
  type InternalAxiosRequestConfig,
} from 'axios';

import { serverClient } from '@network/client';

import { NOON } from './coast';
import { startWindServer } from './windServer';

type Link = 'down' | 'losesAnswers' | 'slow';
type Answer = [status: number, body?: object];
interface Account {
  homeStationId: string | null;
  gear: GearVersion[];
}

export const SLOW_ANSWER = 5000;

/** The wind server with accounts, on core's gear rules. An identity token is simply the user's id. */
export const startAccountServer = () => {
  const wind = startWindServer();
  const server = {
    wind,
    providers: { apple: { webClientId: 'a' }, google: { webClientId: 'g' } },
    accounts: new Map<string, Account>(),
    /** User ids by session token. */
    sessions: new Map<string, string>(),
    /** Faults by session token. */
    links: new Map<string, Link | undefined>(),
    proofs: [] as Record<string, string>[],
    tokensOnWindCalls: [] as unknown[],
    gearWrites: 0,
  };

  const userOf = (id: string) => ({
    id,
    provider: 'google',
    email: `${id}@example.org`,
    createdAt: toIso(NOON),
    homeStationId: server.accounts.get(id)?.homeStationId,
  });

  const openSession = (proof: Record<string, string>): Answer => {
    const id = proof.identityToken;
    const token = `token-${server.proofs.push(proof)}`;
    if (!server.accounts.has(id))
      server.accounts.set(id, { homeStationId: null, gear: [] });
    server.sessions.set(token, id);
    return [200, { token, user: userOf(id) }];
  };

  const changeGear = (account: Account, sent: GearVersion): Answer => {
    server.gearWrites += 1;
    const change = noLaterThan(sent, Date.now());
    const verdict = judgeGearChange(
      change,
      account.gear.find(({ id }) => id === change.id),
      listedGear(account.gear).length
    );
    if (verdict === 'overLimit') return [409];
    account.gear = mergeGear(account.gear, [change]);
    return [200, { items: account.gear }];
  };

  const answerTo = (
    { method, url, data, params }: InternalAxiosRequestConfig,
    token: string
  ): Answer => {
    const route = `${method} ${url}`;
    const body = JSON.parse(data ?? 'null');
    if (route === 'get /auth/providers') return [200, server.providers];
    if (route === 'post /auth/session') return openSession(body);
    const id = server.sessions.get(token) ?? '';
    const account = server.accounts.get(id);
    if (!account) return [401];
    switch (route) {
      case 'delete /auth/session':
        server.sessions.delete(token);
        return [204];
      case 'delete /me':
        server.accounts.delete(id);
        return [204];
      case 'put /me/home':
        if (body.stationId === 'unknown') return [404];
        account.homeStationId = body.stationId;
        return [200, userOf(id)];
      case 'put /me/gear':
        return changeGear(account, { ...body, deleted: false });
      case 'delete /me/gear':
        return changeGear(account, { ...params, deleted: true });
      default:
        return [200, url === '/me' ? userOf(id) : { items: account.gear }];
    }
  };

  const answerWind = serverClient.defaults.adapter as AxiosAdapter;
  serverClient.defaults.adapter = async (config) => {
    const { Authorization } = config.headers;
    if (!/^\/(me|auth)/.test(config.url ?? '')) {
      server.tokensOnWindCalls.push(Authorization);
      return answerWind(config);
    }
    const token = String(Authorization).replace('Bearer ', '');
    const link = server.links.get(token);
    const lost = new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    if (link === 'down') throw lost;
    const [status, body] = answerTo(config, token);
    const data = JSON.stringify(body);
    if (link === 'losesAnswers') throw lost;
    if (link === 'slow')
      await new Promise((resolve) => setTimeout(resolve, SLOW_ANSWER));
    const response = { data, status, statusText: '', headers: {}, config };
    if (status >= 400)
      throw new AxiosError('Refused', '', config, {}, response);
    return response;
  };
  return server;
};

export type AccountServer = ReturnType<typeof startAccountServer>;
