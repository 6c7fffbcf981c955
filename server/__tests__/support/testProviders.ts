import { afterAll } from 'vitest';

import { startStandinProviders } from '../../../standin/src/signIn/standinProviders';
import type { RunOptions } from '../../src/run';
import { askForSession, callerOf, signIn, type SignInOptions } from './riders';
import { startServer } from './testServer';

/** Shared by a file's tests, since making RSA keys is slow. */
export const providers = await startStandinProviders();
afterAll(providers.close);

/** The real server until the test ends, trusting the stand-in's providers. */
export const startAccountServer = async (
  env: NodeJS.ProcessEnv = {},
  options?: RunOptions
) => {
  const server = await startServer({ ...providers.env, ...env }, options);
  return {
    ...server,
    call: callerOf(server.url),
    askForSession: (given?: SignInOptions) =>
      askForSession(server.url, providers, given),
    signIn: (given?: SignInOptions) => signIn(server.url, providers, given),
  };
};
