import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { CATEGORY_APPEARANCES } from './categories'
import { ExpenseStateChip, listExpenseStates } from './ExpenseStateChip'
import { useBalanceText } from './useBalanceText'
import { usePayerText } from './usePayerText'
import { useShareLabel } from './useShareLabel'
import { getExpenseLabel, type Expense } from '@/api/expenses'
import { IconBadge } from '@/components/IconBadge'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { spacing } from '@/constants/layout'
import { useFontScale } from '@/hooks/useFontScale'
import { formatDate } from '@/utils/formatDates'
import { formatMoney, toHundredths } from '@/utils/money'
import { joinDetails } from '@/utils/text'

/** At a font scale of 1. If the amount would leave less for the title, it moves below it. */
const MIN_TITLE_WIDTH = 110

interface ExpenseRowProps {
  expense: Expense
  showsRunningBalance?: boolean
  /** For a list in which every expense is settled. The row shows its share instead. */
  hidesSettledChip?: boolean
}

export const ExpenseRow = memo(function ExpenseRow({
  expense,
  showsRunningBalance,
  hidesSettledChip,
}: ExpenseRowProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const getPayerText = usePayerText()
  const { fontScale, isLargeText } = useFontScale()
  const getBalanceText = useBalanceText()
  const { payerId, runningBalance } = expense
  const state = listExpenseStates(expense).find((item) => !(hidesSettledChip && item === 'settled'))

  return (
    <Touchable onPress={() => navigation.navigate('ExpenseDetail', { expenseId: expense.id })} style={styles.row}>
      {!isLargeText && <IconBadge {...CATEGORY_APPEARANCES[expense.category]} />}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="rowTitle" numberOfLines={3} style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
            {getExpenseLabel(expense)}
          </Text>
          <Text variant="rowTitle">{formatMoney(expense.amount, expense.currency)}</Text>
        </View>
        <View style={styles.line}>
          <Text variant="caption">{joinDetails(formatDate(expense.date, 'short'), getPayerText(payerId))}</Text>
          {state ? <ExpenseStateChip state={state} /> : <OwedShare expense={expense} />}
        </View>
        {showsRunningBalance && runningBalance && (
          <Text variant="caption" color="primary">
            {toHundredths(runningBalance.amount) === 0
              ? t('expenses.balance.runningAllSquare')
              : t('expenses.balance.running', getBalanceText(runningBalance))}
          </Text>
        )}
      </View>
    </Touchable>
  )
})

/** The share of the parent who did not pay. */
function OwedShare({ expense }: { expense: Expense }) {
  const { t } = useTranslation()
  const { counterpartyId, owedAmount, currency } = expense
  const shareLabel = useShareLabel()(counterpartyId)
  return (
    <Text variant="caption">
      {counterpartyId ? `${shareLabel} ${formatMoney(owedAmount, currency)}` : t('expenses.notInBalance')}
    </Text>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  title: { flexGrow: 1, flexShrink: 1 },
})
