import { expect, it } from 'vitest';

import { newKite } from '../../support/riders';
import { newDatabase } from '../../support/testDatabase';
import { startAccountServer } from '../../support/testProviders';
import { LEUCATE, reporting } from '../../support/wind';

const ANOTHER = { claims: { subject: 'another' } };

const startPinned = async () => {
  const database = await newDatabase();
  const server = await startAccountServer(database.env);
  await server.take(reporting(LEUCATE));
  const rider = await server.signIn();
  const pin = (stationId) => rider.call('PUT', '/me/home', { stationId });
  expect((await pin(LEUCATE.id)).body).toEqual({
    ...rider.user,
    homeStationId: LEUCATE.id,
  });
  return { database, server, rider, pin };
};

it("pins and clears the home spot on all of one user's devices", async () => {
  const { server, pin } = await startPinned();
  const web = await server.signIn();
  expect(web.user.homeStationId).toBe(LEUCATE.id);
  expect((await server.signIn(ANOTHER)).user.homeStationId).toBeNull();
  await pin(null);
  expect((await web.call('GET', '/me')).body.homeStationId).toBeNull();
});

it('keeps the pin when the new station is unknown or missing', async () => {
  const { rider, pin } = await startPinned();
  for (const stationId of ['dmi-0', '', '\0', '\uD83C'])
    expect((await pin(stationId)).status).toBe(404);
  expect((await pin(undefined)).status).toBe(400);
  expect((await rider.call('GET', '/me')).body.homeStationId).toBe(LEUCATE.id);
});

it('keeps the pin of a station that is no longer stored', async () => {
  const { database, server } = await startPinned();
  await server.close();
  await (await database.open()).deleteFrom('stations').execute();
  const restarted = await startAccountServer(database.env);
  expect(await restarted.stationIds()).toEqual([]);
  expect((await restarted.signIn()).user.homeStationId).toBe(LEUCATE.id);
});

it('deletes all of one user, also with gear being added, who then starts afresh', async () => {
  const { database, server, rider } = await startPinned();
  const [web, another] = [await server.signIn(), await server.signIn(ANOTHER)];
  for (const { put } of [rider, another]) await put(newKite());

  const add = () => Array.from({ length: 6 }, () => web.put(newKite()));
  const [earlier, deleting, later] = [
    add(),
    rider.call('DELETE', '/me'),
    add(),
  ];
  expect((await deleting).status).toBe(204);
  for (const { status } of await Promise.all([...earlier, ...later]))
    expect([200, 401]).toContain(status);

  const db = await database.open();
  expect(await db.selectFrom('users').select('id').execute()).toEqual([
    { id: another.user.id },
  ]);
  for (const table of ['sessions', 'gear'] as const)
    expect(await db.selectFrom(table).select('user_id').execute()).toEqual([
      { user_id: another.user.id },
    ]);
  expect((await web.call('GET', '/me')).status).toBe(401);

  const returned = await server.signIn();
  expect(returned.user.id).not.toBe(rider.user.id);
  expect(returned.user.homeStationId).toBeNull();
  expect(await returned.gear()).toEqual([]);
});
