import { normalizeForSearch } from '@/utils/records'

export interface TextPart {
  text: string
  isMatch: boolean
}

/** Splits `text` at the occurrences of the words of `query`, ignoring case and accents. */
export function splitMatches(text: string, query: string): TextPart[] {
  const characters = [...text]
  const normalizedCharacters = characters.map(normalizeForSearch)
  const normalizedText = normalizedCharacters.join('')
  const isMatchAtOffset = new Array<boolean>(normalizedText.length).fill(false)
  for (const word of normalizeForSearch(query).split(/\s+/).filter(Boolean)) {
    for (let start = normalizedText.indexOf(word); start >= 0; start = normalizedText.indexOf(word, start + 1)) {
      isMatchAtOffset.fill(true, start, start + word.length)
    }
  }

  const parts: TextPart[] = []
  let offset = 0
  characters.forEach((character, index) => {
    offset += normalizedCharacters[index]!.length
    // A combining accent has no length once normalized, so it goes with the preceding letter.
    const isMatch = isMatchAtOffset[offset - 1] ?? false
    const lastPart = parts.at(-1)
    if (lastPart?.isMatch === isMatch) lastPart.text += character
    else parts.push({ text: character, isMatch })
  })
  return parts
}
