import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { FailedWriteCard } from './FailedWriteCard'
import { EmptyState } from '@/components/EmptyState'
import { Notice } from '@/components/Notice'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenList } from '@/components/ScreenList'
import { spacing } from '@/constants/layout'
import { useFilteredWrites } from '@/sync/useWrites'

export function NotSentScreen() {
  const { t } = useTranslation()
  const failedWrites = useFilteredWrites((write) => write.status === 'failed')
  const pendingCount = useFilteredWrites((write) => write.status === 'pending').length
  const pendingNotice = (
    <View style={styles.item}>
      <Notice tone="neutral" icon="clock" message={t('sync.pendingCount', { count: pendingCount })} />
    </View>
  )

  return (
    <Screen header={<ScreenHeader title={t('sync.title')} />}>
      <ScreenList
        data={failedWrites}
        keyExtractor={(write) => write.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <FailedWriteCard write={item} />
          </View>
        )}
        ListHeaderComponent={pendingCount > 0 ? pendingNotice : null}
        ListEmptyComponent={<EmptyState icon="check" title={t('sync.emptyTitle')} message={t('sync.emptyMessage')} />}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md },
})
