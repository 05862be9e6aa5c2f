import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { CATEGORY_APPEARANCES } from './categories'
import { defineSpendingQuery, getSpendingPeriod } from '@/api/spending'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { radii, spacing } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'
import { useFamily } from '@/hooks/useFamily'
import { useToday } from '@/hooks/useToday'
import { formatDate } from '@/utils/formatDates'
import { formatMoney, sortByAmount, toHundredths } from '@/utils/money'

const LEGEND_ENTRY_COUNT = 3

/** This month's spending in one currency, preferably the family's. It opens the full summary. */
export function MonthCard() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const colors = useColors()
  const today = useToday()
  const family = useFamily()
  const { data } = useQuery(defineSpendingQuery(getSpendingPeriod(today, 0)))
  if (!data) return null

  const candidates = data.items.filter(({ month }) => today.startsWith(month))
  const spending = candidates.find(({ currency }) => currency === family.currency) ?? candidates[0]
  const currency = spending?.currency ?? family.currency
  const categories = sortByAmount(spending?.categories ?? [])
  const text = { month: formatDate(today, 'month'), amount: formatMoney(spending?.amount ?? '0.00', currency) }

  return (
    <Touchable aria-label={t('expenses.summary.open', text)} onPress={() => navigation.navigate('SpendingSummary')}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <Text variant="rowTitle" style={styles.month}>
            {text.month}
          </Text>
          <View style={styles.total}>
            <Text variant="rowTitle">{text.amount}</Text>
            <Icon name="chevron-right" size={18} color="textTertiary" />
          </View>
        </View>
        {spending && (
          <>
            <View style={styles.bar}>
              {categories.map(({ category, amount }) => {
                const backgroundColor = colors[CATEGORY_APPEARANCES[category].tone]
                return (
                  <View key={category} style={[styles.segment, { flexGrow: toHundredths(amount), backgroundColor }]} />
                )
              })}
            </View>
            <View style={styles.legend}>
              {categories.slice(0, LEGEND_ENTRY_COUNT).map(({ category, amount }) => (
                <View key={category}>
                  <Text variant="label" color={CATEGORY_APPEARANCES[category].tone}>
                    {t(`fieldValues.${category}`)}
                  </Text>
                  <Text variant="caption">{formatMoney(amount, currency)}</Text>
                </View>
              ))}
            </View>
          </>
        )}
      </Card>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: 14 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  month: { flexGrow: 1, paddingRight: spacing.sm },
  total: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, rowGap: spacing.xs },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 12, flexBasis: 12, borderRadius: radii.pill },
})
