import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Linking, StyleSheet, View } from 'react-native'

import { AlreadyBoughtNotices } from './AlreadyBoughtNotices'
import { getLinkHost } from './links'
import { usePurchaseActions } from './usePurchaseActions'
import { WishlistChips } from './WishlistChips'
import { useWishlist, useWishlistWriter, type WishlistItem } from '@/api/wishlist'
import { Button } from '@/components/Button'
import { RowCard } from '@/components/Card'
import { ChildAvatar } from '@/components/ChildAvatar'
import { DetailSkeleton } from '@/components/DetailSkeleton'
import { Icon } from '@/components/Icon'
import { IconBadge } from '@/components/IconBadge'
import { IconButton } from '@/components/IconButton'
import { ListRow } from '@/components/ListRow'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { Text } from '@/components/Text'
import { showToast } from '@/components/Toast'
import { spacing } from '@/constants/layout'
import { useChildNames } from '@/hooks/useChildNames'
import { useConfirmedDelete } from '@/hooks/useConfirmedDelete'
import { useFamily } from '@/hooks/useFamily'
import { useMembers } from '@/hooks/useMembers'
import { usePermissions } from '@/hooks/usePermissions'
import type { ScreenProps } from '@/navigation/routes'
import { HistorySection } from '@/screens/history/HistorySection'
import { useAccount } from '@/sync/contexts'
import { selectRecord } from '@/sync/useOverlaidList'
import { formatMoney } from '@/utils/money'

export function WishlistItemScreen({ route, navigation }: ScreenProps<'WishlistItem'>) {
  const { itemId } = route.params
  const { t } = useTranslation()
  const { canEditRecord } = usePermissions()
  const query = selectRecord(useWishlist(), itemId)
  const canChange = query.data && canEditRecord('wishlist', query.data)
  const editButton = canChange && (
    <IconButton
      icon="edit-2"
      label={t('wishlist.editTitle')}
      onPress={() => navigation.navigate('WishlistForm', { itemId })}
    />
  )

  return (
    <Screen header={<ScreenHeader actions={editButton} />}>
      <ScreenScrollView onRefresh={query.refetch}>
        <AlreadyBoughtNotices />
        <QueryContent query={query} skeleton={<DetailSkeleton />}>
          {(item) => (
            <>
              <View style={styles.heading}>
                <IconBadge icon="gift" />
                <Text variant="title" role="heading" isCentered>
                  {item.title}
                </Text>
                <WishlistChips item={item} />
              </View>
              <ItemDetails item={item} />
              <PurchaseButtons item={item} />
              <HistorySection recordId={item.id} />
              {canChange && <DeleteButton item={item} />}
            </>
          )}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  )
}

function ItemDetails({ item: { childId, createdBy, estPrice, url, expenseId } }: { item: WishlistItem }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { currency } = useFamily()
  const { canView } = usePermissions()
  const { formatChildNames } = useChildNames()
  const { getNameOrYouInSentence } = useMembers()

  return (
    <RowCard>
      <ListRow
        leading={<ChildAvatar childId={childId} />}
        title={t('wishlist.forChild', { name: formatChildNames([childId]) })}
        subtitle={t('wishlist.addedBy', { name: getNameOrYouInSentence(createdBy) })}
      />
      {estPrice && <ListRow icon="tag" title={formatMoney(estPrice, currency)} subtitle={t('fields.estPrice')} />}
      {url && (
        <ListRow
          icon="link"
          title={getLinkHost(url)}
          subtitle={t('fields.url')}
          trailing={<Icon name="external-link" color="textTertiary" />}
          onPress={() => Linking.openURL(url).catch(() => showToast(t('wishlist.linkFailed')))}
        />
      )}
      {expenseId && canView('expenses') && (
        <ListRow
          icon="credit-card"
          title={t('wishlist.viewExpense')}
          onPress={() => navigation.navigate('ExpenseDetail', { expenseId })}
        />
      )}
    </RowCard>
  )
}

function PurchaseButtons({ item }: { item: WishlistItem }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { userId } = useAccount()
  const { isParent, canEdit } = usePermissions()
  const { buyItem, undoPurchase } = usePurchaseActions(item)
  const isBuyer = item.boughtBy === userId

  if (!canEdit('wishlist')) return null
  if (item.status === 'wanted') return <Button icon="check" label={t('wishlist.markBought')} onPress={buyItem} />
  return (
    <>
      {isBuyer && !item.expenseId && canEdit('expenses') && (
        <Button
          label={t('wishlist.logExpense')}
          onPress={() => navigation.navigate('ExpenseForm', { wishlistItem: item })}
        />
      )}
      {(isBuyer || isParent) && <Button label={t('wishlist.markWanted')} variant="secondary" onPress={undoPurchase} />}
    </>
  )
}

function DeleteButton({ item }: { item: WishlistItem }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { deleteRecord } = useWishlistWriter()
  const confirmDelete = useConfirmedDelete()

  async function deleteItem(): Promise<void> {
    const isDeleted = await confirmDelete({
      recordId: item.id,
      label: item.title,
      deleteRecord: () => deleteRecord(item),
    })
    if (isDeleted) navigation.goBack()
  }

  return <Button label={t('wishlist.deleteItem')} variant="plainDanger" onPress={deleteItem} />
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
})
