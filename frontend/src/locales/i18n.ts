// Hermes has no Intl.PluralRules, which i18next needs for plurals and ordinals.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';
import * as zhTW from './zh-TW';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { ...en }, 'zh-TW': { ...zhTW } },
  lng: 'en',
  fallbackLng: false,
  defaultNS: 'common',
  initAsync: false,
  // React renders strings as text.
  interpolation: { escapeValue: false },
});
