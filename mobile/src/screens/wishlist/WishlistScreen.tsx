import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { AlreadyBoughtNotices } from './AlreadyBoughtNotices'
import { WishlistRow } from './WishlistRow'
import { buildWishlistRows, type WishlistListRow } from './wishlistRows'
import { useWishlist } from '@/api/wishlist'
import { RowCardSegment } from '@/components/Card'
import { ChildAvatar } from '@/components/ChildAvatar'
import { ChildFilterChips } from '@/components/ChildFilterChips'
import { ChoiceChipBar } from '@/components/ChoiceChip'
import { EmptyState } from '@/components/EmptyState'
import { FloatingButton } from '@/components/FloatingButton'
import { ListRow } from '@/components/ListRow'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenList } from '@/components/ScreenList'
import { spacing } from '@/constants/layout'
import { useChildNames } from '@/hooks/useChildNames'
import { usePermissions } from '@/hooks/usePermissions'
import type { ScreenProps } from '@/navigation/routes'

export function WishlistScreen({ route, navigation }: ScreenProps<'Wishlist'>) {
  const { t } = useTranslation()
  const { children, findChild } = useChildNames()
  const [childId, setChildId] = useState(route.params?.childId)
  const selectedChild = findChild(childId)
  const query = useWishlist()
  const rows = buildWishlistRows(selectedChild ? [selectedChild] : children, query.data ?? [])
  const canAdd = usePermissions().canEdit('wishlist') && children.length > 0
  const addAction = {
    label: t('wishlist.add'),
    onPress: () => navigation.navigate('WishlistForm', { childId: selectedChild?.id }),
  }

  const header = (
    <>
      <AlreadyBoughtNotices />
      {children.length > 1 && (
        <View style={styles.filter}>
          <ChoiceChipBar>
            <ChildFilterChips childId={selectedChild?.id} onChange={setChildId} />
          </ChoiceChipBar>
        </View>
      )}
    </>
  )
  const emptyState =
    children.length === 0 ? (
      <NoChildrenState />
    ) : (
      <EmptyState
        icon="gift"
        title={t('wishlist.emptyTitle')}
        message={t('wishlist.emptyMessage')}
        action={canAdd ? { ...addAction, icon: 'plus' } : undefined}
      />
    )

  return (
    <Screen header={<ScreenHeader title={t('modules.wishlist')} />}>
      <ScreenList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item, index }) => <WishlistSegment row={item} isFirst={index === 0} />}
        ListHeaderComponent={header}
        ListEmptyComponent={<QueryContent query={query}>{() => emptyState}</QueryContent>}
        onRefresh={query.refetch}
        hasFloatingButton={canAdd}
      />
      {canAdd && <FloatingButton {...addAction} />}
    </Screen>
  )
}

function WishlistSegment({ row, isFirst }: { row: WishlistListRow; isFirst: boolean }) {
  const { t } = useTranslation()
  if (row.type === 'item') {
    return (
      <RowCardSegment isFirst={false} isLast={row.isLast}>
        <WishlistRow item={row.item} />
      </RowCardSegment>
    )
  }
  return (
    <View style={!isFirst && styles.laterCard}>
      <RowCardSegment isFirst isLast={false}>
        <ListRow
          leading={<ChildAvatar childId={row.child.id} />}
          title={row.child.name}
          subtitle={t('wishlist.wantedCount', { count: row.wantedCount })}
        />
      </RowCardSegment>
    </View>
  )
}

function NoChildrenState() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { isParent } = usePermissions()
  return (
    <EmptyState
      icon="gift"
      title={t('wishlist.emptyTitle')}
      message={t('wishlist.noChildrenMessage')}
      action={
        isParent
          ? { label: t('children.add'), icon: 'plus', onPress: () => navigation.navigate('ChildForm') }
          : undefined
      }
    />
  )
}

const styles = StyleSheet.create({
  filter: { paddingBottom: spacing.md },
  laterCard: { paddingTop: spacing.md },
})
