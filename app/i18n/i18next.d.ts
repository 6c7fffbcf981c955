import type { TEXTS } from './index';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'wind';
    resources: { [Name in keyof typeof TEXTS]: (typeof TEXTS)[Name]['en'] };
  }
}
