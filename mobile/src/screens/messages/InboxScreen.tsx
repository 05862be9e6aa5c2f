import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { ThreadRow } from './ThreadRow'
import { useThreads } from '@/api/messages'
import { RowCard } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { TabHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { useMembers } from '@/hooks/useMembers'
import { PermissionCard } from '@/screens/notifications/PermissionCard'

export function InboxScreen() {
  const { t } = useTranslation()
  const threadsResult = useThreads()
  // A family without other members consists of its owner, who can invite.
  const isAlone = useMembers().activeMembers.length === 1

  return (
    <Screen header={<TabHeader title={t('modules.messages')} />} offlineMessage={t('messages.offline')}>
      <ScreenScrollView onRefresh={threadsResult.refetch}>
        <QueryContent query={threadsResult}>
          {(threads) => (
            <>
              <RowCard>
                {threads.map((thread) => (
                  <ThreadRow key={thread.id} thread={thread} />
                ))}
              </RowCard>
              {isAlone ? <InvitePrompt /> : <PermissionCard />}
            </>
          )}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  )
}

function InvitePrompt() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <EmptyState
      icon="message-circle"
      title={t('messages.aloneTitle')}
      message={t('messages.aloneMessage')}
      action={{ label: t('messages.invite'), icon: 'user-plus', onPress: () => navigation.navigate('FamilySettings') }}
    />
  )
}
