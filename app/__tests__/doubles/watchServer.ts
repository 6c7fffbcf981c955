import type { GearVersion } from '@livewind/core';
import { AxiosError, type AxiosResponse } from 'axios';

import { serverClient } from '@network/client';

import { KASTRUP, SKAGEN, VEDBAEK } from './coast';

/** Answers the watch's two requests in place of the network. A test changes its fields as it goes. */
export const startWatchServer = () => {
  const server = {
    stations: [KASTRUP, VEDBAEK, SKAGEN],
    gearByToken: {} as Record<string, GearVersion[] | undefined>,
    demo: undefined as true | undefined,
    reachable: true,
    /** The server's time minus the watch's. */
    clockLead: 0,
    /** How long an answer, once made, is on its way. */
    delay: 0,
    asked: [] as string[],
    tokensSeen: [] as string[],
  };

  const answerTo = (path = '', token = '') => {
    const items = server.gearByToken[token];
    if (path === '/me/gear') return items ? [200, { items }] : [401];
    const station = server.stations.find(({ id }) => path.endsWith(`/${id}`));
    return station ? [200, { ...station, demo: server.demo }] : [404];
  };

  serverClient.defaults.adapter = async (config) => {
    const token = config.headers.Authorization?.toString().split(' ')[1];
    server.asked.push(`${config.baseURL}${config.url}`);
    if (token) server.tokensSeen.push(token);
    if (!server.reachable) throw new AxiosError('Network Error');
    const [status, data] = answerTo(config.url, token);
    const date = new Date(Date.now() + server.clockLead).toUTCString();
    const answer = { status, data, headers: { date } } as AxiosResponse;
    if (server.delay > 0)
      await new Promise((resolve) => setTimeout(resolve, server.delay));
    if (status !== 200) throw new AxiosError('Refused', '', config, {}, answer);
    return answer;
  };
  return server;
};
