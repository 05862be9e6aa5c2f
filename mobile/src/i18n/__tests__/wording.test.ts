import * as en from '../en'

const EXCLUDED_WORDS = /\b(custod|violat|breach|disput|evidence|reject)\w*/gi

function listTexts(value: unknown): string[] {
  return typeof value === 'string' ? [value] : Object.values(value as object).flatMap(listTexts)
}

it('uses no legal or adversarial word', () => {
  expect(
    listTexts({ ...en })
      .join('\n')
      .match(EXCLUDED_WORDS)
  ).toBeNull()
})
