import { createHash } from 'node:crypto';

import { MINUTE, PROVIDERS } from '@livewind/core';
import fc from 'fast-check';
import { decodeJwt, decodeProtectedHeader, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { listenOnLoopback } from '../../../standin/src/loopback';
import {
  createTokenIssuer,
  STANDIN_CLIENT_IDS,
} from '../../../standin/src/signIn/tokenIssuer';
import { identityCheckFor } from '../../src/accounts/identityTokens';
import { providerSetupsOf } from '../../src/accounts/providers';
import { readSettings } from '../../src/settings';
import { providers } from '../support/testProviders';
import { freezeClock } from '../support/testServer';

const setups = providerSetupsOf(readSettings(providers.env));
const REFUSED = { statusCode: 401, code: 'bad_identity_token' };
const SPELLINGS = {
  apple: ['https://appleid.apple.com', 'https://account.apple.com'],
  google: ['https://accounts.google.com', 'accounts.google.com'],
};
const sha256 = (text) => createHash('sha256').update(text).digest('hex');
const stranger = await createTokenIssuer('google');

describe.each(PROVIDERS)("%s's tokens", (provider) => {
  const other = provider === 'apple' ? 'google' : 'apple';
  const [web, phone] = STANDIN_CLIENT_IDS[provider];
  const identify = identityCheckFor(setups[provider], () => {});
  const check = async (token, nonce?) =>
    identify({ provider, identityToken: await token, nonce });
  const signed = (claims?) => providers.identityToken(provider, claims);
  const goodClaims = async () => decodeJwt(await signed());

  it('pass with each spelling of the issuer and each client id', async () => {
    for (const iss of SPELLINGS[provider]) {
      for (const aud of [web, phone, ['another', phone]]) {
        expect(await check(signed({ iss, aud, subject: '001.a' }))).toEqual({
          provider,
          subject: '001.a',
          email: '001.a@example.org',
          clientId: aud === web ? web : phone,
        });
      }
    }
  });

  it('pass without a usable email', async () => {
    for (const email of [undefined, null, '', 7, 'nul\0@example.org'])
      expect((await check(signed({ email }))).email).toBeNull();
  });

  it.each(
    Object.entries({
      expired: () => signed({ exp: Math.floor(Date.now() / 1000) - 1 }),
      'without an expiry': () => signed({ exp: undefined }),
      'not yet valid': () => signed({ nbf: Date.now() / 1000 + 600 }),
      'for another app': () => signed({ aud: 'another.example.org' }),
      "for the other provider's client": () =>
        signed({ aud: STANDIN_CLIENT_IDS[other][0] }),
      'without an audience': () => signed({ aud: undefined }),
      'from another issuer': () => signed({ iss: SPELLINGS[other][0] }),
      'without a subject': () => signed({ sub: undefined }),
      'with an empty subject': () => signed({ sub: '' }),
      'with a NUL in the subject': () => signed({ sub: 'a\0' }),
      'signed with an unknown key': async () =>
        stranger.sign(await goodClaims()),
      "signed with the other provider's key": async () =>
        providers.identityToken(other, await goodClaims()),
      'from the other provider': () => providers.identityToken(other),
      'changed after signing': async () => {
        const [header, , signature] = (await signed()).split('.');
        const [, payload] = (await signed({ subject: 'other' })).split('.');
        return [header, payload, signature].join('.');
      },
      unsigned: async () => new UnsecuredJWT(await goodClaims()).encode(),
      'signed by HS256 with the public key': async () =>
        new SignJWT(await goodClaims())
          .setProtectedHeader({
            ...decodeProtectedHeader(await signed()),
            alg: 'HS256',
          })
          .sign(
            Buffer.from(await (await fetch(setups[provider].keysUrl)).text())
          ),
    })
  )('are refused when %s', async (_, token) => {
    await expect(check(token())).rejects.toMatchObject(REFUSED);
  });

  it('need their nonce, plain or hashed, when they hold one', async () => {
    for (const nonce of ['once', sha256('once'), undefined])
      expect(await check(signed({ nonce }), 'once')).toMatchObject({
        provider,
      });
    for (const nonce of ['once', sha256('once')]) {
      for (const sent of ['twice', '', null, undefined])
        await expect(check(signed({ nonce }), sent)).rejects.toMatchObject(
          REFUSED
        );
    }
  });

  it('are refused with any part replaced', async () => {
    const parts = (await signed()).split('.');
    const header = decodeProtectedHeader(parts.join('.'));
    const oddHeader = fc
      .dictionary(
        fc.constantFrom('kid', 'crit', 'b64', 'typ'),
        fc.jsonValue(),
        { minKeys: 1 }
      )
      .map((fields) =>
        Buffer.from(JSON.stringify({ ...header, ...fields })).toString(
          'base64url'
        )
      );
    await fc.assert(
      fc.asyncProperty(
        fc.nat(2),
        fc.oneof(fc.string({ unit: 'binary' }), oddHeader),
        async (n, part) => {
          await expect(
            check(parts.with(n, part).join('.'))
          ).rejects.toMatchObject(REFUSED);
        }
      )
    );
  });
});

describe("a provider's keys", () => {
  const serveKeys = async () => {
    const served = {
      status: 200,
      body: JSON.stringify(stranger.publicKeys),
      isHanging: false,
      requests: 0,
    };
    const { origin, close } = await listenOnLoopback((_, response) => {
      served.requests += 1;
      if (served.isHanging) return;
      if (served.status) response.writeHead(served.status).end(served.body);
      else response.destroy();
    });
    onTestFinished(close);
    const lines = [];
    const identify = identityCheckFor(
      { ...setups.google, keysUrl: origin },
      (line) => lines.push(line)
    );
    const check = async (token) =>
      identify({ provider: 'google', identityToken: await token });
    return { served, lines, check };
  };

  it.each([
    ['unreachable', { status: 0 }],
    ['failing', { status: 500 }],
    ['an HTML page', { body: '<html>' }],
    ['truncated', { body: '{"keys":[{"kty":"RSA"' }],
    ['oversized', { body: ' '.repeat(33 * 1024 * 1024) }],
    ['hanging', { isHanging: true }],
    ['other JSON', { body: '{"keys":7}' }],
  ])(
    'give 503 while they are %s, and work again afterwards',
    async (_, fault) => {
      const { served, lines, check } = await serveKeys();
      const good = { ...served };
      Object.assign(served, fault);
      await expect(check(stranger.sign())).rejects.toMatchObject({
        statusCode: 503,
      });
      expect(lines).toEqual([expect.stringContaining("Google's sign-in keys")]);
      Object.assign(served, good);
      expect(await check(stranger.sign())).toMatchObject({
        provider: 'google',
      });
    }
  );

  it('give 503 when the right one is damaged', async () => {
    const { served, check } = await serveKeys();
    served.body = JSON.stringify({
      keys: [{ ...stranger.publicKeys.keys[0], n: 'AQAB' }],
    });
    await expect(check(stranger.sign())).rejects.toMatchObject({
      statusCode: 503,
    });
  });

  it('are fetched once for many tokens, and again when they rotate', async () => {
    freezeClock(Date.now());
    const { served, check } = await serveKeys();
    const newToken = await providers.identityToken('google');
    await Promise.all([check(stranger.sign()), check(stranger.sign())]);
    await expect(check(newToken)).rejects.toMatchObject(REFUSED);
    expect(served.requests).toBe(1);

    served.body = await (await fetch(setups.google.keysUrl)).text();
    vi.setSystemTime(Date.now() + MINUTE);
    expect(await check(newToken)).toMatchObject({ provider: 'google' });
  });
});
