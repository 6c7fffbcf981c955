const builtIn = Intl.PluralRules;

/** Starts as on Hermes, which has no plural rules. */
const startOnPhoneIn = (...languages: string[]) => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  jest.resetModules();
  jest.doMock('react-native-localize', () => ({
    getLocales: () => languages.map((languageCode) => ({ languageCode })),
  }));
  require('../../i18n').startTranslations();
  return require('i18next') as typeof import('i18next');
};

afterEach(() => Object.assign(Intl, { PluralRules: builtIn }));

it.each([
  ['sl', ['1 vozel', '2 vozla', '3 vozli', '5 vozlov', '102 vozla']],
  ['hr', ['1 čvor', '2 čvora', '5 čvorova', '12 čvorova', '21 čvor']],
])('counts knots in %s without built-in plural rules', (language, texts) => {
  const { t } = startOnPhoneIn(language);
  expect(
    texts.map((text) => t('spokenSpeed.kt', { count: parseInt(text, 10) }))
  ).toEqual(texts);
});

it.each([
  [['de', 'da', 'en'], 'da'],
  [['de'], 'en'],
])('starts a phone set to %p in %s', (languages, expected) => {
  expect(startOnPhoneIn(...languages)).toHaveProperty('language', expected);
});
