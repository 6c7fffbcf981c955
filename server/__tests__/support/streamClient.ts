import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';

import type { Reading } from '@livewind/core';
import { onTestFinished } from 'vitest';

/** Follows an event stream until the test ends. Resolves at its first bytes. */
export const followStream = async (url: string) => {
  const request = get(url, { headers: { 'accept-encoding': 'gzip, br' } });
  const hangUp = () => void request.destroy();
  onTestFinished(hangUp);
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  let text = '';
  response.setEncoding('utf8').on('data', (chunk) => (text += chunk));
  response.on('error', () => {});
  await once(response, 'data');
  return {
    response,
    hangUp,
    text: () => text,
    readings: (): Reading[] =>
      [...text.matchAll(/^event: readings\ndata: (.*)\n\n/gm)].flatMap(
        ([, data]) => JSON.parse(data)
      ),
  };
};
