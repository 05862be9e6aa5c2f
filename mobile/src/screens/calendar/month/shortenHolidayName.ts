import { t } from 'i18next'

/** The text width of a day cell on the narrowest phone, in points. "Christmas" just fits. */
const MAX_WORD_WIDTH = 43.8
/** Approximate widths in PublicHolidayChip's font, in points. The first match applies. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/W/, 10.7],
  [/[mwM]/, 8.3],
  [/[ijlI'.]/, 2.2],
  [/[frt-]/, 3.5],
  [/[csz]/, 4.4],
  [/[A-Z…]/, 6.8],
]
const DEFAULT_CHARACTER_WIDTH = 5.3

function getCharacterWidth(character: string): number {
  return CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH
}

function estimateWidth(text: string): number {
  return [...text].reduce((width, character) => width + getCharacterWidth(character), 0)
}

function truncateWord(word: string): string {
  let text = word
  for (let length = word.length - 1; estimateWidth(text) > MAX_WORD_WIDTH; length--) text = `${word.slice(0, length)}…`
  return text
}

/**
 * Returns a name whose words fit a day cell. `name` can join several holidays with a semicolon, and each can end with a
 * note in brackets, as in "Boxing Day; Christmas Day (observed)".
 */
export function shortenHolidayName(name: string): string {
  const [title, note] = name.split(';')[0]!.split(' (')
  if (note?.startsWith('observed')) return t('calendar.observedHoliday')
  // In a name such as "New Year's Day", the last word would need a third line.
  const shortTitle = title!.replace(/^(.+ .+'s?) Day$/, '$1')
  return shortTitle.split(' ').map(truncateWord).join(' ')
}
