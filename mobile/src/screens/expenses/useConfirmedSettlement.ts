import { NotificationFeedbackType, notificationAsync } from 'expo-haptics'
import { useTranslation } from 'react-i18next'

import { useBalanceText } from './useBalanceText'
import type { SettlementPreview } from '@/api/schema'
import { useSettlementWriter } from '@/api/settlements'
import { useDialogs } from '@/components/Dialog'
import { showErrorToast, showToast } from '@/components/Toast'

/** Returns the function that states the amount, asks, and settles. It reports its own errors. */
export function useConfirmedSettlement(): (preview: SettlementPreview) => Promise<void> {
  const { t } = useTranslation()
  const { confirmAction } = useDialogs()
  const getBalanceText = useBalanceText()
  const { createSettlement, undoSettlement } = useSettlementWriter()

  return async (preview) => {
    const payments = preview.balances.map((balance) => t('expenses.settlement.pays', getBalanceText(balance)))
    const isConfirmed = await confirmAction({
      title: t('expenses.settlement.confirmTitle', { count: preview.expenseIds.length }),
      message: `${payments.join('\n') || t('expenses.settlement.nothingToPay')}\n\n${t('expenses.settlement.confirmNote')}`,
      confirmLabel: t('expenses.settlement.confirm'),
    })
    if (!isConfirmed) return
    try {
      const settlementId = await createSettlement(preview)
      void notificationAsync(NotificationFeedbackType.Success)
      showToast(t('expenses.settlement.done'), {
        label: t('expenses.settlement.undo'),
        onPress: () => void undoSettlement(settlementId).catch(showErrorToast),
      })
    } catch (error) {
      showErrorToast(error)
    }
  }
}
