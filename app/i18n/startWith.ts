// Hermes has no plural rules, which Slovene and Croatian need.
import 'intl-pluralrules';
import 'moment/locale/da';
import 'moment/locale/fr';
import 'moment/locale/hr';
import 'moment/locale/sl';

import i18next from 'i18next';
import moment from 'moment';
import { initReactI18next } from 'react-i18next';
import { getLocales } from 'react-native-localize';

export const LANGUAGES = ['en', 'fr', 'hr', 'sl', 'da'] as const;
export type Language = (typeof LANGUAGES)[number];

const isSpoken = (code: string): code is Language =>
  LANGUAGES.some((language) => language === code);

/** Starts in the first of the device's languages that the app speaks. */
export const startWith = (
  namespaces: Record<string, Record<Language, object>>
): void => {
  const language =
    getLocales()
      .map(({ languageCode }) => languageCode)
      .find(isSpoken) ?? 'en';
  moment.locale(language);
  void i18next.use(initReactI18next).init({
    lng: language,
    fallbackLng: false,
    resources: {
      [language]: Object.fromEntries(
        Object.entries(namespaces).map(([name, texts]) => [
          name,
          texts[language],
        ])
      ),
    },
    defaultNS: 'wind',
    initAsync: false,
    // Every text goes into a Text element, which shows markup as it is.
    interpolation: { escapeValue: false },
  });
};
