import {
  type IncomingMessage,
  request as forward,
  type ServerResponse,
} from 'node:http';
import { pipeline } from 'node:stream';

import { send } from './feedFaults';
import { listenOnLoopback, type LoopbackServer } from './loopback';
import { jsonAnswer } from './route';

export type RouteFault =
  /** The server answers at once and the answer is held, so it arrives out of date. */
  | { delayMs: number }
  | { status: number }
  /** Cuts the connection, and those already open on the route. */
  | 'drop'
  | 'hang';

/** The start of a path, or a pattern for it. */
export type RouteMatch = string | RegExp;

export interface FaultProxy extends LoopbackServer {
  /** Where several faults match a path, the last one set counts. */
  setFault: (route: RouteMatch, fault: RouteFault) => void;
  clearFaults: () => void;
}

const matches = (route: RouteMatch, path: string): boolean =>
  typeof route === 'string' ? path.startsWith(route) : route.test(path);

const pathOf = ({ url = '/' }: IncomingMessage): string => url.split('?')[0];

const relay = (
  target: string,
  request: IncomingMessage,
  response: ServerResponse,
  delayMs: number
): void => {
  const { method, headers, url: path } = request;
  const outgoing = forward(target, { method, headers, path, agent: false });
  let held: NodeJS.Timeout | undefined;
  outgoing.on('response', (answer) => {
    held = setTimeout(() => {
      // An event stream's headers must not wait for its first event.
      response.writeHead(answer.statusCode!, answer.headers).flushHeaders();
      pipeline(answer, response, () => undefined);
    }, delayMs);
  });
  outgoing.on('error', () => response.destroy());
  response.on('close', () => {
    clearTimeout(held);
    outgoing.destroy();
  });
  request.pipe(outgoing);
};

/** Stands in front of the server at `target`, and passes on all that has no fault. */
export const startFaultProxy = async (target: string): Promise<FaultProxy> => {
  let faults: { route: RouteMatch; fault: RouteFault }[] = [];
  const underWay = new Set<ServerResponse>();

  const server = await listenOnLoopback((request, response) => {
    underWay.add(response);
    response.on('close', () => underWay.delete(response));
    const { fault = { delayMs: 0 } } =
      faults.findLast(({ route }) => matches(route, pathOf(request))) ?? {};
    if (fault === 'hang') return;
    if (fault === 'drop') response.destroy();
    else if ('delayMs' in fault)
      relay(target, request, response, fault.delayMs);
    else
      send(
        response,
        jsonAnswer(
          { error: 'fault', message: 'The proxy failed this route.' },
          fault.status
        )
      );
  });

  return {
    ...server,
    setFault: (route, fault) => {
      faults.push({ route, fault });
      if (fault !== 'drop') return;
      for (const response of underWay)
        if (matches(route, pathOf(response.req))) response.destroy();
    },
    clearFaults: () => {
      faults = [];
    },
  };
};
