import { useTranslation } from 'react-i18next'

import { FailedWriteCard } from './FailedWriteCard'
import { EmptyState } from '@/components/EmptyState'
import { Notice } from '@/components/Notice'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { useFilteredWrites } from '@/sync/useWrites'

export function NotSentScreen() {
  const { t } = useTranslation()
  const failedWrites = useFilteredWrites((write) => write.status === 'failed')
  const pendingCount = useFilteredWrites((write) => write.status === 'pending').length

  return (
    <Screen header={<ScreenHeader title={t('sync.title')} />}>
      <ScreenScrollView>
        {pendingCount > 0 && (
          <Notice tone="neutral" icon="clock" message={t('sync.pendingCount', { count: pendingCount })} />
        )}
        {failedWrites.length === 0 && (
          <EmptyState icon="check" title={t('sync.emptyTitle')} message={t('sync.emptyMessage')} />
        )}
        {failedWrites.map((write) => (
          <FailedWriteCard key={write.id} write={write} />
        ))}
      </ScreenScrollView>
    </Screen>
  )
}
