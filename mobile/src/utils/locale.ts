import { getCalendars, getLocales } from 'expo-localization'

export const deviceLocale: string = getLocales()[0].languageTag
export const deviceCalendar = getCalendars()[0]
