import { useMemo } from 'react'

import { useMembership } from './contexts'
import { createRecordWriter, type RecordResource, type RecordWriter } from './recordWriter'

export function useRecordWriter<Values extends object>(resource: RecordResource<Values>): RecordWriter<Values> {
  const { queue } = useMembership()
  return useMemo(() => createRecordWriter(queue, resource), [queue, resource])
}
