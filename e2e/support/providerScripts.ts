import type { Provider } from '@livewind/core';
import type { BrowserContext, Page } from '@playwright/test';

import type { StandinProviders } from '../../standin/src/signIn/standinProviders';

/** Our own imitations of the providers' scripts, from their documented interfaces. */
const SCRIPTS: Record<string, string> = {
  'https://appleid.cdn-apple.com/appleauth/static/jsapi/appleid/1/en_US/appleid.auth.js': `
    window.AppleID = { auth: {
      init(settings) { this.settings = settings; },
      async signIn() {
        if (window.appleFailure) throw { error: window.appleFailure };
        const { clientId, nonce } = this.settings;
        return { authorization: { code: 'code', id_token: await standinToken('apple', clientId, nonce) } };
      },
    } };`,
  'https://accounts.google.com/gsi/client': `
    window.google = { accounts: { id: {
      initialize(settings) { this.settings = settings; },
      renderButton(parent) {
        const button = document.createElement('button');
        button.textContent = 'Sign in with Google';
        button.onclick = async () => {
          const { client_id, nonce, callback } = this.settings;
          callback({ credential: await standinToken('google', client_id, nonce) });
        };
        parent.replaceChildren(button);
      },
    } } };`,
};

export const isProviderScript = (url: string) => url in SCRIPTS;

/** Lets the imitations have their tokens signed. */
export const connectProviders = (
  context: BrowserContext,
  providers: StandinProviders
) =>
  context.exposeFunction(
    'standinToken',
    (provider: Provider, aud: string, nonce: string) =>
      providers.identityToken(provider, { aud, nonce })
  );

/** Answers for the scripts inside the browser, so that no request leaves it. */
export const serveProviderScripts = (page: Page) =>
  page.route(
    ({ href }) => isProviderScript(href),
    (route) =>
      route.fulfill({
        contentType: 'text/javascript',
        body: SCRIPTS[route.request().url()],
      })
  );
