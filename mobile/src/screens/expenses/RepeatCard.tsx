import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useExpenseRights } from './useExpenseRights'
import { useExpenseActions, type Expense } from '@/api/expenses'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { useDialogs } from '@/components/Dialog'
import { ListRow } from '@/components/ListRow'
import { showErrorToast } from '@/components/Toast'
import { spacing } from '@/constants/layout'
import { formatDate } from '@/utils/formatDates'

/** Renders nothing unless the expense's monthly repeat is running. */
export function RepeatCard({ expense }: { expense: Expense }) {
  const { t } = useTranslation()
  const { confirmAction } = useDialogs()
  const { canStopRepeat } = useExpenseRights(expense)
  const { stopRepeat } = useExpenseActions(expense)
  if (!expense.nextRepeatDate) return null

  async function confirmStop(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('expenses.repeat.stopTitle'),
      message: t('expenses.repeat.stopMessage'),
      confirmLabel: t('expenses.repeat.stopConfirm'),
    })
    if (isConfirmed) await stopRepeat().catch(showErrorToast)
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon="repeat"
        title={t('expenses.repeat.nextOn', { date: formatDate(expense.nextRepeatDate, 'medium') })}
        subtitle={t('expenses.repeat.copyNote')}
      />
      {canStopRepeat && (
        <Button
          label={t('expenses.repeat.stop')}
          variant="secondary"
          isCompact
          onPress={confirmStop}
          style={styles.button}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
  button: { marginBottom: spacing.lg },
})
