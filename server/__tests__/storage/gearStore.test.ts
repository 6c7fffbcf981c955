import { randomUUID } from 'node:crypto';

import { toIso, TOMBSTONES_KEPT } from '@livewind/core';
import { expect, it } from 'vitest';

import { loadGear, saveGearChange } from '../../src/storage/gearStore';
import { deleteUser, saveUser } from '../../src/storage/userStore';
import { newKite } from '../support/riders';
import { newDatabase } from '../support/testDatabase';

const newUserId = async (db) =>
  (
    await saveUser(
      db,
      { provider: 'google', subject: randomUUID(), email: null },
      0
    )
  ).id;

it("keeps each user's newest 500 tombstones, and items of any age", async () => {
  const db = await (await newDatabase()).open();
  const [rider, another] = [await newUserId(db), await newUserId(db)];
  const oldKite = { ...newKite({ updatedAt: toIso(0) }), deleted: false };
  await saveGearChange(db, rider, oldKite);
  const full = Array.from({ length: TOMBSTONES_KEPT }, (_, n) => ({
    id: randomUUID(),
    updated_at: n + 10,
  }));
  for (const userId of [rider, another])
    await db
      .insertInto('gear')
      .values(full.map((row) => ({ ...row, user_id: userId })))
      .execute();

  const [newest, oldest] = [randomUUID(), randomUUID()];
  await saveGearChange(db, rider, {
    id: newest,
    updatedAt: toIso(1000),
    deleted: true,
  });
  await saveGearChange(db, rider, {
    id: oldest,
    updatedAt: toIso(1),
    deleted: true,
  });
  expect((await loadGear(db, rider)).map(({ id }) => id)).toEqual([
    oldKite.id,
    ...full.slice(1).map(({ id }) => id),
    newest,
  ]);
  expect(await loadGear(db, another)).toHaveLength(TOMBSTONES_KEPT);
});

it('saves nothing for a user who was deleted in the meantime', async () => {
  const db = await (await newDatabase()).open();
  const rider = await newUserId(db);
  await deleteUser(db, rider);
  expect(
    await saveGearChange(db, rider, { ...newKite(), deleted: false })
  ).toBeUndefined();
  expect(await loadGear(db, rider)).toEqual([]);
});
