import i18next, { t, type ParseKeys } from 'i18next'

import { useChildNames } from './useChildNames'
import { useHomes } from './useHomes'
import { useMembers } from './useMembers'
import { toDateString } from '@/utils/dates'
import { formatDate, formatTime } from '@/utils/formatDates'

/** Their values are enum members, which `fieldValues` translates. */
const ENUM_FIELDS = ['home', 'primaryHome', 'category', 'repeat', 'status']

function translateIfDefined(key: string): string | undefined {
  return i18next.exists(key) ? t(key as ParseKeys) : undefined
}

interface FieldFormatter {
  /** Undefined for a field that users never see, such as `id`. */
  getFieldLabel(field: string): string | undefined
  formatFieldValue(field: string, value: unknown): string
}

/** Puts any record's API fields into words, for "Not sent" and the change history. */
export function useFieldFormatter(): FieldFormatter {
  const homes = useHomes()
  const { formatChildNames } = useChildNames()
  const { getMemberName } = useMembers()

  function formatFieldValue(field: string, value: unknown): string {
    if (value === null || value === undefined || value === '') return t('common.notSet')
    if (typeof value === 'boolean') return value ? t('common.yes') : t('common.no')
    if (field === 'childId' || field === 'childIds')
      return formatChildNames([value].flat() as string[]) || t('common.notSet')

    const text = String(value)
    if (field === 'payerId') return getMemberName(text)
    if (field === 'payerSharePct') return `${text}%`
    if (ENUM_FIELDS.includes(field)) {
      return text === 'A' || text === 'B' ? homes[text].label : (translateIfDefined(`fieldValues.${text}`) ?? text)
    }
    if (/^date$|Date$|Until$/.test(field)) return formatDate(text, 'medium')
    if (field.endsWith('At')) return `${formatDate(toDateString(new Date(text)), 'weekdayShort')}, ${formatTime(text)}`
    return text
  }

  return { getFieldLabel: (field) => translateIfDefined(`fields.${field}`), formatFieldValue }
}
