import {
  type ActiveGear,
  GEAR_KINDS,
  GEAR_UNITS,
  type GearVersion,
} from './schemas/gear';
import { toIso } from './time';

export const GEAR_LIMIT = 15;
export const TOMBSTONES_KEPT = 500;

type Stamped = Pick<GearVersion, 'updatedAt' | 'deleted'>;

/** The latest version wins; on a tie, the delete. */
export const outranks = (candidate: Stamped, held: Stamped): boolean =>
  (Date.parse(candidate.updatedAt) - Date.parse(held.updatedAt) ||
    Number(candidate.deleted) - Number(held.deleted)) > 0;

export type GearVerdict = 'taken' | 'outranked' | 'overLimit';

/** What becomes of a change, given the version held under its id. Reviving a deleted item counts as adding. */
export const judgeGearChange = (
  change: Stamped,
  held: Stamped | undefined,
  activeCount: number
): GearVerdict => {
  if (held && !outranks(change, held)) return 'outranked';
  const adds = !change.deleted && (held?.deleted ?? true);
  return adds && activeCount >= GEAR_LIMIT ? 'overLimit' : 'taken';
};

/** A change from the future is taken as made now, or it would beat every later one. */
export const noLaterThan = <Change extends Stamped>(
  change: Change,
  now: number
): Change => ({
  ...change,
  updatedAt: toIso(Math.min(Date.parse(change.updatedAt), now)),
});

/** A device's stamp for an edit: the server's time, and always after the version edited. */
export const stampAfter = (edited: Stamped | undefined, now: number): string =>
  toIso(Math.max(now, edited ? Date.parse(edited.updatedAt) + 1 : now));

/** The winning version of each item. */
export const mergeGear = (
  held: readonly GearVersion[],
  changes: readonly GearVersion[]
): GearVersion[] => {
  const byId = new Map(held.map((version) => [version.id, version]));
  for (const change of changes) {
    const rival = byId.get(change.id);
    if (!rival || outranks(change, rival)) byId.set(change.id, change);
  }
  return [...byId.values()];
};

/** The list as riders see it: by kind, then from small to large. */
export const listedGear = (versions: readonly GearVersion[]): ActiveGear[] =>
  versions
    .filter((version) => !version.deleted)
    .sort(
      (a, b) =>
        GEAR_KINDS.indexOf(a.kind) - GEAR_KINDS.indexOf(b.kind) ||
        GEAR_UNITS.indexOf(a.unit) - GEAR_UNITS.indexOf(b.unit) ||
        a.size - b.size ||
        (a.id < b.id ? -1 : 1)
    );
