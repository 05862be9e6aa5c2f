import { t } from 'i18next'

import type { Area } from '@/api/areas'
import type { ActivityEntryRead, FieldChange, Level } from '@/api/schema'
import { history } from '@/i18n/en/history'
import { AREAS } from '@/navigation/moduleLinks'

export type Changes = ActivityEntryRead['changes']

/** The family's names for the ids and values in an entry. */
export interface EntryFormatter {
  /** At the start of a sentence. */
  getActorName(userId: string): string
  /** Within a sentence. */
  getObjectName(userId: string): string
  getFieldLabel(field: string): string | undefined
  formatFieldValue(field: string, value: unknown): string
  formatBalance(balance: { amount: string; currency: string }): string
}

const FREE_TEXT_FIELDS = [
  'allergies',
  'body',
  'clothingSizes',
  'medication',
  'name',
  'notes',
  'role',
  'school',
  'title',
]

const isEmpty = (value: unknown) => value === null || value === '' || (Array.isArray(value) && value.length === 0)

export function quoteText(text: unknown): string {
  return t('history.details.quoted', { text: String(text) })
}

/** One line for each changed field that users know. Derived fields are left out. */
export function describeChanges(changes: Changes, formatter: EntryFormatter): string[] {
  return Object.entries(changes).flatMap(([name, change]) => describeChange(name, change, formatter) ?? [])
}

function describeChange(name: string, { from, to }: FieldChange, formatter: EntryFormatter): string | undefined {
  if (name === 'photoUrl' || name === 'photoUrls' || name === 'receiptUrl') return t(`history.details.${name}`)
  if (AREAS.includes(name as Area)) {
    const formatLevel = (level: unknown) => t(`familySettings.levels.${level as Level}`)
    const field = t(`modules.${name as Area}`)
    return t('history.details.changed', { field, from: formatLevel(from), to: formatLevel(to) })
  }

  const field = getFieldLabel(name, formatter)
  if (!field || (isEmpty(from) && isEmpty(to))) return undefined
  const formatValue = (value: unknown) =>
    FREE_TEXT_FIELDS.includes(name) ? quoteText(value) : formatter.formatFieldValue(name, value)
  if (isEmpty(from)) return t('history.details.set', { field, to: formatValue(to) })
  if (isEmpty(to)) return t('history.details.cleared', { field, from: formatValue(from) })
  return t('history.details.changed', { field, from: formatValue(from), to: formatValue(to) })
}

function getFieldLabel(name: string, formatter: EntryFormatter): string | undefined {
  if (name in history.otherFields) return t(`history.otherFields.${name as keyof typeof history.otherFields}`)
  return formatter.getFieldLabel(name)
}
