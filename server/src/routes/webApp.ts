import { join, sep } from 'node:path';

import serveFiles from '@fastify/static';

import { providersOn } from '../accounts/providers';
import { pageHeadersFor } from '../http/securityHeaders';
import type { Routes } from '../parts';

/** The web app's own links, which must survive a reload. */
const PAGES = {
  '/': 'index.html',
  '/spot/:id': 'index.html',
  '/playback': 'index.html',
  '/profile': 'index.html',
  '/gear': 'index.html',
  '/gear/*': 'index.html',
  '/sign-in': 'index.html',
  '/watch': 'watch.html',
};

export const webAppRoutes: Routes = async (api, { webDir, settings, demo }) => {
  const pageHeaders = pageHeadersFor(demo ? [] : providersOn(settings));
  const hashedFiles = join(webDir, 'assets', sep);
  await api.register(serveFiles, {
    root: webDir,
    index: false,
    dotfiles: 'ignore',
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, file) => {
      reply.headers({
        ...pageHeaders,
        'cache-control': file.startsWith(hashedFiles)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      });
    },
  });
  for (const [link, page] of Object.entries(PAGES))
    api.get(link, { schema: { hide: true } }, (_, reply) =>
      reply.sendFile(page)
    );
};
