import { deviceLocale } from './locale'

/** A decimal string with two decimal places, as in the API. Arithmetic uses integer hundredths. */
export type Amount = string

/** The ISO 4217 currencies without a minor unit. The server holds the same list; locale data differs by device. */
const ZERO_DECIMAL_CURRENCIES = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ')

export function getDecimalPlaces(currency: string): 0 | 2 {
  return ZERO_DECIMAL_CURRENCIES.includes(currency) ? 0 : 2
}

/** `amount` is non-negative and has at most two decimal places. */
export function toHundredths(amount: string): number {
  const [integerPart, fraction = ''] = amount.split('.')
  return Number(`${integerPart}${fraction.padEnd(2, '0')}`)
}

export function fromHundredths(hundredths: number): Amount {
  const digits = String(hundredths).padStart(3, '0')
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`
}

/** The other parent's share is rounded down to the currency's minor unit, and the payer absorbs the remainder. */
export function splitAmount(amount: Amount, currency: string, payerSharePct: number) {
  const total = toHundredths(amount)
  const minorUnit = getDecimalPlaces(currency) === 0 ? 100 : 1
  const owed = Math.floor((total * (100 - payerSharePct)) / (100 * minorUnit)) * minorUnit
  return { payerAmount: fromHundredths(total - owed), owedAmount: fromHundredths(owed) }
}

// Constructing an Intl formatter takes milliseconds on Hermes, so each one is reused.
const formatters = new Map<string, Intl.NumberFormat>()

export function formatMoney(amount: Amount, currency: string): string {
  let formatter = formatters.get(currency)
  if (!formatter) {
    const decimalPlaces = getDecimalPlaces(currency)
    formatter = new Intl.NumberFormat(deviceLocale, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimalPlaces,
      maximumFractionDigits: decimalPlaces,
    })
    formatters.set(currency, formatter)
  }
  // A double holds 15 significant digits exactly, more than any total has.
  return formatter.format(Number(amount))
}

/** Returns a copy of `items`, largest amount first. */
export function sortByAmount<Item extends { amount: Amount }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => toHundredths(second.amount) - toHundredths(first.amount))
}
