import {
  believableWind,
  COVERAGE_BOX,
  isInBox,
  readingSchema,
} from '@livewind/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseArsoHistory, parseArsoLatest } from '../../src/feeds/arso';
import { parseDhmz } from '../../src/feeds/dhmz';
import { parseDmiList, parseDmiWind } from '../../src/feeds/dmi';
import {
  parseMeteofranceList,
  parseMeteofrancePackage,
} from '../../src/feeds/meteofrance';
import {
  parseOpenwindmapArchive,
  parseOpenwindmapLive,
} from '../../src/feeds/openwindmap';
import { UpstreamError } from '../../src/upstream/failure';
import * as made from './fixtures';

const { NOON } = made;
const slot = JSON.stringify([
  made.meteofranceRow(),
  made.meteofranceRow({ geo_id_insee: '11900001' }),
]);
const values = made.dmiCollection([
  made.dmiValue(10),
  made.dmiValue(9, { stationId: '06901' }),
]);
const dmiAnswers = { speeds: values, gusts: values, directions: values };
const arso = made.arsoFile(
  made.arsoRecord(),
  made.arsoRecord({ domain_meteosiId: 'DRUGA_' })
);
const archiveRow = [
  '2026-07-14T11:57:04.000Z',
  42.94,
  3.04,
  18,
  36,
  54,
  22.5,
  null,
];

const PARSERS = [
  [
    'Météo-France package',
    slot,
    (text) =>
      parseMeteofrancePackage(text, parseMeteofranceList(made.meteofranceList)),
  ],
  [
    'Météo-France list',
    made.meteofranceList,
    (text) => parseMeteofrancePackage(slot, parseMeteofranceList(text)),
  ],
  [
    'DMI speeds',
    values,
    (speeds) =>
      parseDmiWind({ ...dmiAnswers, speeds }, parseDmiList(made.dmiList)),
  ],
  [
    'DMI gusts',
    values,
    (gusts) =>
      parseDmiWind({ ...dmiAnswers, gusts }, parseDmiList(made.dmiList)),
  ],
  [
    'DMI list',
    made.dmiList,
    (text) => parseDmiWind(dmiAnswers, parseDmiList(text)),
  ],
  ['ARSO newest', arso, parseArsoLatest],
  ['ARSO history', arso, (text) => parseArsoHistory(text, 0)],
  [
    'DHMZ',
    made.dhmzFile([made.dhmzTown(), made.dhmzTown({ name: 'Rt' })]),
    (text) => parseDhmz(text, NOON),
  ],
  [
    'OpenWindMap live',
    JSON.stringify({
      data: [made.openwindmapStation(), made.openwindmapStation({ id: 2 })],
    }),
    parseOpenwindmapLive,
  ],
  [
    'OpenWindMap archive',
    made.openwindmapArchive(archiveRow, archiveRow),
    (text) => parseOpenwindmapArchive(text, '9001'),
  ],
] as const;

const SPLINTERS = [
  ...'<>"&;,{}[]/\n\0-',
  ...[
    '',
    'null',
    '""',
    '[]',
    '{}',
    'true',
    '-1',
    '0',
    '361',
    '1e999',
    '1e308',
    'NaN',
    '9'.repeat(400),
  ],
  ...[
    '__proto__',
    '&#0;',
    '&#x110000;',
    '&#xD800;',
    '&nope;',
    '<![CDATA[',
    '<!--',
    '</metData>',
    '<Grad>',
  ],
];

/** Swaps whole words and numbers, so that most mutants get past the syntax and reach the fields. */
const mutantsOf = (text) => {
  const tokens = text.match(/[\w.]+|[^]/g);
  const edit = fc.tuple(
    fc.noBias(fc.nat(tokens.length - 1)),
    fc.oneof(
      fc.constantFrom(...SPLINTERS),
      fc.constantFrom(...tokens),
      fc.string({ unit: 'binary', maxLength: 3 })
    )
  );
  return fc
    .array(edit, { minLength: 1, maxLength: 3 })
    .map((edits) =>
      edits.reduce((held, [at, token]) => held.with(at, token), tokens).join('')
    );
};

/** Whether the parser accepted the text. It may refuse it, but only with a reason of its own. */
const survives = (parse, text) => {
  let batch;
  try {
    batch = parse(text);
  } catch (error) {
    expect(error).toBeInstanceOf(UpstreamError);
    return false;
  }
  for (const station of batch.stations) {
    expect(station.id).toMatch(/^[a-z]+-[\w-]+$/);
    expect(station.name).toMatch(/^\S(.*\S)?$/);
    expect(isInBox(station, COVERAGE_BOX)).toBe(true);
    expect(Number.isFinite(station.elevation ?? 0)).toBe(true);
  }
  for (const measurement of batch.measurements) {
    expect(Number.isFinite(measurement.observedAt)).toBe(true);
    expect(Object.values(measurement)).not.toContain(NaN);
    const wind = believableWind(measurement, NOON);
    if (wind) windSchema.parse(wind);
  }
  return true;
};
const windSchema = readingSchema.pick({
  speedKt: true,
  gustKt: true,
  directionDeg: true,
});

describe.each(PARSERS)('%s', (_, answer, parse) => {
  it('gives no impossible value for a mutated answer', () => {
    const accepted = fc
      .sample(mutantsOf(answer), 600)
      .filter((text) => survives(parse, text));
    expect(accepted.length).toBeGreaterThan(20);
  });

  it('makes up no wind from an answer that is cut anywhere', () => {
    const whole = parse(answer).measurements;
    for (let length = 0; length < answer.length; length += 3) {
      const start = answer.slice(0, length);
      if (survives(parse, start))
        expect(whole).toEqual(
          expect.arrayContaining(parse(start).measurements)
        );
    }
  });

  it.each(['[', ' ', '<Lat>', '<metData><domain_lat>1'])(
    'comes to an end on a long run of "%s"',
    (piece) => {
      expect(() =>
        parse(`${piece.repeat(100_000)}</Hrvatska></metData></data>`)
      ).toThrow(UpstreamError);
    }
  );
});
