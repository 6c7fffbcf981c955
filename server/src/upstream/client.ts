import { STATUS_CODES } from 'node:http';

import { SECOND } from '@livewind/core';
import axios, { isAxiosError } from 'axios';

import { retryAfterOf, UpstreamError } from './failure';

const MEGABYTE = 1024 * 1024;
const LOOPBACK = /^(127(\.\d+){3}|localhost|\[::1\])$/;

export interface UpstreamRequest {
  path: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  /** Headers that hold a key. A request with them follows no redirect. */
  credentials?: Record<string, string>;
}

/** GETs from one origin. Every failure is an UpstreamError. */
export interface Upstream {
  bytes: (request: UpstreamRequest) => Promise<Buffer>;
  text: (
    request: UpstreamRequest,
    encoding?: BufferEncoding
  ) => Promise<string>;
}

export interface UpstreamOptions {
  /** Ends the requests under way. */
  signal?: AbortSignal;
  /** For the whole answer, so that one which trickles in fails too. */
  timeoutMs?: number;
  /** Counted after decompression. */
  maxBytes?: number;
  maxRedirects?: number;
}

const describeFailure = (error: unknown, maxBytes: number): UpstreamError => {
  if (!isAxiosError(error))
    return new UpstreamError('the request could not be sent');
  if (error.message.startsWith('maxContentLength'))
    return new UpstreamError(
      `the answer is larger than ${maxBytes / MEGABYTE} MB`
    );
  if (!error.response)
    return new UpstreamError(`no connection (${error.code ?? 'unknown'})`);
  const { status, headers } = error.response;
  if (status < 300) return new UpstreamError('the answer was cut short');
  return new UpstreamError(
    `HTTP ${status} ${STATUS_CODES[status] ?? ''}`.trim(),
    status,
    retryAfterOf(headers['retry-after'], Date.now())
  );
};

export const connectUpstream = (
  origin: string,
  {
    signal,
    timeoutMs = 30 * SECOND,
    maxBytes = 32 * MEGABYTE,
    maxRedirects = 3,
  }: UpstreamOptions = {}
): Upstream => {
  const http = axios.create({
    baseURL: origin,
    allowAbsoluteUrls: false,
    responseType: 'arraybuffer',
    maxContentLength: maxBytes,
    headers: { Accept: '*/*', 'User-Agent': 'live-wind-map' },
    // An operator's HTTP_PROXY cannot reach the demo's feeds on this machine.
    proxy: LOOPBACK.test(new URL(origin).hostname) ? false : undefined,
  });

  const bytes: Upstream['bytes'] = async (request) => {
    // Not AbortSignal.any: on Node 20 a long-lived signal keeps a trace of every request.
    const ending = new AbortController();
    const end = (): void => ending.abort();
    const deadline = setTimeout(end, timeoutMs);
    signal?.addEventListener('abort', end);
    try {
      signal?.throwIfAborted();
      const { data } = await http.get<Buffer>(request.path, {
        params: request.query,
        headers: { ...request.headers, ...request.credentials },
        maxRedirects: request.credentials ? 0 : maxRedirects,
        signal: ending.signal,
      });
      return data;
    } catch (error) {
      if (signal?.aborted) throw new UpstreamError('the request was ended');
      if (ending.signal.aborted)
        throw new UpstreamError(`no full answer in ${timeoutMs / SECOND} s`);
      throw describeFailure(error, maxBytes);
    } finally {
      clearTimeout(deadline);
      signal?.removeEventListener('abort', end);
    }
  };

  return {
    bytes,
    text: async (request, encoding = 'utf8') =>
      (await bytes(request)).toString(encoding),
  };
};
