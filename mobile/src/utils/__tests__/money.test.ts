import fc from 'fast-check'

import { formatAmountInput, parseAmount, parseDecimal } from '../amountInput'
import { formatMoney, fromHundredths, splitAmount, toHundredths } from '../money'

fc.configureGlobal({ seed: 5, numRuns: 500 })

const hundredths = fc.integer({ min: 1, max: 10_000_000 })
const percentages = fc.integer({ min: 0, max: 100 })

describe('splitAmount', () => {
  it.each([
    ['10.01', 'GBP', '5.00'],
    ['0.05', 'GBP', '0.02'],
    ['1001.00', 'JPY', '500.00'],
  ])('rounds half of %s %s down to %s', (amount, currency, expectedAmount) => {
    expect(splitAmount(amount, currency, 50).owedAmount).toBe(expectedAmount)
  })

  it('agrees with exact integer division', () => {
    fc.assert(
      fc.property(hundredths, percentages, (total, payerSharePct) => {
        const { owedAmount } = splitAmount(fromHundredths(total), 'GBP', payerSharePct)
        expect(BigInt(toHundredths(owedAmount))).toBe((BigInt(total) * BigInt(100 - payerSharePct)) / 100n)
      })
    )
  })

  it('returns shares that sum to the amount', () => {
    fc.assert(
      fc.property(hundredths, percentages, fc.constantFrom('GBP', 'JPY'), (total, payerSharePct, currency) => {
        const { payerAmount, owedAmount } = splitAmount(fromHundredths(total), currency, payerSharePct)
        expect(toHundredths(payerAmount) + toHundredths(owedAmount)).toBe(total)
      })
    )
  })
})

describe('formatMoney', () => {
  it('shows yen without decimals', () => {
    expect(formatMoney('500.00', 'JPY')).toMatch(/¥500$/)
  })

  it('produces text that is read back as the same amount', () => {
    fc.assert(
      fc.property(hundredths.map(fromHundredths), (amount) => {
        expect(parseAmount(formatMoney(amount, 'GBP'), 'GBP').amount).toBe(amount)
        expect(parseAmount(formatAmountInput(amount), 'GBP').amount).toBe(amount)
      })
    )
  })
})

describe('parseDecimal', () => {
  describe.each(['.', ','])('with the decimal separator %s', (separator) => {
    it.each([
      ['7,45', '7.45'],
      ['7.45', '7.45'],
      [' £7.45 ', '7.45'],
      ['2,340.75', '2340.75'],
      ['2.340,75', '2340.75'],
      ['2 340,75', '2340.75'],
      ['1,00,000', '100000'],
      ['.5', '0.5'],
      ['0,500', '0.500'],
      ['٧٫٤٥', '7.45'],
    ])('reads %j as %s', (text, expectedDecimal) => {
      expect(parseDecimal(text, separator)).toBe(expectedDecimal)
    })

    it.each(['', '.', '-5', '1e3', '5k', '1.2.3', '1,2.50'])('refuses %j', (text) => {
      expect(parseDecimal(text, separator)).toBeUndefined()
    })

    it.each(['en-GB', 'de-DE', 'fr-FR', 'de-CH', 'en-IN'])('reads any amount formatted for %s', (locale) => {
      const formatter = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 })
      fc.assert(
        fc.property(hundredths, (total) => {
          expect(parseDecimal(formatter.format(total / 100), separator)).toBe(fromHundredths(total))
        })
      )
    })
  })

  it.each([
    ['.', '1234'],
    [',', '1.234'],
  ])('reads 1,234 by the decimal separator %s as %s', (separator, expectedDecimal) => {
    expect(parseDecimal('1,234', separator)).toBe(expectedDecimal)
  })
})

describe('parseAmount', () => {
  it.each([
    ['1.234', 'GBP', 'Please use no more than two decimal places.'],
    ['10.50', 'JPY', 'Amounts in JPY are whole numbers.'],
    ['0.00', 'GBP', 'Please enter an amount above 0.'],
    ['100000.01', 'GBP', 'The most you can enter is £100,000.00.'],
  ])('refuses %s %s with a message', (text, currency, expectedError) => {
    expect(parseAmount(text, currency)).toEqual({ error: expectedError })
  })
})
