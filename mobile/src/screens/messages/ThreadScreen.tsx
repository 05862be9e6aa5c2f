import type { ReactNode } from 'react'

import { ChatSkeleton } from './ChatSkeleton'
import { ReadersButton } from './ReadersButton'
import { ThreadAvatar } from './ThreadAvatar'
import { useThreadDescription } from './useThreadDescription'
import { useThreads } from '@/api/messages'
import type { ThreadRead } from '@/api/schema'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { selectRecord } from '@/sync/useOverlaidList'

interface ThreadScreenProps {
  threadId: string
  offlineMessage?: string
  children(thread: ThreadRead): ReactNode
}

/** Loads a thread, and frames `children` with a header that names its readers. */
export function ThreadScreen({ threadId, offlineMessage, children }: ThreadScreenProps) {
  const { data, error, refetch } = useThreads()
  const query = selectRecord({ data, error, refetch }, threadId)
  if (query.data) {
    return (
      <Screen key={threadId} header={<ThreadHeader thread={query.data} />} offlineMessage={offlineMessage}>
        {children(query.data)}
      </Screen>
    )
  }
  return (
    <Screen header={<ScreenHeader />}>
      <ScreenScrollView>
        <QueryContent query={query} skeleton={<ChatSkeleton />}>
          {() => null}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  )
}

function ThreadHeader({ thread }: { thread: ThreadRead }) {
  const { title, audience, otherUserId } = useThreadDescription(thread)
  const avatar = <ThreadAvatar otherUserId={otherUserId} size={40} />
  const readersButton = thread.kind === 'family' && <ReadersButton readerIds={thread.readerIds} />
  return <ScreenHeader title={title} subtitle={audience} leading={avatar} actions={readersButton} />
}
