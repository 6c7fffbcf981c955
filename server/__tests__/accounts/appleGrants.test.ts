import { expect, it, onTestFinished } from 'vitest';

import { startFaultProxy } from '../../../standin/src/faultProxy';
import { AppleGrantDesk } from '../../../standin/src/signIn/appleGrantDesk';
import { STANDIN_CLIENT_IDS } from '../../../standin/src/signIn/tokenIssuer';
import { AppleGrants } from '../../src/accounts/appleGrants';
import { appleApiOf } from '../../src/accounts/appleApi';
import { readSettings } from '../../src/settings';
import { newDatabase } from '../support/testDatabase';
import { providers, startAccountServer } from '../support/testProviders';
import { eventually } from '../support/testServer';

const [WEB, PHONE] = STANDIN_CLIENT_IDS.apple;
const desk = providers.appleDesk;

const signInWithCode = async (server, aud = PHONE, redirectUri?) => {
  const code = desk.issueCode(aud, redirectUri);
  const rider = await server.signIn({
    provider: 'apple',
    claims: { aud },
    sent: { authorizationCode: code, redirectUri },
  });
  return { ...rider, code };
};

const startWithFaults = async () => {
  const apple = await startFaultProxy(providers.env.APPLE_URL);
  const database = await newDatabase();
  const server = await startAccountServer({
    ...database.env,
    APPLE_URL: apple.origin,
  });
  onTestFinished(apple.close);
  const db = await database.open();
  const grants = () => db.selectFrom('apple_grants').selectAll().execute();
  const untilGrants = (count) =>
    eventually(async () => expect(await grants()).toHaveLength(count));
  return { apple, server, grants, untilGrants };
};

const complaints = ({ lines }) =>
  lines.filter((line) => line.startsWith('Could not'));

it("revokes the phone's and the web's sign-in when the account is deleted", async () => {
  const { server, grants, untilGrants } = await startWithFaults();
  const phone = await signInWithCode(server);
  const web = await signInWithCode(server, WEB, 'https://example.org/sign-in');
  await untilGrants(2);
  expect(desk.stateOf(phone.code)).toBe('exchanged');

  await phone.call('DELETE', '/me');
  expect(await grants()).toEqual([]);
  await server.close();
  expect([phone.code, web.code].map((code) => desk.stateOf(code))).toEqual([
    'revoked',
    'revoked',
  ]);
  expect(complaints(server)).toEqual([]);
});

it('revokes a grant that arrives after the deletion', async () => {
  const db = await (await newDatabase()).open();
  const grants = new AppleGrants(
    appleApiOf(readSettings(providers.env)),
    db,
    () => {}
  );
  const code = desk.issueCode(PHONE);
  grants.obtain('deleted-user', { clientId: PHONE, code });
  await grants.finish();
  expect(desk.stateOf(code)).toBe('revoked');
});

it.each([{ status: 500 }, 'hang'] as const)(
  'holds up neither deletion nor sign-in when Apple gives %j',
  async (fault) => {
    const { apple, server, grants, untilGrants } = await startWithFaults();
    const rider = await signInWithCode(server);
    await untilGrants(1);
    const [{ refresh_token: refreshToken }] = await grants();

    apple.setFault('/auth', fault);
    expect((await rider.call('DELETE', '/me')).status).toBe(204);
    const returned = await signInWithCode(server);
    expect((await returned.call('GET', '/me')).status).toBe(200);
    if (fault === 'hang') {
      expect(complaints(server)).toEqual([]);
      await apple.close();
    }

    await server.close();
    expect(complaints(server)).toHaveLength(2);
    for (const secret of [
      refreshToken,
      returned.code,
      rider.token,
      'eyJ',
      'PRIVATE',
    ])
      expect(server.lines.join()).not.toContain(secret);
  }
);

it('tells the operator when Apple refuses the key', async () => {
  const server = await startAccountServer(new AppleGrantDesk().env);
  await signInWithCode(server);
  await server.close();
  expect(complaints(server)).toEqual([
    expect.stringMatching(/HTTP 400 invalid_client$/),
  ]);
});

it("asks nothing of Apple without the operator's key", async () => {
  const server = await startAccountServer({
    APPLE_TEAM_ID: '',
    APPLE_KEY_ID: '',
    APPLE_PRIVATE_KEY: '',
  });
  const rider = await signInWithCode(server);
  expect((await rider.call('DELETE', '/me')).status).toBe(204);
  await server.close();
  expect(desk.stateOf(rider.code)).toBe('unused');
});
