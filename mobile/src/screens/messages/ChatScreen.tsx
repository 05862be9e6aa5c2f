import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'

import { Composer } from './Composer'
import { MessageList } from './MessageList'
import { ThreadAvatar } from './ThreadAvatar'
import { useThreadDescription } from './useThreadDescription'
import { useThreads } from '@/api/messages'
import type { ThreadRead } from '@/api/schema'
import { useDialogs } from '@/components/Dialog'
import { IconButton } from '@/components/IconButton'
import { Notice } from '@/components/Notice'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { spacing } from '@/constants/layout'
import { useBottomInset } from '@/hooks/useBottomInset'
import { usePermissions } from '@/hooks/usePermissions'
import type { ScreenProps } from '@/navigation/routes'
import { selectRecord } from '@/sync/useOverlaidList'

export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  const { data, error, refetch } = useThreads()
  const threadResult = selectRecord({ data, error, refetch }, route.params.threadId)
  if (threadResult.data) return <Chat key={threadResult.data.id} thread={threadResult.data} />
  return (
    <Screen header={<ScreenHeader />}>
      <ScreenScrollView>
        <QueryContent query={threadResult}>{() => null}</QueryContent>
      </ScreenScrollView>
    </Screen>
  )
}

function Chat({ thread }: { thread: ThreadRead }) {
  const { t } = useTranslation()
  const bottomInset = useBottomInset()
  const canSend = usePermissions().canEdit('messages') && !thread.isClosed
  const { title, audience, otherUserId } = useThreadDescription(thread)
  const avatar = <ThreadAvatar otherUserId={otherUserId} size={40} />
  const readersButton = thread.kind === 'family' && <ReadersButton audience={audience} />

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={audience} leading={avatar} actions={readersButton} />}
      offlineMessage={canSend ? t('messages.offline') : undefined}
    >
      {/* The keyboard covers the composer's bottom inset, so that height needs no padding. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.chat}>
        <MessageList thread={thread} />
        {canSend ? (
          <Composer threadId={thread.id} />
        ) : (
          <View style={[styles.notice, { paddingBottom: bottomInset + spacing.md }]}>
            <Notice tone="neutral" icon="lock" message={t(thread.isClosed ? 'messages.closed' : 'messages.viewOnly')} />
          </View>
        )}
      </KeyboardAvoidingView>
    </Screen>
  )
}

/** The header truncates a long list of readers, so this shows all of it. */
function ReadersButton({ audience }: { audience: string }) {
  const { t } = useTranslation()
  const { chooseOption } = useDialogs()
  const title = t('messages.readers.title')
  const showReaders = () => chooseOption({ title, message: audience, options: [], cancelLabel: t('common.close') })
  return <IconButton icon="info" label={title} onPress={showReaders} />
}

const styles = StyleSheet.create({
  chat: { flex: 1 },
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
})
