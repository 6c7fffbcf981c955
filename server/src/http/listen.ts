import { type AddressInfo, isIPv6 } from 'node:net';

import { SECOND } from '@livewind/core';

import { causeOf } from '../log';
import type { Api } from '../parts';
import type { Settings } from '../settings';
import { StartError } from '../startError';

const TIME_TO_FINISH = 2 * SECOND;
/** Room for a crowd that connects at once. */
const WAITING_CONNECTIONS = 4096;

/** Resolves to the address at which the server answers. */
export const listen = async (
  api: Api,
  { HOST: host, PORT: port }: Settings
): Promise<string> => {
  await api.ready();
  try {
    await api.listen({ host, port, backlog: WAITING_CONNECTIONS });
  } catch (error) {
    throw new StartError(
      (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what uses it, or set PORT to another.`
        : `Cannot listen on HOST ${host}, PORT ${port}: ${causeOf(error)}`
    );
  }
  const bound = api.server.address() as AddressInfo;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${bound.port}`;
};

/** Lets the requests under way finish, but waits for no client that dawdles. */
export const stopListening = async (api: Api): Promise<void> => {
  const cutOff = setTimeout(
    () => api.server.closeAllConnections(),
    TIME_TO_FINISH
  );
  await api.close();
  clearTimeout(cutOff);
};
