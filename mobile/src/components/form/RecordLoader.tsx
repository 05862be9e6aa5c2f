import { useState, type ReactNode } from 'react'

import { QueryContent } from '../QueryContent'
import { Screen } from '../Screen'
import { ScreenHeader } from '../ScreenHeader'
import { ScreenScrollView } from '../ScreenScrollView'
import { SkeletonFields } from '../Skeleton'
import type { Loadable } from '@/sync/useOverlaidList'

interface RecordLoaderProps<Item> {
  /** The form's title, for the loading and error states. */
  title: string
  query: Loadable<Item | null>
  skeleton?: ReactNode
  children(record: Item): ReactNode
}

/**
 * Gives an edit form the first version of its record that loads, and keeps it. A save is compared with that
 * version, so it never reverts a field that someone else changed while the form was open.
 */
export function RecordLoader<Item>(props: RecordLoaderProps<Item>) {
  const { title, query, skeleton = <SkeletonFields fieldCount={4} />, children } = props
  const [record, setRecord] = useState(query.data)
  if (!record && query.data) setRecord(query.data)
  if (record) return children(record)
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScreenScrollView>
        <QueryContent query={query} skeleton={skeleton}>
          {() => null}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  )
}
