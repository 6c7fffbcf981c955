import { randomUUID } from 'node:crypto';

import { DAY, listedGear, SECOND, toIso } from '@livewind/core';
import { expect, it } from 'vitest';

import { newKite } from '../../support/riders';
import { newDatabase, onPostgres } from '../../support/testDatabase';
import { startAccountServer } from '../../support/testProviders';
import { freezeClock } from '../../support/testServer';

const NOON = Date.parse('2020-07-04T12:00:00Z');
const at = (seconds) => toIso(NOON + seconds * SECOND);
const OVER_LIMIT = {
  status: 409,
  body: { error: 'gear_limit', message: 'Limit of 15 sizes' },
};

const newRider = async () => (await startAccountServer()).signIn();

it('lets the latest change win, and the delete on a tie', async () => {
  const { put, remove, gear, user } = await newRider();
  const kite = newKite({ updatedAt: at(2) });
  const { id } = kite;
  const listed = { items: [{ ...kite, userId: user.id, deleted: false }] };
  expect((await put(kite)).body).toEqual(listed);
  expect((await put({ ...kite, size: 12, updatedAt: at(1) })).body).toEqual(
    listed
  );
  expect((await remove({ id, updatedAt: at(1) })).body).toEqual(listed);

  const buried = {
    items: [{ id, userId: user.id, updatedAt: at(2), deleted: true }],
  };
  expect((await remove({ id, updatedAt: at(2) })).body).toEqual(buried);
  expect((await put(kite)).body).toEqual(buried);
  await put({ ...kite, size: 7.5, updatedAt: at(2.001) });
  expect(await gear()).toMatchObject([{ size: 7.5, deleted: false }]);
});

it('compresses a long list, also after a write', async () => {
  const { put, remove, call } = await newRider();
  for (let count = 0; count < 15; count += 1)
    await remove({ id: randomUUID() });
  const written = await put(newKite());
  const polled = await call('GET', '/me/gear');
  for (const { headers } of [written, polled]) {
    expect(headers.get('content-encoding')).toBe('gzip');
    expect(headers.get('cache-control')).toBe('no-store');
  }
  expect(polled.body).toEqual(written.body);
});

it('leaves a tombstone for an unknown id, which beats an earlier add', async () => {
  const { put, remove } = await newRider();
  const kite = newKite({ updatedAt: at(1) });
  await remove({ id: kite.id, updatedAt: at(2) });
  expect((await put(kite)).body.items).toMatchObject([{ deleted: true }]);
});

it('takes a time in the future, or none on a delete, as now', async () => {
  freezeClock(NOON);
  const { put, remove } = await newRider();
  const kite = newKite({ updatedAt: toIso(NOON + DAY) });
  expect((await put(kite)).body.items).toMatchObject([{ updatedAt: at(0) }]);
  expect((await remove({ id: kite.id })).body.items).toMatchObject([
    { updatedAt: at(0), deleted: true },
  ]);
});

it('reads ids, times and sizes as clients write them', async () => {
  const { put, call } = await newRider();
  const id = randomUUID();
  const written = {
    id: id.toUpperCase(),
    size: ' 9,5',
    updatedAt: '2020-07-04T14:00:00.000000+02:00',
  };
  expect((await put(newKite(written))).body.items).toMatchObject([
    { id, size: 9.5, updatedAt: at(0) },
  ]);
  const { body } = await call(
    'DELETE',
    `/me/gear?id=${written.id}&updatedAt=2020-07-04T14:00:01+02:00`
  );
  expect(body.items).toMatchObject([{ id, updatedAt: at(1), deleted: true }]);
});

it('gives a label back as the same text', async () => {
  const { put } = await newRider();
  const stored = async (label) => {
    const kite = newKite({ label });
    return (await put(kite)).body.items.find(({ id }) => id === kite.id).label;
  };
  for (const label of [
    '<img src=x onerror=alert(1)>',
    "'); drop table gear; --",
    '🪁'.repeat(30),
    '007',
    '',
  ])
    expect(await stored(label)).toBe(label);
  expect(await stored('Old\0kite')).toBe('Old kite');
  expect(await stored('Cut \uD83E')).toBe('Cut \uFFFD');
});

