import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { FeedBoard } from './live/feedBoard';
import type { LiveIndex } from './live/liveIndex';
import type { Log } from './log';
import type { Settings } from './settings';
import type { Backlog } from './storage/backlog';
import type { Db } from './storage/tables';

/** What the routes of one running server work with. */
export interface ServerParts {
  settings: Settings;
  demo: boolean;
  webDir: string;
  db: Db;
  index: LiveIndex;
  board: FeedBoard;
  backlog: Backlog;
  log: Log;
  /** Aborted when the server stops. */
  signal: AbortSignal;
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type Routes = (api: Api, parts: ServerParts) => void | Promise<void>;
