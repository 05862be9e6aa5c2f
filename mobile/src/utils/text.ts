import { t } from 'i18next'

export function getInitial(text: string): string {
  return ([...text.trim()][0] ?? '').toUpperCase()
}

/** Returns up to two letters for each label, different even if the labels start alike ("Mum's", "Mama's"). */
export function getDistinctInitials(firstLabel: string, secondLabel: string): [string, string] {
  const abbreviations = [
    (label: string) =>
      label
        .trim()
        .replace(/^the\s+/i, '')
        .split(/\s+/)
        .slice(0, 2)
        .map(getInitial)
        .join(''),
    (label: string) => [...label.trim()].slice(0, 2).join('').toUpperCase(),
  ]
  const abbreviate = abbreviations.find((candidate) => candidate(firstLabel) !== candidate(secondLabel))
  return abbreviate ? [abbreviate(firstLabel), abbreviate(secondLabel)] : ['A', 'B']
}

/** "Mia", "Mia and Leo", "Mia, Leo and Ada". */
export function joinNames(names: string[]): string {
  if (names.length < 2) return names.join('')
  return t('common.nameList', { leadingNames: names.slice(0, -1).join(', '), lastName: names.at(-1)! })
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ')
}

/** For display only: inserts zero-width spaces, so that a long address wraps after its "@" or before a dot. */
export function formatEmailAddress(email: string): string {
  return email.replace('@', '@\u200B').replaceAll('.', '\u200B.')
}
