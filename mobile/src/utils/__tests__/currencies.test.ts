import { buildCurrencyOptions } from '../currencies'

const EURO = { currency: 'EUR', currencyName: 'Euro' }
const POUND = { currency: 'GBP', currencyName: 'British Pound' }

it('lists each currency once, ordered by name', () => {
  expect(buildCurrencyOptions([EURO, POUND, EURO], ['GBP'])).toEqual([
    { value: 'GBP', label: 'British Pound (GBP)' },
    { value: 'EUR', label: 'Euro (EUR)' },
  ])
})

it('labels a currency that no country uses with its code', () => {
  expect(buildCurrencyOptions([], ['HRK', ''])).toEqual([{ value: 'HRK', label: 'HRK' }])
})
