// Hermes has no Intl.PluralRules, which i18next needs.
import '@formatjs/intl-pluralrules/polyfill.js'
import '@formatjs/intl-pluralrules/locale-data/en.js'

import i18next from 'i18next'
import { initReactI18next } from 'react-i18next'

import * as en from './en'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // Text is never rendered as HTML, and users' text must never be read as a nested key.
  interpolation: { escapeValue: false, skipOnVariables: true },
})
