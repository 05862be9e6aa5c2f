import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { MonthSpending } from '@/api/schema'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { spacing } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'
import { formatDate } from '@/utils/formatDates'
import { formatMoney, toHundredths } from '@/utils/money'

const MAX_BAR_HEIGHT = 112
const MIN_BAR_HEIGHT = 4

interface MonthChartProps {
  months: string[]
  /** In `currency`. A month without spending is absent. */
  spending: MonthSpending[]
  currency: string
  selectedMonth: string
  onSelect(month: string): void
}

export function MonthChart({ months, spending, currency, selectedMonth, onSelect }: MonthChartProps) {
  const { t } = useTranslation()
  const colors = useColors()
  const largestAmount = Math.max(1, ...spending.map(({ amount }) => toHundredths(amount)))

  return (
    <View role="radiogroup" aria-label={t('expenses.summary.chart')} style={styles.chart}>
      {months.map((month) => {
        const amount = spending.find((item) => item.month === month)?.amount ?? '0.00'
        const isSelected = month === selectedMonth
        const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * toHundredths(amount)) / largestAmount)
        const backgroundColor = isSelected ? colors.primary : colors.primaryTint
        return (
          <Touchable
            key={month}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatDate(`${month}-01`, 'monthYear')}, ${formatMoney(amount, currency)}`}
            onPress={() => onSelect(month)}
            style={styles.column}
          >
            <View style={styles.barSpace}>
              <View style={[styles.bar, { height, backgroundColor, borderColor: colors.primary }]} />
            </View>
            <Text
              variant="chip"
              color={isSelected ? 'primary' : 'textTertiary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {formatDate(`${month}-01`, 'monthShort')}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  column: { flex: 1, alignItems: 'center', gap: 6 },
  barSpace: { height: MAX_BAR_HEIGHT, width: '62%', justifyContent: 'flex-end' },
  bar: { borderRadius: spacing.sm, borderWidth: 1 },
})
