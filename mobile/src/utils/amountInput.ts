/** Converts between amounts and the text of an amount field. */
import { getLocales } from 'expo-localization'
import { t } from 'i18next'

import { formatMoney, fromHundredths, getDecimalPlaces, toHundredths, type Amount } from './money'

const MAX_AMOUNT = '100000.00'
const DEVICE_DECIMAL_SEPARATOR = getLocales()[0].decimalSeparator === ',' ? ',' : '.'

const IGNORED_CHARACTERS = /[\s'’\u066C\p{Sc}\p{Cf}]/gu
const ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g
const INTEGER_PATTERN = /^\d*$|^[1-9]\d{0,2}([.,])(\d{2,3}\1)*\d{3}$/

/** Returns the number with `.` as its only separator, or undefined if `text` is not a non-negative number. */
export function parseDecimal(text: string, decimalSeparator: string = DEVICE_DECIMAL_SEPARATOR): string | undefined {
  const digits = text
    .replace(IGNORED_CHARACTERS, '')
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066B', decimalSeparator)
  if (!/\d/.test(digits)) return undefined

  // Text such as "1,234" is valid as an integer and as a fraction, and only then does the locale decide.
  const isInteger = INTEGER_PATTERN.test(digits) && digits.split(decimalSeparator).length !== 2
  if (isInteger) return digits.replace(/\D/g, '')

  const [, integerPart = '', separator, fraction] = /^(.*)([.,])(\d*)$/.exec(digits) ?? []
  if (!separator || integerPart.includes(separator) || !INTEGER_PATTERN.test(integerPart)) return undefined
  return `${integerPart.replace(/\D/g, '') || '0'}.${fraction || '0'}`
}

type ParsedAmount = { amount: Amount; error?: undefined } | { amount?: undefined; error: string }

/** Applies the server's rules for an amount. `error` is the text that users see. */
export function parseAmount(text: string, currency: string): ParsedAmount {
  const decimal = parseDecimal(text)
  if (decimal === undefined) return { error: t('expenses.amountErrors.invalid') }
  if (/\.\d{3}/.test(decimal)) return { error: t('expenses.amountErrors.decimalPlaces') }

  const hundredths = toHundredths(decimal)
  if (hundredths === 0) return { error: t('expenses.amountErrors.zero') }
  if (hundredths > toHundredths(MAX_AMOUNT)) {
    return { error: t('expenses.amountErrors.tooLarge', { amount: formatMoney(MAX_AMOUNT, currency) }) }
  }
  if (getDecimalPlaces(currency) === 0 && hundredths % 100 !== 0) {
    return { error: t('expenses.amountErrors.wholeNumber', { currency }) }
  }
  return { amount: fromHundredths(hundredths) }
}

export function formatAmountInput(amount: Amount | null | undefined): string {
  return amount?.replace(/\.00$/, '').replace('.', DEVICE_DECIMAL_SEPARATOR) ?? ''
}
