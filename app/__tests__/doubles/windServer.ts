import type { FeedHealth, Reading } from '@livewind/core';
import { AxiosError } from 'axios';

import { serverClient } from '@network/client';

import { KASTRUP, SKAGEN, VEDBAEK } from './coast';

/** Answers the app's requests in place of the network. A test changes its fields as it goes. */
export const startWindServer = () => {
  const server = {
    stations: [KASTRUP, VEDBAEK, SKAGEN],
    earlier: [] as Reading[],
    demo: undefined as true | undefined,
    reachable: true,
    feedState: 'ok' as FeedHealth['state'],
    /** The server's time minus the phone's. */
    clockLead: 0,
    /** How long an answer, once made, is on its way. */
    delay: 0,
    asked: [] as string[],
  };

  const answerTo = (path: string) => {
    const { stations, earlier, demo } = server;
    if (path === '/stations') return { stations, demo };
    if (path === '/health') return { feeds: [{ state: server.feedState }] };
    const readings = [
      ...earlier,
      ...stations.map(({ latest }) => latest),
    ].filter(({ stationId }) => path === `/stations/${stationId}/readings`);
    return { readings, trend: null };
  };

  serverClient.defaults.adapter = async (config) => {
    const { url = '' } = config;
    server.asked.push(url);
    if (!server.reachable)
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    const date = new Date(Date.now() + server.clockLead).toUTCString();
    const data = JSON.stringify(answerTo(url));
    if (server.delay > 0)
      await new Promise((resolve) => setTimeout(resolve, server.delay));
    return { data, status: 200, statusText: 'OK', headers: { date }, config };
  };
  return server;
};

export type WindServer = ReturnType<typeof startWindServer>;
