import type { Provider } from '@livewind/core';

type Policy = Record<string, string[]>;

/** What the web app's pages may load. Nothing upgrades to HTTPS, so that it also runs on a LAN. */
const PAGE_POLICY: Policy = {
  'default-src': ["'self'"],
  // The chart's renderer is WebAssembly.
  'script-src': ["'self'", "'wasm-unsafe-eval'"],
  // React Native for the web writes its styles inline.
  'style-src': ["'self'", "'unsafe-inline'"],
  'img-src': ["'self'", 'data:', 'blob:'],
  'font-src': ["'self'", 'data:'],
  'worker-src': ["'self'", 'blob:'],
  'connect-src': ["'self'"],
  'frame-src': ["'self'"],
  'object-src': ["'none'"],
  'base-uri': ["'none'"],
  'form-action': ["'self'"],
  'frame-ancestors': ["'none'"],
};

const SIGN_IN_POLICIES: Record<Provider, Policy> = {
  // Apple's script opens a popup, which is not under this page's policy.
  apple: {
    'script-src': ['https://appleid.cdn-apple.com/appleauth/static/jsapi/'],
  },
  // As in Google's set-up guide for Sign in with Google.
  google: {
    'script-src': ['https://accounts.google.com/gsi/client'],
    'style-src': ['https://accounts.google.com/gsi/style'],
    'frame-src': ['https://accounts.google.com/gsi/'],
    'connect-src': ['https://accounts.google.com/gsi/'],
  },
};

/** On every answer. */
export const BASE_HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

/** On the web app's files, over the base, given the providers whose scripts it loads. */
export const pageHeadersFor = (
  providers: Provider[]
): Record<string, string> => ({
  'content-security-policy': Object.entries(PAGE_POLICY)
    .map(([directive, sources]) =>
      [
        directive,
        ...sources,
        ...providers.flatMap(
          (provider) => SIGN_IN_POLICIES[provider][directive] ?? []
        ),
      ].join(' ')
    )
    .join('; '),
  // A sign-in popup must be able to answer the page that opened it.
  'cross-origin-opener-policy': 'same-origin-allow-popups',
  'referrer-policy': 'strict-origin-when-cross-origin',
  'permissions-policy': 'geolocation=(self), camera=(), microphone=()',
  'x-frame-options': 'DENY',
});
