import type { IncomingHttpHeaders } from 'node:http';

import type { StandinStation } from './stations';

export interface StandinRequest {
  url: URL;
  headers: IncomingHttpHeaders;
  stations: readonly StandinStation[];
  now: number;
}

export interface StandinAnswer {
  status: number;
  headers: Record<string, string>;
  body: Buffer;
}

export interface StandinRoute {
  /** The name under which a fault is set for this route: a feed's id, or any other. */
  service: string;
  path: RegExp;
  /** `captured` holds the path's groups. */
  answer: (
    request: StandinRequest,
    captured: string[]
  ) => StandinAnswer | Promise<StandinAnswer>;
}

export const answerWith = (
  contentType: string,
  body: string | Buffer,
  status = 200
): StandinAnswer => ({
  status,
  headers: { 'content-type': contentType },
  body: typeof body === 'string' ? Buffer.from(body) : body,
});

export const jsonAnswer = (body: unknown, status = 200): StandinAnswer =>
  answerWith('application/json', JSON.stringify(body), status);

export const htmlAnswer = (title: string, status: number): StandinAnswer =>
  answerWith(
    'text/html',
    `<!DOCTYPE html><html><body><h1>${title}</h1></body></html>`,
    status
  );

export const routeFor = (
  routes: readonly StandinRoute[],
  url: URL
): StandinRoute | undefined =>
  routes.find(({ path }) => path.test(url.pathname));

export const answerRequest = async (
  route: StandinRoute | undefined,
  request: StandinRequest
): Promise<StandinAnswer> =>
  route?.answer(request, request.url.pathname.match(route.path)!.slice(1)) ??
  htmlAnswer('Not Found', 404);
