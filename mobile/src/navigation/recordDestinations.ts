import type { Destination } from './routes'

interface RecordDestinations {
  getDetail(recordId: string): Destination
  getForm?(recordId: string): Destination
}

/** Where a record opens from "Not sent", notifications, activity and search. Keyed by the server's record type. */
export const destinationsByRecordType: Record<string, RecordDestinations | undefined> = {
  thread: { getDetail: (threadId) => ({ name: 'Chat', params: { threadId } }) },
  timeline_entry: {
    getDetail: (entryId) => ({ name: 'TimelineEntry', params: { entryId } }),
    getForm: (entryId) => ({ name: 'TimelineForm', params: { entryId } }),
  },
  document: {
    getDetail: (documentId) => ({ name: 'Document', params: { documentId } }),
    getForm: (documentId) => ({ name: 'DocumentForm', params: { documentId } }),
  },
  contact: {
    getDetail: (contactId) => ({ name: 'Contact', params: { contactId } }),
    getForm: (contactId) => ({ name: 'ContactForm', params: { contactId } }),
  },
  event: {
    getDetail: (eventId) => ({ name: 'EventDetail', params: { eventId } }),
    getForm: (eventId) => ({ name: 'EventForm', params: { eventId } }),
  },
  membership: { getDetail: (userId) => ({ name: 'Member', params: { userId } }) },
  family: { getDetail: () => ({ name: 'FamilySettings', params: undefined }) },
  child: {
    getDetail: (childId) => ({ name: 'ChildProfile', params: { childId } }),
    getForm: (childId) => ({ name: 'ChildForm', params: { childId } }),
  },
  packing_item: {
    getDetail: () => ({ name: 'PackingList', params: undefined }),
    getForm: (itemId) => ({ name: 'PackingItemForm', params: { itemId } }),
  },
  request: { getDetail: (requestId) => ({ name: 'RequestDetail', params: { requestId } }) },
  expense: {
    getDetail: (expenseId) => ({ name: 'ExpenseDetail', params: { expenseId } }),
    getForm: (expenseId) => ({ name: 'ExpenseForm', params: { expenseId } }),
  },
  settlement: { getDetail: () => ({ name: 'Settlements', params: undefined }) },
  wishlist_item: {
    getDetail: (itemId) => ({ name: 'WishlistItem', params: { itemId } }),
    getForm: (itemId) => ({ name: 'WishlistForm', params: { itemId } }),
  },
}
