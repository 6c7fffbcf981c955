import { DAY, HOUR } from '@livewind/core';
import { beforeEach, expect, it } from 'vitest';

import {
  LONGEST_DISUSE,
  openSession,
  resumeSession,
  SESSIONS_PER_USER,
} from '../../src/storage/sessionStore';
import { newDatabase } from '../support/testDatabase';

const NOW = Date.parse('2026-07-04T12:00:00Z');

let db;
beforeEach(async () => {
  db = await (await newDatabase()).open();
});

const open = (now, subject = 'rider') =>
  openSession(db, { provider: 'apple', subject, email: null }, now);
const rows = () => db.selectFrom('sessions').selectAll().execute();

it('stores no token', async () => {
  const { token, user } = await open(NOW);
  expect(token).toMatch(/^[\w-]{43}$/);
  const [row] = await rows();
  expect(JSON.stringify(row)).not.toContain(token);
  expect(await resumeSession(db, row.token_hash, NOW)).toBeUndefined();
  expect(await resumeSession(db, token, NOW)).toEqual(user);
});

it('keeps a session that is used, and ends and prunes one that is not', async () => {
  const [used, unused] = [await open(NOW), await open(NOW)];
  const lastMoment = NOW + LONGEST_DISUSE;
  expect(await resumeSession(db, used.token, lastMoment)).toBeDefined();
  expect(await resumeSession(db, unused.token, lastMoment + 1)).toBeUndefined();
  await open(lastMoment + 1, 'another');
  expect(await rows()).toHaveLength(2);
  expect(await resumeSession(db, used.token, lastMoment + DAY)).toBeDefined();
});

it('notes the use at most once a day', async () => {
  const { token } = await open(NOW);
  await resumeSession(db, token, NOW + 23 * HOUR);
  expect(await rows()).toMatchObject([{ last_used_at: NOW }]);
  await resumeSession(db, token, NOW + DAY);
  expect(await rows()).toMatchObject([{ last_used_at: NOW + DAY }]);
});

it("ends the user's longest unused session at the limit, and nobody else's", async () => {
  const another = await open(NOW, 'another');
  const [used, unused] = [await open(NOW), await open(NOW + 1)];
  await resumeSession(db, used.token, NOW + DAY);
  for (let count = 2; count <= SESSIONS_PER_USER; count += 1)
    await open(NOW + DAY);
  expect(await rows()).toHaveLength(SESSIONS_PER_USER + 1);
  expect(await resumeSession(db, unused.token, NOW + DAY)).toBeUndefined();
  for (const { token, user } of [used, another])
    expect(await resumeSession(db, token, NOW + DAY)).toEqual(user);
});
