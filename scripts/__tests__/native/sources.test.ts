import {
  appleHandoverSchema,
  gearAnswerSchema,
  stationAnswerSchema,
} from '@livewind/core';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { readInApp, sourcesIn } from './appFiles';
import { faultyLines, parserOf } from './syntaxTree';

const swift = await parserOf('swift');
const kotlin = await parserOf('kotlin');

describe.each([
  ['Swift', swift, sourcesIn('ios', /\.swift$/)],
  [
    'Kotlin',
    kotlin,
    ['android', 'wear'].flatMap((build) => sourcesIn(build, /\.kt$/)),
  ],
])('%s', (_, parse, files) => {
  it.each(files)('%s parses, and would not with a brace lost', (file) => {
    const source = readInApp(file);
    expect(faultyLines(parse(source))).toEqual([]);
    expect(faultyLines(parse(source.replace(/\}\s*$/, '')))).not.toEqual([]);
  });

  it('writes no log, which could hold the token', () => {
    expect(files.length).toBeGreaterThan(4);
    expect(files.map(readInApp).join()).not.toMatch(
      /\b(print|println|debugPrint|NSLog|os_log|Logger|Log\.\w+)\(/
    );
  });
});

/** Each struct's stored fields, as [name, type]. */
const structsIn = (source: string) =>
  Object.fromEntries(
    swift(source)
      .descendantsOfType('class_declaration')
      .map((struct) => [
        struct.childForFieldName('name').text,
        struct
          .childForFieldName('body')
          .namedChildren.filter(({ type }) => type === 'property_declaration')
          .map((field) => [
            field.childForFieldName('name').text,
            field.descendantsOfType('type_annotation')[0]?.text.slice(2),
          ]),
      ])
  );

const FITS = {
  String: ({ type }) => type === 'string',
  Bool: ({ type }) => type === 'boolean',
  Double: ({ type }) => type === 'number' || type === 'integer',
  Int: ({ type }) => type === 'integer',
  Date: ({ format }) => format === 'date-time',
};

const formsOf = (schema) =>
  (schema.anyOf ?? schema.oneOf)?.flatMap(formsOf) ??
  [schema.type].flat().map((type) => ({ ...schema, type }));

/** The fields at which Swift's decoder could fail on, or silently miss, what the JSON Schema allows. */
const misfits = (structs, swiftType: string, schema, at = swiftType) => {
  const type = swiftType.replace(/\?$/, '');
  const forms = formsOf(schema).filter(
    (form) => form.type !== 'null' || type === swiftType
  );
  if (FITS[type]) return forms.every(FITS[type]) ? [] : [at];
  const isList = type.startsWith('[');
  if (forms.some((form) => form.type !== (isList ? 'array' : 'object')))
    return [at];
  if (isList)
    return forms.flatMap(({ items }) =>
      misfits(structs, type.slice(1, -1), items, at)
    );
  return structs[type].flatMap(([name, fieldType]) => {
    const here = `${type}.${name}`;
    const sent = forms.filter(({ required }) => required?.includes(name));
    const schemas = forms.flatMap(
      (form) =>
        form.properties?.[name] ??
        (sent.includes(form) ? form.additionalProperties : [])
    );
    const mayLack = sent.length < forms.length && !fieldType.endsWith('?');
    return schemas.length === 0 || mayLack
      ? [here]
      : misfits(structs, fieldType, { anyOf: schemas }, here);
  });
};

describe('what the Apple Watch decodes', () => {
  const source = ['Handover', 'Server']
    .map((file) => readInApp(`ios/LiveWindWatch/${file}.swift`))
    .join('\n');
  const misfitsIn = (text: string) =>
    Object.entries({
      Handover: appleHandoverSchema,
      StationAnswer: stationAnswerSchema,
      GearAnswer: gearAnswerSchema,
    }).flatMap(([root, schema]) =>
      misfits(structsIn(text), root, z.toJSONSchema(schema))
    );

  it("matches the server's schemas and the hand-over's", () => {
    expect(misfitsIn(source)).toEqual([]);
  });

  it.each([
    ['gustKt: Double?', 'gustKt: Double', 'Reading.gustKt'],
    ['gustKt: Double?', 'gust: Double?', 'Reading.gust'],
    ['speedKt: Double', 'speedKt: Int', 'Reading.speedKt'],
    ['kind: String?', 'kind: String', 'GearItem.kind'],
    ['token: String?', 'token: String', 'Handover.token'],
    ['stale: String', 'old: String', 'Texts.old'],
    ['far: Bool', 'far: String', 'Candidate.far'],
  ])('would not match with "%s" as "%s"', (right, wrong, field) => {
    expect(misfitsIn(source.replace(right, wrong))).toEqual([field]);
  });
});
