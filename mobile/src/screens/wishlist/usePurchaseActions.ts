import { useNavigation } from '@react-navigation/native'
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics'
import { useTranslation } from 'react-i18next'

import { useWishlistStatusWriter, type WishlistItem } from '@/api/wishlist'
import { useDialogs } from '@/components/Dialog'
import { showErrorToast, showToast } from '@/components/Toast'
import { useAction } from '@/hooks/useAction'
import { usePermissions } from '@/hooks/usePermissions'
import { useAccount } from '@/sync/contexts'

/** Marks an item bought or wanted again, with the questions that go with each. Both report their own errors. */
export function usePurchaseActions(item: WishlistItem): { buyItem(): void; undoPurchase(): void } {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { userId } = useAccount()
  const { canEdit } = usePermissions()
  const { confirmAction } = useDialogs()
  const { markBought, markWanted } = useWishlistStatusWriter()

  async function offerExpense(): Promise<void> {
    const isOfferAccepted =
      canEdit('expenses') &&
      (await confirmAction({
        title: t('wishlist.offerTitle'),
        message: t('wishlist.offerMessage', { title: item.title }),
        confirmLabel: t('wishlist.logExpense'),
        cancelLabel: t('wishlist.notNow'),
      }))
    if (isOfferAccepted) return navigation.navigate('ExpenseForm', { wishlistItem: item })
    showToast(t('wishlist.markedBought'), {
      label: t('wishlist.undo'),
      onPress: () => void markWanted(item, userId).catch(showErrorToast),
    })
  }

  async function undoPurchase(): Promise<void> {
    const isConfirmed =
      !item.expenseId ||
      (await confirmAction({
        title: t('wishlist.unlinkTitle'),
        message: t('wishlist.unlinkMessage'),
        confirmLabel: t('wishlist.markWanted'),
      }))
    if (isConfirmed) await markWanted(item, item.boughtBy)
  }

  const purchase = useAction(() =>
    markBought(item).then(() => {
      void notificationAsync(NotificationFeedbackType.Success)
      void offerExpense()
    }, showErrorToast)
  )

  return {
    buyItem: purchase.run,
    undoPurchase: () => void undoPurchase().catch(showErrorToast),
  }
}
