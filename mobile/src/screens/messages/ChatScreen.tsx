import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'

import { Composer } from './Composer'
import { MessageList } from './MessageList'
import { ThreadScreen } from './ThreadScreen'
import { useThreads } from '@/api/messages'
import { Notice } from '@/components/Notice'
import { spacing } from '@/constants/layout'
import { useBottomInset } from '@/hooks/useBottomInset'
import { usePermissions } from '@/hooks/usePermissions'
import type { ScreenProps } from '@/navigation/routes'
import { useMembership } from '@/sync/contexts'

export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  const { threadId } = route.params
  const { t } = useTranslation()
  const bottomInset = useBottomInset()
  const isClosed = useThreads().data?.find((thread) => thread.id === threadId)?.isClosed
  const canSend = usePermissions().canEdit('messages') && !isClosed
  const { socket } = useMembership()

  useEffect(() => socket.sendOnEachConnection({ type: 'join', threadId }), [socket, threadId])

  return (
    <ThreadScreen threadId={threadId} offlineMessage={canSend ? t('messages.offline') : undefined}>
      {(thread) => (
        // The keyboard covers the composer's bottom inset, so that height needs no padding.
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.chat}>
          <MessageList thread={thread} canSend={canSend} />
          {canSend ? (
            <Composer threadId={threadId} />
          ) : (
            <View style={[styles.notice, { paddingBottom: bottomInset + spacing.md }]}>
              <Notice tone="neutral" icon="lock" message={t(isClosed ? 'messages.closed' : 'messages.viewOnly')} />
            </View>
          )}
        </KeyboardAvoidingView>
      )}
    </ThreadScreen>
  )
}

const styles = StyleSheet.create({
  chat: { flex: 1 },
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
})
