import { configure } from '@testing-library/react-native'

import '@/i18n'

// An icon is a font glyph, which would become part of every accessible name.
jest.mock('@expo/vector-icons/Feather', () => () => null)
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }))
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}))
jest.mock('expo-haptics')
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'en-GB', regionCode: 'GB', currencyCode: 'GBP', decimalSeparator: '.', digitGroupingSeparator: ',' },
  ],
  getCalendars: () => [{ timeZone: 'Europe/London', uses24hourClock: true, firstWeekday: 2 }],
}))
jest.mock('react-native/Libraries/Modal/Modal', () => ({ default: require('./FakeModal').FakeModal }))
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 }
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 64 }),
  }
})

configure({ asyncUtilTimeout: 20_000 })

// These tests use real timers and a real server, so a stalled CI machine can time one out. The failure is still logged.
if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true })

// react-native-modal calls this deprecated API.
const reportWarning = console.warn
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager')) reportWarning(message, ...details)
}

// Responses from the real server arrive at any time, so their state updates cannot be wrapped in act().
const reportError = console.error
console.error = (message, ...details) => {
  if (!String(message).includes('act(')) reportError(message, ...details)
}
