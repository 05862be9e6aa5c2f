import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { CATEGORY_APPEARANCES } from './categories'
import { ExpenseChips } from './ExpenseChips'
import { useBalanceText } from './useBalanceText'
import { getExpenseLabel, type Expense } from '@/api/expenses'
import { IconBadge } from '@/components/IconBadge'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { spacing } from '@/constants/layout'
import { useMembers } from '@/hooks/useMembers'
import { useAccount } from '@/sync/contexts'
import { formatDate } from '@/utils/formatDates'
import { formatMoney, toHundredths } from '@/utils/money'
import { joinDetails } from '@/utils/text'

export const ExpenseRow = memo(function ExpenseRow({ expense }: { expense: Expense }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { userId } = useAccount()
  const { getMemberName } = useMembers()
  const getBalanceText = useBalanceText()
  const { payerId, counterpartyId, currency, runningBalance } = expense
  const payerText =
    payerId === userId ? t('expenses.paidByYou') : t('expenses.paidBy', { name: getMemberName(payerId) })
  const shareLabel =
    counterpartyId === userId ? t('expenses.yourShare') : t('expenses.shareOf', { name: getMemberName(counterpartyId) })

  return (
    <Touchable onPress={() => navigation.navigate('ExpenseDetail', { expenseId: expense.id })} style={styles.row}>
      <IconBadge {...CATEGORY_APPEARANCES[expense.category]} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="rowTitle" numberOfLines={3} style={styles.title}>
            {getExpenseLabel(expense)}
          </Text>
          <Text variant="rowTitle">{formatMoney(expense.amount, currency)}</Text>
        </View>
        <View style={styles.line}>
          <Text variant="caption">{joinDetails(formatDate(expense.date, 'short'), payerText)}</Text>
          <Text variant="caption">
            {counterpartyId ? `${shareLabel} ${formatMoney(expense.owedAmount, currency)}` : t('expenses.notInBalance')}
          </Text>
          <ExpenseChips expense={expense} />
          {runningBalance && (
            <Text variant="caption" color="primary" style={styles.runningBalance}>
              {toHundredths(runningBalance.amount) === 0
                ? t('expenses.balance.runningAllSquare')
                : t('expenses.balance.running', getBalanceText(runningBalance))}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  runningBalance: { marginLeft: 'auto' },
})
