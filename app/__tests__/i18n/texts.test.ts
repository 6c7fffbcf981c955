import { TEXTS } from '@i18n/index';
import { LANGUAGES } from '@i18n/startWith';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const entriesOf = (texts: object, prefix = ''): [string, string][] =>
  Object.entries(texts).flatMap(([key, text]): [string, string][] =>
    typeof text === 'string'
      ? [[prefix + key, text]]
      : entriesOf(text, `${prefix}${key}.`)
  );

const shapeOf = (texts: object) =>
  new Set(
    entriesOf(texts).map(([key, text]) =>
      [
        key.replace(PLURAL_SUFFIX, ''),
        ...(text.match(/{{.*?}}/g) ?? []).sort(),
      ].join(' ')
    )
  );

describe.each(LANGUAGES)('%s', (language) => {
  it.each(Object.entries(TEXTS))(
    'has the keys and placeholders of English in %s',
    (_, texts) => {
      expect(shapeOf(texts[language])).toEqual(shapeOf(texts.en));
    }
  );

  it('has every plural form that a wind speed can take', () => {
    const rules = new Intl.PluralRules(language);
    const keys = Object.values(TEXTS).flatMap((texts) =>
      entriesOf(texts[language]).map(([key]) => key)
    );
    const needed = keys
      .filter((key) => PLURAL_SUFFIX.test(key))
      .flatMap((key) =>
        Array.from({ length: 280 }, (_, count) =>
          key.replace(PLURAL_SUFFIX, `_${rules.select(count)}`)
        )
      );
    expect(keys).toEqual(expect.arrayContaining([...new Set(needed)]));
  });
});
