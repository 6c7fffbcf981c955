import { appleApiOf } from '../accounts/appleApi';
import { AppleGrants } from '../accounts/appleGrants';
import type { Api, Routes } from '../parts';
import { gearRoutes } from './account/gear';
import { profileRoutes } from './account/profile';
import { sessionRoutes } from './account/session';
import { requireSession } from './account/signedIn';

export const accountRoutes: Routes = async (api, parts) => {
  const apple = appleApiOf(parts.settings);
  const appleGrants = apple && new AppleGrants(apple, parts.db, parts.log);
  api.addHook('onClose', async () => appleGrants?.finish());

  await api.register(async (account: Api) => {
    account.addHook('onRequest', async ({ method, headers }, reply) => {
      reply.header('cache-control', 'no-store');
      // Many clients name a content type on every request, and Fastify would miss the body.
      if (method === 'DELETE' && !Number(headers['content-length']))
        delete headers['content-type'];
    });
    sessionRoutes(account, parts, appleGrants);

    await account.register(async (signedIn: Api) => {
      requireSession(signedIn, parts.db);
      profileRoutes(signedIn, parts, appleGrants);
      gearRoutes(signedIn, parts);
    });
  });
};
