import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ChatSkeleton } from './ChatSkeleton'
import { ThreadAvatar } from './ThreadAvatar'
import { useThreadDescription } from './useThreadDescription'
import { useThreads } from '@/api/messages'
import type { ThreadRead } from '@/api/schema'
import { useDialogs } from '@/components/Dialog'
import { IconButton } from '@/components/IconButton'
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
  const readersButton = thread.kind === 'family' && <ReadersButton audience={audience} />
  return <ScreenHeader title={title} subtitle={audience} leading={avatar} actions={readersButton} />
}

/** The header truncates a long list of readers, so this shows all of it. */
function ReadersButton({ audience }: { audience: string }) {
  const { t } = useTranslation()
  const { chooseOption } = useDialogs()
  const title = t('messages.readers.title')
  const showReaders = () => chooseOption({ title, message: audience, options: [], cancelLabel: t('common.close') })
  return <IconButton icon="info" label={title} onPress={showReaders} />
}
