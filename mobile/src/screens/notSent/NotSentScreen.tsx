import { useTranslation } from 'react-i18next'

import { FailedWriteCard } from './FailedWriteCard'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { useFilteredWrites } from '@/sync/useWrites'

export function NotSentScreen() {
  const { t } = useTranslation()
  const failedWrites = useFilteredWrites((write) => write.status === 'failed')

  return (
    <Screen header={<ScreenHeader title={t('sync.title')} />}>
      <ScreenScrollView>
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
