import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { ChatSkeleton } from './ChatSkeleton'
import { MessageContextList } from './MessageContextList'
import { ThreadScreen } from './ThreadScreen'
import { useMessageContext } from '@/api/messageContext'
import { Button } from '@/components/Button'
import { QueryContent } from '@/components/QueryContent'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { spacing } from '@/constants/layout'
import { useBottomInset } from '@/hooks/useBottomInset'
import { useColors } from '@/hooks/useColors'
import type { ScreenProps } from '@/navigation/routes'

/** A search result among its neighbours. It marks nothing as read, because it may be far from the thread's end. */
export function MessageContextScreen({ route, navigation }: ScreenProps<'MessageContext'>) {
  const { threadId, messageId } = route.params
  const { t } = useTranslation()
  const { surface, border } = useColors()
  const paddingBottom = useBottomInset() + spacing.md
  const [anchorId, setAnchorId] = useState(messageId)
  const query = useMessageContext(anchorId)

  return (
    <ThreadScreen threadId={threadId}>
      {(thread) => (
        <>
          {query.data ? (
            <MessageContextList
              key={anchorId}
              thread={thread}
              context={query.data}
              anchorId={anchorId}
              highlightedId={messageId}
              onAnchorChange={setAnchorId}
            />
          ) : (
            <ScreenScrollView>
              <QueryContent query={query} skeleton={<ChatSkeleton />}>
                {() => null}
              </QueryContent>
            </ScreenScrollView>
          )}
          <View style={[styles.footer, { paddingBottom, backgroundColor: surface, borderColor: border }]}>
            <Button
              label={t('messages.jumpToLatest')}
              icon="chevrons-down"
              variant="secondary"
              onPress={() => navigation.navigate('Chat', { threadId })}
            />
          </View>
        </>
      )}
    </ThreadScreen>
  )
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1 },
})
