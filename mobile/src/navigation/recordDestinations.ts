import type { Destination } from './routes'

interface RecordDestinations {
  getDetail(recordId: string): Destination
  getForm?(recordId: string): Destination
}

/** Where a record opens from "Not sent", notifications, activity and search. Keyed by the server's record type. */
export const destinationsByRecordType: Record<string, RecordDestinations | undefined> = {
  thread: { getDetail: (threadId) => ({ name: 'Chat', params: { threadId } }) },
  child: {
    getDetail: (childId) => ({ name: 'ChildProfile', params: { childId } }),
    getForm: (childId) => ({ name: 'ChildForm', params: { childId } }),
  },
}
