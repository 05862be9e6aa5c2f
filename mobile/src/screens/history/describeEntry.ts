import { t } from 'i18next'

import { describeChanges, quoteText, type EntryFormatter } from './describeChanges'
import { describeMove } from './describeMove'
import type { ActivityEntryRead } from '@/api/schema'
import { history } from '@/i18n/en/history'
import { formatDate, formatDateOfInstant } from '@/utils/formatDates'

export interface EntryDescription {
  sentence: string
  details: string[]
}

interface Phrase {
  key: keyof typeof history.sentences
  values?: Record<string, string>
  /** By default an update lists its changes. */
  details?: string[]
}

const PHRASES_BY_ACTION: Partial<Record<string, Phrase['key']>> = {
  'event.created': 'eventAdded',
  'family.created': 'familyCreated',
  'invite.created': 'invited',
  'invite.withdrawn': 'inviteRevoked',
  'profile.updated': 'profileChanged',
  'request.created': 'requestSent',
  'timeline_entry.created': 'updateShared',
}

/** Puts an entry of the change history into one plain sentence, with a line for each further change. */
export function describeEntry(entry: ActivityEntryRead, formatter: EntryFormatter): EntryDescription {
  const { action, actorId, recordType, changes } = entry
  const { key, values, details } = findSpecificPhrase(entry, formatter) ?? {
    key: PHRASES_BY_ACTION[`${recordType}.${action}`] ?? action,
  }
  const actor = actorId ? formatter.getActorName(actorId) : t('common.appName')
  const slots = { actor, subject: describeSubject(entry), from: '', to: '', member: '', date: '', ...values }
  return {
    sentence: t(`history.sentences.${key}`, slots),
    details: details ?? (action === 'updated' ? describeChanges(changes, formatter) : []),
  }
}

function describeSubject({ recordType, label, changes }: ActivityEntryRead): string {
  if (!(recordType in history.named)) return t('history.unnamed.other')
  const type = recordType as keyof typeof history.named
  if (!label) return t(`history.unnamed.${type}`)
  const occurrenceDate = changes.occurrenceDate?.to as string | undefined
  if (occurrenceDate) return t('history.occurrence', { label, date: formatDate(occurrenceDate, 'short') })
  return t(`history.named.${type}`, { label: label.replace(/\s+/g, ' ') })
}

function findSpecificPhrase(entry: ActivityEntryRead, formatter: EntryFormatter): Phrase | undefined {
  const { action, recordType, recordId, label, changes } = entry
  if (recordType === 'settlement') {
    const balances = (changes.balances?.to ?? []) as { amount: string; currency: string }[]
    return { key: action === 'created' ? 'settled' : 'reopened', details: balances.map(formatter.formatBalance) }
  }
  if (recordType === 'packing_item' && action === 'created' && label) {
    return { key: 'packingItemAdded', values: { subject: label } }
  }
  // The actor is the parent who approved the holiday, not the one who asked for it.
  if (changes.sourceRequestId) return { key: 'holidayAdded' }
  if (changes.responseNote) return { key: action, details: [quoteText(changes.responseNote.to)] }
  if (action !== 'updated') return undefined

  switch (recordType) {
    case 'event':
      return findEventPhrase(entry, formatter)
    case 'expense':
      return findExpensePhrase(entry)
    case 'family':
      return findFamilyPhrase(entry)
    case 'membership':
      return { key: 'levelsChanged', values: { member: formatter.getObjectName(recordId) } }
    case 'packing_item':
      return changes.packedAt && { key: changes.packedAt.to ? 'packed' : 'unpacked', details: [] }
    case 'wishlist_item':
      return changes.status && { key: changes.status.to === 'bought' ? 'bought' : 'wanted' }
  }
}

function findEventPhrase({ changes }: ActivityEntryRead, formatter: EntryFormatter): Phrase | undefined {
  if (changes.isDeleted) return { key: changes.isDeleted.to ? 'deleted' : 'restored', details: [] }
  const move = describeMove(changes)
  return move && { key: 'moved', values: move.values, details: describeChanges(move.otherChanges, formatter) }
}

function findExpensePhrase({ changes: { question, answer, repeat } }: ActivityEntryRead): Phrase | undefined {
  if (question) return question.to ? { key: 'asked', details: [quoteText(question.to)] } : { key: 'questionWithdrawn' }
  if (answer) return { key: 'answered', details: [quoteText(answer.to)] }
  return repeat && { key: 'repeatStopped', details: [] }
}

function findFamilyPhrase({ changes: { deletionDueAt, unlocked } }: ActivityEntryRead): Phrase {
  if (deletionDueAt?.to)
    return { key: 'deletionScheduled', values: { date: formatDateOfInstant(deletionDueAt.to as string, 'medium') } }
  if (deletionDueAt) return { key: 'deletionCancelled' }
  if (unlocked) return { key: unlocked.to ? 'familyUnlocked' : 'familyLocked' }
  return { key: 'familyChanged' }
}