it('names the field and its rule in a refusal, and saves nothing', async () => {
  const { put, remove, gear } = await newRider();
  for (const [field, value, rule] of [
    ['size', 0, 'greater than 0'],
    ['size', 300.1, 'at most 300'],
    ['size', 'big', 'greater than 0'],
    ['label', 'x'.repeat(31), 'at most 30 characters'],
    ['kind', 'boat', 'kite'],
    ['unit', 'ft', 'm2'],
    ['id', '7', 'UUID'],
    ['deleted', true, 'use DELETE'],
    ['updatedAt', undefined, 'a time'],
    ['updatedAt', '2020-02-30T12:00:00Z', 'a time'],
    ['updatedAt', '2020-07-04T12:00:00', 'a time'],
    ['updatedAt', '0000-01-01T00:00:00+02:00', 'since 1970'],
  ] as const) {
    expect(await put(newKite({ [field]: value }))).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(`^Check ${field}: .*${rule}`) },
    });
  }
  expect((await remove({})).body.message).toMatch(/^Check id/);
  expect((await put(newKite({ label: 'x'.repeat(17_000) }))).status).toBe(413);
  expect(await gear()).toEqual([]);
});

it('refuses a 16th size and a revival, but allows edits and deletes at 15', async () => {
  const { put, remove, gear } = await newRider();
  const kites = Array.from({ length: 16 }, () => newKite({ updatedAt: at(0) }));
  const [first, ...others] = kites;
  for (const kite of others) await put(kite);
  expect(await put(first)).toMatchObject(OVER_LIMIT);
  expect((await put({ ...others[0], size: 12, updatedAt: at(1) })).status).toBe(
    200
  );
  await remove({ id: others[0].id, updatedAt: at(2) });
  expect((await put(first)).status).toBe(200);
  expect(await put({ ...others[0], updatedAt: at(3) })).toMatchObject(
    OVER_LIMIT
  );
  expect(listedGear(await gear())).toHaveLength(15);
});

const expectLimitHolds = async (devices) => {
  const answers = await Promise.all(
    Array.from({ length: 30 }, (_, n) =>
      devices[n % devices.length].put(newKite())
    )
  );
  expect(answers.filter(({ status }) => status !== 200)).toMatchObject(
    Array(15).fill(OVER_LIMIT)
  );
  for (const { gear } of devices) expect(await gear()).toHaveLength(15);
};

it('leaves exactly 15 of 30 adds at once', async () => {
  await expectLimitHolds([await newRider()]);
});

it.runIf(onPostgres)(
  'leaves exactly 15 of 30 adds across two servers',
  async () => {
    const { env } = await newDatabase();
    const servers = [
      await startAccountServer(env),
      await startAccountServer(env),
    ];
    await expectLimitHolds(
      await Promise.all(servers.map(({ signIn }) => signIn()))
    );
  }
);

it("never shows or changes another user's item, even given its id", async () => {
  const { signIn } = await startAccountServer();
  const [owner, another] = [
    await signIn(),
    await signIn({ provider: 'apple' }),
  ];
  const kite = newKite({ updatedAt: at(1) });
  const { items } = (await owner.put(kite)).body;
  expect(await another.gear()).toEqual([]);

  const own = {
    ...kite,
    label: 'Mine',
    userId: owner.user.id,
    updatedAt: at(0),
  };
  expect((await another.put(own)).body.items).toMatchObject([
    { label: 'Mine', userId: another.user.id },
  ]);
  await another.put({ ...own, updatedAt: at(2) });
  await another.remove({ id: kite.id });
  expect(await owner.gear()).toEqual(items);
});
