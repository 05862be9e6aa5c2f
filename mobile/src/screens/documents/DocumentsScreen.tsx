import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getCategoryOptions } from './categories'
import { DocumentRow } from './DocumentRow'
import { useDocuments } from '@/api/documents'
import type { DocumentCategory } from '@/api/schema'
import { RowCardSegment } from '@/components/Card'
import { ChildCategoryFilter, type RecordFilter } from '@/components/ChildCategoryFilter'
import { EmptyState } from '@/components/EmptyState'
import { FloatingButton } from '@/components/FloatingButton'
import { ListControls } from '@/components/ListControls'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenList } from '@/components/ScreenList'
import { SearchInput } from '@/components/SearchInput'
import { useChildNames } from '@/hooks/useChildNames'
import { usePermissions } from '@/hooks/usePermissions'
import type { ScreenProps } from '@/navigation/routes'
import { compareNewestFirst, matchesSearch } from '@/utils/records'

export function DocumentsScreen({ route, navigation }: ScreenProps<'Documents'>) {
  const { t } = useTranslation()
  const { findChild } = useChildNames()
  const [searchText, setSearchText] = useState('')
  const [filter, setFilter] = useState<RecordFilter<DocumentCategory>>({ childId: route.params?.childId })
  const query = useDocuments()
  const canAdd = usePermissions().canEdit('documents')
  const openForm = () => navigation.navigate('DocumentForm', { defaults: filter })

  const hasDocuments = Boolean(query.data?.length)
  const documents = (query.data ?? [])
    .filter(({ childId }) => !filter.childId || childId === filter.childId)
    .filter(({ category }) => !filter.category || category === filter.category)
    .filter(({ title, category, childId }) =>
      matchesSearch(searchText, [title, t(`fieldValues.${category}`), findChild(childId)?.name])
    )
    .sort(compareNewestFirst)

  const emptyState = hasDocuments ? (
    <EmptyState icon="search" title={t('documents.noMatchTitle')} message={t('documents.noMatchMessage')} />
  ) : (
    <EmptyState
      icon="file-text"
      title={t('documents.emptyTitle')}
      message={canAdd ? t('documents.emptyMessage') : t('documents.emptyViewOnlyMessage')}
      action={canAdd ? { label: t('documents.addFirst'), icon: 'plus', onPress: openForm } : undefined}
    />
  )

  return (
    <Screen header={<ScreenHeader title={t('modules.documents')} />}>
      {hasDocuments && (
        <ListControls>
          <SearchInput label={t('documents.search')} value={searchText} onChange={setSearchText} />
          <ChildCategoryFilter filter={filter} categories={getCategoryOptions()} onChange={setFilter} />
        </ListControls>
      )}
      <ScreenList
        data={documents}
        keyExtractor={(document) => document.id}
        renderItem={({ item, index }) => (
          <RowCardSegment isFirst={index === 0} isLast={index === documents.length - 1}>
            <DocumentRow document={item} />
          </RowCardSegment>
        )}
        onRefresh={query.refetch}
        hasFloatingButton={canAdd}
        ListEmptyComponent={<QueryContent query={query}>{() => emptyState}</QueryContent>}
      />
      {canAdd && <FloatingButton label={t('documents.add')} onPress={openForm} />}
    </Screen>
  )
}
