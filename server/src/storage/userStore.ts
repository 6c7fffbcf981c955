import { randomUUID } from 'node:crypto';

import { toIso, type User } from '@livewind/core';

import type { Db, UserRow } from './tables';

/** A user is a provider and its subject. The email is only shown. */
export type Identity = Pick<UserRow, 'provider' | 'subject' | 'email'>;

/** What Apple needs to revoke a sign-in. Each of the operator's client ids has its own. */
export interface AppleGrant {
  clientId: string;
  refreshToken: string;
}

export const fromUserRow = (row: UserRow): User => ({
  id: row.id,
  provider: row.provider,
  email: row.email,
  createdAt: toIso(row.created_at),
  homeStationId: row.home_station_id,
});

/** Finds or creates the user. A stored email gives way only to another. */
export const saveUser = async (
  db: Db,
  { provider, subject, email }: Identity,
  now: number
): Promise<User> =>
  fromUserRow(
    await db
      .insertInto('users')
      .values({ id: randomUUID(), provider, subject, email, created_at: now })
      .onConflict((conflict) =>
        conflict.columns(['provider', 'subject']).doUpdateSet(({ fn }) => ({
          email: fn.coalesce('excluded.email', 'users.email'),
        }))
      )
      .returningAll()
      .executeTakeFirstOrThrow()
  );

/**
 * Runs `work` in a transaction that has the user to itself, across servers too.
 * Resolves to undefined when the user is gone.
 */
export const withUserLocked = <Result>(
  db: Db,
  userId: string,
  work: (transaction: Db) => Promise<Result>
): Promise<Result | undefined> =>
  db.transaction().execute(async (transaction) => {
    // An update that changes nothing is the one lock that both databases know.
    const { numUpdatedRows } = await transaction
      .updateTable('users')
      .set(({ ref }) => ({ created_at: ref('created_at') }))
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0 ? work(transaction) : undefined;
  });

/** Resolves to undefined when the user is gone. */
export const saveHome = async (
  db: Db,
  userId: string,
  stationId: string | null
): Promise<User | undefined> => {
  const row = await db
    .updateTable('users')
    .set({ home_station_id: stationId })
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirst();
  return row && fromUserRow(row);
};

/** Resolves to false when the user is gone. */
export const saveAppleGrant = async (
  db: Db,
  userId: string,
  { clientId, refreshToken }: AppleGrant
): Promise<boolean> =>
  undefined !==
  (await withUserLocked(db, userId, (transaction) =>
    transaction
      .insertInto('apple_grants')
      .values({
        user_id: userId,
        client_id: clientId,
        refresh_token: refreshToken,
      })
      .onConflict((conflict) =>
        conflict
          .columns(['user_id', 'client_id'])
          .doUpdateSet({ refresh_token: refreshToken })
      )
      .execute()
  ));

/** Takes the gear, sessions and grants with it. Resolves to the grants, which are yet to be revoked. */
export const deleteUser = async (
  db: Db,
  userId: string
): Promise<AppleGrant[]> =>
  (await withUserLocked(db, userId, async (transaction) => {
    const grants = await transaction
      .selectFrom('apple_grants')
      .select(['client_id as clientId', 'refresh_token as refreshToken'])
      .where('user_id', '=', userId)
      .execute();
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
    return grants;
  })) ?? [];
