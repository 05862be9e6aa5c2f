import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { getCategoryOptions } from './categories'
import { EntryCard } from './EntryCard'
import { TimelineSkeleton } from './TimelineSkeleton'
import type { TimelineEntryRead } from '@/api/schema'
import { useTimeline, type TimelineFilter } from '@/api/timeline'
import { ChildCategoryFilter } from '@/components/ChildCategoryFilter'
import { EmptyState } from '@/components/EmptyState'
import { FloatingButton } from '@/components/FloatingButton'
import { ListControls } from '@/components/ListControls'
import { Notice } from '@/components/Notice'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenList } from '@/components/ScreenList'
import { spacing } from '@/constants/layout'
import { useChildNames } from '@/hooks/useChildNames'
import { usePermissions } from '@/hooks/usePermissions'
import type { ScreenProps } from '@/navigation/routes'

const renderEntry = ({ item }: { item: TimelineEntryRead }) => (
  <View style={styles.row}>
    <EntryCard entry={item} />
  </View>
)

export function TimelineScreen({ route, navigation }: ScreenProps<'Timeline'>) {
  const { t } = useTranslation()
  const [filter, setFilter] = useState<TimelineFilter>({ childId: route.params?.childId })
  const timeline = useTimeline(filter)
  const hasChildren = useChildNames().children.length > 0
  const canAdd = usePermissions().canEdit('timeline') && hasChildren
  const openForm = canAdd ? () => navigation.navigate('TimelineForm', { defaults: filter }) : undefined

  const footer = timeline.error ? (
    <Notice icon="cloud-off" tone="neutral" message={t('timeline.olderFailed')} onPress={timeline.loadMore} />
  ) : (
    <TimelineSkeleton />
  )

  return (
    <Screen header={<ScreenHeader title={t('modules.timeline')} />}>
      {hasChildren && (
        <ListControls>
          <ChildCategoryFilter filter={filter} categories={getCategoryOptions()} onChange={setFilter} />
        </ListControls>
      )}
      <ScreenList
        // A new filter starts at the top.
        key={JSON.stringify(filter)}
        testID="timeline-list"
        data={timeline.data}
        keyExtractor={(entry) => entry.id}
        getItemType={(entry) => entry.photoUrls.length}
        renderItem={renderEntry}
        onEndReached={timeline.loadMore}
        onEndReachedThreshold={1.5}
        onRefresh={timeline.refetch}
        hasFloatingButton={canAdd}
        ListFooterComponent={timeline.hasMore && timeline.data?.length ? footer : null}
        ListEmptyComponent={
          <QueryContent query={timeline} skeleton={<TimelineSkeleton />}>
            {() => (hasChildren ? <NoEntries filter={filter} onAdd={openForm} /> : <NoChildren />)}
          </QueryContent>
        }
      />
      {openForm && <FloatingButton label={t('timeline.add')} onPress={openForm} />}
    </Screen>
  )
}

function NoEntries({ filter, onAdd }: { filter: TimelineFilter; onAdd?(): void }) {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="image"
      title={filter.category ? t('timeline.emptyCategoryTitle') : t('timeline.emptyTitle')}
      message={onAdd ? t('timeline.emptyMessage') : t('timeline.emptyViewOnlyMessage')}
      action={onAdd && { label: t('timeline.addFirst'), icon: 'plus', onPress: onAdd }}
    />
  )
}

function NoChildren() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const openForm = () => navigation.navigate('ChildForm')
  return (
    <EmptyState
      icon="smile"
      title={t('timeline.emptyTitle')}
      message={t('timeline.needsChild')}
      action={
        usePermissions().isParent ? { label: t('children.addFirst'), icon: 'plus', onPress: openForm } : undefined
      }
    />
  )
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
})
