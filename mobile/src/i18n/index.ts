import i18next from 'i18next'
import { initReactI18next } from 'react-i18next'

import * as en from './en'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

// Hermes has no Intl.PluralRules, so i18next applies its built-in English rule. Another language needs a polyfill.
void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // Text is never rendered as HTML, and users' text must never be read as a nested key.
  interpolation: { escapeValue: false, skipOnVariables: true },
})
