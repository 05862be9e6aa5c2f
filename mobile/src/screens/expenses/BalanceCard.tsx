import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SettleUpButton } from './SettleUpButton'
import { useBalanceText } from './useBalanceText'
import { balanceQuery, NO_FILTER, type ExpenseFilter } from '@/api/expenses'
import { defineSettlementPreviewQuery } from '@/api/settlements'
import { Card } from '@/components/Card'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'
import { useFontScale } from '@/hooks/useFontScale'
import { usePermissions } from '@/hooks/usePermissions'
import { useFilteredWrites } from '@/sync/useWrites'
import { joinDetails } from '@/utils/text'

/** Shows the server's balance, which is the same on both parents' phones. Queued writes are only counted. */
export function BalanceCard({ filter }: { filter: ExpenseFilter }) {
  const { t } = useTranslation()
  const colors = useColors()
  const { isParent } = usePermissions()
  const { isLargeText } = useFontScale()
  const getBalanceText = useBalanceText()
  const balances = useQuery(balanceQuery).data?.items
  const preview = useQuery({ ...defineSettlementPreviewQuery(NO_FILTER), enabled: isParent }).data
  const pendingWrites = useFilteredWrites(
    (write) => write.scope === 'expenses' && write.channel === 'record' && write.status === 'pending'
  )
  if (!balances) return null

  const sourceCount = preview?.expenseIds.length ?? 0
  const pendingCount = new Set(pendingWrites.map((write) => write.recordId)).size
  const details = joinDetails(
    sourceCount > 0 && t('expenses.balance.sourceCount', { count: sourceCount }),
    pendingCount > 0 && t('expenses.balance.pendingCount', { count: pendingCount })
  )
  const settleUpButton = isParent && <SettleUpButton filter={filter} />

  return (
    <Card style={[!isLargeText && styles.compactCard, { backgroundColor: colors.primary }]}>
      <View style={styles.row}>
        <View style={styles.lines}>
          {balances.length === 0 && (
            <BalanceLine caption={t('expenses.balance.title')} value={t('expenses.balance.allSquare')} isProminent />
          )}
          {balances.map((balance, index) => {
            const text = getBalanceText(balance)
            const caption = t('expenses.balance.owes', text)
            return <BalanceLine key={index} caption={caption} value={text.amount} isProminent={balances.length === 1} />
          })}
        </View>
        {!isLargeText && settleUpButton}
      </View>
      {details ? (
        <Text variant="caption" color="onPrimary" maxFontSizeMultiplier={1.5}>
          {details}
        </Text>
      ) : null}
      {isLargeText && settleUpButton}
    </Card>
  )
}

function BalanceLine({ caption, value, isProminent }: { caption: string; value: string; isProminent: boolean }) {
  return (
    <View accessible role="group" aria-label={`${caption} ${value}`}>
      <Text variant="button" color="onPrimary" maxFontSizeMultiplier={1.5}>
        {caption}
      </Text>
      <Text variant={isProminent ? 'display' : 'title'} color="onPrimary" maxFontSizeMultiplier={1.2}>
        {value}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  compactCard: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.sm },
  lines: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
})
