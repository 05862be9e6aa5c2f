import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { HighlightedText } from './HighlightedText'
import type { SearchResultRead } from '@/api/schema'
import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import { useMembers } from '@/hooks/useMembers'
import { formatDateOfInstant, formatTime } from '@/utils/formatDates'

interface MessageResultSheetProps {
  message: SearchResultRead
  query: string
  onHidden(): void
}

/** Shows the whole message, because its conversation opens at the latest one. */
export function MessageResultSheet({ message, query, onHidden }: MessageResultSheetProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const name = useMembers().getMemberName(message.authorId)
  const [outcome, setOutcome] = useState<'close' | 'openConversation'>()

  function finishClosing(): void {
    onHidden()
    if (outcome === 'openConversation') navigation.navigate('Chat', { threadId: message.threadId! })
  }

  return (
    <Sheet
      isVisible={!outcome}
      title={t('search.messageFrom', { name })}
      onClose={() => setOutcome('close')}
      onHidden={finishClosing}
    >
      <Text variant="caption">
        {formatDateOfInstant(message.createdAt, 'weekdayLong')}, {formatTime(message.createdAt)}
      </Text>
      <HighlightedText text={message.text} query={query} selectable />
      <Button label={t('search.openConversation')} variant="secondary" onPress={() => setOutcome('openConversation')} />
      <Button label={t('common.close')} variant="plain" isCompact onPress={() => setOutcome('close')} />
    </Sheet>
  )
}
