import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'

import { defineFullListQuery } from './queries'
import type { ContactCreate, ContactRead } from './schema'
import { buildQueuedRecord, type OverlayRules } from '@/sync/overlay'
import type { RecordResource, RecordWriter } from '@/sync/recordWriter'
import { useOverlaidList, type ListResult } from '@/sync/useOverlaidList'
import { useRecordWriter } from '@/sync/useRecordWriter'
import { deviceLocale } from '@/utils/locale'

type ContactValues = Required<Omit<ContactCreate, 'id'>>

export const contactsQuery = defineFullListQuery<ContactRead>('contacts', '/contacts')

const contactResource: RecordResource<ContactValues> = {
  scope: 'contacts',
  recordType: 'contact',
  path: '/contacts',
  getLabel: (contact) => contact.name,
  getReferencedIds: (contact) => contact.childIds,
}

const contactOverlayRules: OverlayRules<ContactRead> = { buildRecord: buildQueuedRecord }

const collator = new Intl.Collator(deviceLocale)

/** Sorted by name. */
export function useContacts(): ListResult<ContactRead> {
  const list = useOverlaidList(useQuery(contactsQuery), contactResource.recordType, contactOverlayRules)
  const contacts = useMemo(
    () => list.data?.slice().sort((first, second) => collator.compare(first.name, second.name)),
    [list.data]
  )
  return { ...list, data: contacts }
}

export function useContactWriter(): RecordWriter<ContactValues> {
  return useRecordWriter(contactResource)
}
