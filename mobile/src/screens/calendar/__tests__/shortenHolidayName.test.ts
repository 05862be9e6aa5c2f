import { shortenHolidayName } from '../month/shortenHolidayName'

it.each([
  ['Christmas Day', 'Christmas Day'],
  ['Christmas Day (observed)', 'In lieu'],
  ['Boxing Day; Christmas Day (observed)', 'Boxing Day'],
  ['Discovery Day (Guam)', 'Discovery Day'],
  ['Independence Day', 'Indepen… Day'],
  ['Midsummer Eve', 'Midsum… Eve'],
  ["New Year's Day", "New Year's"],
  ["Mother's Day", "Mother's Day"],
])('shortens "%s" to "%s"', (name, expectedName) => {
  expect(shortenHolidayName(name)).toBe(expectedName)
})
