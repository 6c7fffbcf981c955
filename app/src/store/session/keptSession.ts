import { z } from 'zod';

import { keepSecret, readSecret } from '@device/secrets';

export const SESSION_SECRET = 'session';

/** The user is named, so that one account's saved edits can never be sent with another's token. */
const keptSchema = z.object({ token: z.string(), userId: z.string() });
type KeptSession = z.infer<typeof keptSchema>;

/** A keychain that cannot be read holds no session. */
export const readKeptSession = (): Promise<KeptSession | null> =>
  readSecret(SESSION_SECRET)
    .then((text) => keptSchema.parse(JSON.parse(text ?? '')))
    .catch(() => null);

export const keepSession = (session: KeptSession): Promise<void> =>
  keepSecret(SESSION_SECRET, JSON.stringify(session));

/** Leaves a newer session alone, which another browser tab may have begun. */
export const dropKeptSession = async (token: string): Promise<void> => {
  if ((await readKeptSession())?.token === token)
    await keepSecret(SESSION_SECRET, null);
};
