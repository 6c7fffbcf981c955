import {
  type GearAnswer,
  type GearVerdict,
  type GearVersion,
  judgeGearChange,
  toIso,
  TOMBSTONES_KEPT,
} from '@livewind/core';

import type { Db, GearRow } from './tables';
import { withUserLocked } from './userStore';

type GearItem = GearAnswer['items'][number];
type VersionColumns = Omit<GearRow, 'user_id' | 'id'>;

const NO_FIELDS = { kind: null, size: null, unit: null, label: null };

const toColumns = (version: GearVersion): VersionColumns => {
  const updated_at = Date.parse(version.updatedAt);
  if (version.deleted) return { updated_at, ...NO_FIELDS };
  const { kind, size, unit } = version;
  // Half a surrogate pair is not UTF-8, and each database would mangle it its own way.
  const label = version.label.replace(/\p{Cs}/gu, '\uFFFD');
  return { updated_at, kind, size, unit, label };
};

const fromGearRow = (row: GearRow): GearItem => {
  const { id, user_id: userId, kind, size, unit, label } = row;
  const updatedAt = toIso(row.updated_at);
  return kind === null || size === null || unit === null || label === null
    ? { id, userId, updatedAt, deleted: true }
    : { id, userId, kind, size, unit, label, updatedAt, deleted: false };
};

/** Tombstones included, oldest change first. */
export const loadGear = async (db: Db, userId: string): Promise<GearItem[]> => {
  const rows = await db
    .selectFrom('gear')
    .selectAll()
    .where('user_id', '=', userId)
    .orderBy('updated_at')
    .orderBy('id')
    .execute();
  return rows.map(fromGearRow);
};

const forgetOldTombstones = async (db: Db, userId: string): Promise<void> => {
  const kept = db
    .selectFrom('gear')
    .select('id')
    .where('user_id', '=', userId)
    .where('kind', 'is', null)
    .orderBy('updated_at', 'desc')
    .orderBy('id', 'desc')
    .limit(TOMBSTONES_KEPT);
  await db
    .deleteFrom('gear')
    .where('user_id', '=', userId)
    .where('kind', 'is', null)
    .where('id', 'not in', kept)
    .execute();
};

/** Saves the change if the gear rules take it. Resolves to undefined when the user is gone. */
export const saveGearChange = (
  db: Db,
  userId: string,
  change: GearVersion
): Promise<GearVerdict | undefined> =>
  withUserLocked(db, userId, async (transaction) => {
    const rows = await transaction
      .selectFrom('gear')
      .selectAll()
      .where('user_id', '=', userId)
      .where((row) =>
        row.or([row('kind', 'is not', null), row('id', '=', change.id)])
      )
      .execute();
    const items = rows.map(fromGearRow);
    const verdict = judgeGearChange(
      change,
      items.find(({ id }) => id === change.id),
      items.filter(({ deleted }) => !deleted).length
    );
    if (verdict !== 'taken') return verdict;

    const columns = toColumns(change);
    await transaction
      .insertInto('gear')
      .values({ user_id: userId, id: change.id, ...columns })
      .onConflict((conflict) =>
        conflict.columns(['user_id', 'id']).doUpdateSet(columns)
      )
      .execute();
    if (change.deleted) await forgetOldTombstones(transaction, userId);
    return verdict;
  });
