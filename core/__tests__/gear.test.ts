import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  GEAR_KINDS,
  GEAR_LIMIT,
  GEAR_UNITS,
  gearFieldsSchema,
  type GearVersion,
  judgeGearChange,
  listedGear,
  mergeGear,
  noLaterThan,
  outranks,
  stampAfter,
  toIso,
} from '../src';

const KITE = { kind: 'kite', size: 9, unit: 'm2', label: '' } as const;
const edit = (time, fields = {}): GearVersion => ({
  id: 'a',
  ...KITE,
  updatedAt: toIso(time),
  deleted: false,
  ...fields,
});
const removal = (time, id = 'a'): GearVersion => ({
  id,
  updatedAt: toIso(time),
  deleted: true,
});

// Stamps on both sides of a whole second, which is written without its milliseconds.
const anyTime = fc.integer({ min: 995, max: 1005 });
const anyVersion = fc
  .tuple(fc.nat(24).map(String), anyTime, fc.nat(3))
  .map(([id, time, roll]) =>
    roll ? edit(time, { id, size: time - 990 }) : removal(time, id)
  );
const anyVersions = fc.array(anyVersion, { maxLength: 120, size: 'max' });
const byId = (versions) =>
  Object.fromEntries(versions.map((each) => [each.id, each]));

describe('a change', () => {
  it.each([
    ['a later edit', edit(1001), edit(1000), 15, 'taken'],
    ['an earlier edit', edit(1000), edit(1001), 1, 'outranked'],
    ['the same edit again', edit(1), edit(1), 15, 'outranked'],
    ['a delete on a tie', removal(1), edit(1), 15, 'taken'],
    ['an edit on a tie with a delete', edit(1), removal(1), 0, 'outranked'],
    ['an earlier delete', removal(1), edit(2), 1, 'outranked'],
    ['a delete of an unknown id', removal(1), undefined, 15, 'taken'],
    ['the 15th size', edit(1), undefined, 14, 'taken'],
    ['the 16th size', edit(1), undefined, 15, 'overLimit'],
    ['a revival at 14', edit(2), removal(1), 14, 'taken'],
    ['a revival at 15', edit(2), removal(1), 15, 'overLimit'],
    [
      'an edit older than the delete, at 15',
      edit(1),
      removal(2),
      15,
      'outranked',
    ],
  ])('is judged: %s', (_, change, held, activeCount, verdict) => {
    expect(judgeGearChange(change, held, activeCount)).toBe(verdict);
  });

  it('from the future is taken as made now', () => {
    expect(noLaterThan(edit(9000), 5000)).toEqual(edit(5000));
    expect(noLaterThan(removal(4999), 5000)).toEqual(removal(4999));
  });

  it("is stamped with the server's time, and always beats the version that it edits", () => {
    expect(stampAfter(undefined, 5000)).toBe(toIso(5000));
    expect(stampAfter(edit(1), 5000)).toBe(toIso(5000));
    expect(stampAfter(edit(5000), 5000)).toBe(toIso(5001));
    fc.assert(
      fc.property(anyVersion, anyTime, (held, now) =>
        outranks({ updatedAt: stampAfter(held, now), deleted: false }, held)
      )
    );
  });

  it('never takes a list past the limit, in any sequence', () => {
    fc.assert(
      fc.property(anyVersions, (changes) => {
        let held: GearVersion[] = [];
        for (const change of changes) {
          const merged = mergeGear(held, [change]);
          const verdict = judgeGearChange(
            change,
            byId(held)[change.id],
            listedGear(held).length
          );
          expect(verdict === 'overLimit').toBe(
            listedGear(merged).length > GEAR_LIMIT
          );
          if (verdict === 'taken') held = merged;
        }
      })
    );
  });
});

describe('a list', () => {
  it('merges to the same in any order, and when sent twice', () => {
    fc.assert(
      fc.property(anyVersions, anyVersions, (phone, web) => {
        const merged = mergeGear([], [...phone, ...web]);
        expect(byId(mergeGear(mergeGear([], web), phone.toReversed()))).toEqual(
          byId(merged)
        );
        expect(mergeGear(merged, web)).toEqual(merged);
      })
    );
  });

  it('shows what is not deleted, by kind and then by size', () => {
    const versions = [
      edit(1, { id: 'board', kind: 'board', size: 5 }),
      edit(1, { id: 'big', size: 12 }),
      removal(1),
      edit(1, { id: 'small' }),
    ];
    expect(listedGear(versions).map(({ id }) => id)).toEqual([
      'small',
      'big',
      'board',
    ]);
  });
});

describe('what a rider fills in', () => {
  const read = (fields) =>
    gearFieldsSchema.safeParse({ ...KITE, ...fields }).data;

  it.each([
    ['9,5', 9.5],
    [' 9.5 ', 9.5],
    [',5', 0.5],
    ['9.', 9],
    [300, 300],
  ])('reads the size %j as %d', (size, meant) =>
    expect(read({ size }).size).toBe(meant)
  );

  it.each([
    0,
    -1,
    300.01,
    NaN,
    Infinity,
    '',
    ' ',
    '1e2',
    '0x10',
    '9,5,1',
    '9 m',
    null,
    true,
  ])('refuses the size %j', (size) => expect(read({ size })).toBeUndefined());

  it("counts a label's 30 characters as code points", () => {
    expect(read({ label: ` ${'🪁'.repeat(30)} ` }).label).toBe('🪁'.repeat(30));
    expect(read({ label: '🪁'.repeat(31) })).toBeUndefined();
    expect(read({ label: undefined }).label).toBe('');
  });

  it('reads the same with either decimal mark, and the same when read again', () => {
    fc.assert(
      fc.property(
        fc.record({
          kind: fc.constantFrom(...GEAR_KINDS),
          unit: fc.constantFrom(...GEAR_UNITS),
          size: fc.integer({ min: 1, max: 30_000 }).map((n) => n / 100),
          label: fc.string({ unit: 'binary-ascii', maxLength: 30 }),
        }),
        (fields) => {
          const clean = gearFieldsSchema.parse(fields);
          expect(clean.label).not.toMatch(/\p{Cc}|^ | $/u);
          expect(
            read({ ...fields, size: ` ${fields.size} `.replace('.', ',') })
          ).toEqual(clean);
          expect(read(clean)).toEqual(clean);
        }
      )
    );
  });
});
