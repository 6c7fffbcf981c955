import { createHash, randomBytes } from 'node:crypto';

import { DAY, type SessionAnswer, type User } from '@livewind/core';

import type { Db } from './tables';
import { fromUserRow, type Identity, saveUser } from './userStore';

export const LONGEST_DISUSE = 180 * DAY;
export const SESSIONS_PER_USER = 50;

/** A token is 256 random bits, so a plain hash keeps a copy of the database from signing anyone in. */
export const hashOfToken = (token: string): string =>
  createHash('sha256').update(token).digest('base64url');

/** Past the limit, the user's longest unused session ends. */
export const openSession = async (
  db: Db,
  identity: Identity,
  now: number
): Promise<SessionAnswer> => {
  await db
    .deleteFrom('sessions')
    .where('last_used_at', '<', now - LONGEST_DISUSE)
    .execute();

  const token = randomBytes(32).toString('base64url');
  return db.transaction().execute(async (transaction) => {
    const user = await saveUser(transaction, identity, now);
    const kept = transaction
      .selectFrom('sessions')
      .select('token_hash')
      .where('user_id', '=', user.id)
      .orderBy('last_used_at', 'desc')
      .limit(SESSIONS_PER_USER - 1);
    await transaction
      .deleteFrom('sessions')
      .where('user_id', '=', user.id)
      .where('token_hash', 'not in', kept)
      .execute();
    await transaction
      .insertInto('sessions')
      .values({
        token_hash: hashOfToken(token),
        user_id: user.id,
        last_used_at: now,
      })
      .execute();
    return { token, user };
  });
};

/** The session's user, unless it is unknown or expired. Its use is noted at most once a day. */
export const resumeSession = async (
  db: Db,
  token: string,
  now: number
): Promise<User | undefined> => {
  const tokenHash = hashOfToken(token);
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .selectAll('users')
    .select('last_used_at')
    .where('token_hash', '=', tokenHash)
    .where('last_used_at', '>=', now - LONGEST_DISUSE)
    .executeTakeFirst();
  if (!row) return undefined;
  if (now - row.last_used_at >= DAY) {
    await db
      .updateTable('sessions')
      .set({ last_used_at: now })
      .where('token_hash', '=', tokenHash)
      .execute()
      // A full database still serves reads; the next use tries again.
      .catch(() => {});
  }
  return fromUserRow(row);
};

export const endSession = async (db: Db, token: string): Promise<void> => {
  await db
    .deleteFrom('sessions')
    .where('token_hash', '=', hashOfToken(token))
    .execute();
};
