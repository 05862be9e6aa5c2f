import { t } from 'i18next'

const MAX_WORD_LENGTH = 9
const ABBREVIATION_LENGTH = 7

/**
 * Returns a name whose words fit a day cell. `name` can join several holidays with a semicolon, and each can end with a
 * note in brackets, as in "Boxing Day; Christmas Day (observed)".
 */
export function shortenHolidayName(name: string): string {
  const [title, note] = name.split(';')[0]!.split(' (')
  if (note?.startsWith('observed')) return t('calendar.observedHoliday')
  return title!
    .split(' ')
    .map((word) => (word.length > MAX_WORD_LENGTH ? `${word.slice(0, ABBREVIATION_LENGTH)}.` : word))
    .join(' ')
}
