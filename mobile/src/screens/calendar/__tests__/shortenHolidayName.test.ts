import { shortenHolidayName } from '../month/shortenHolidayName'

it.each([
  ['Christmas Day', 'Christmas Day'],
  ['Christmas Day (observed)', 'Day in lieu'],
  ['Boxing Day; Christmas Day (observed)', 'Boxing Day'],
  ['Liberation Day (Guam)', 'Liberat. Day'],
])('shortens "%s" to "%s"', (name, expectedName) => {
  expect(shortenHolidayName(name)).toBe(expectedName)
})
