import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { CATEGORY_APPEARANCES } from './categories'
import type { MonthSpending } from '@/api/schema'
import { RowCard } from '@/components/Card'
import { ChildAvatar } from '@/components/ChildAvatar'
import { IconBadge } from '@/components/IconBadge'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'
import type { Tone } from '@/constants/colors'
import { radii, spacing } from '@/constants/layout'
import { useChildNames } from '@/hooks/useChildNames'
import { useColors } from '@/hooks/useColors'
import { useFontScale } from '@/hooks/useFontScale'
import { formatMoney, sortByAmount, toHundredths, type Amount } from '@/utils/money'

/** At a font scale of 1. If the amount would leave less for the label, it moves below it. */
const MIN_LABEL_WIDTH = 110

export function SpendingBreakdown({ spending }: { spending: MonthSpending }) {
  const { t } = useTranslation()
  const { findChild } = useChildNames()

  return (
    <>
      <Section title={t('expenses.summary.byCategory')}>
        <RowCard>
          {sortByAmount(spending.categories).map(({ category, amount }) => (
            <BreakdownRow
              key={category}
              leading={<IconBadge {...CATEGORY_APPEARANCES[category]} />}
              label={t(`fieldValues.${category}`)}
              tone={CATEGORY_APPEARANCES[category].tone}
              amount={amount}
              total={spending}
            />
          ))}
        </RowCard>
      </Section>
      <Section title={t('expenses.summary.byChild')}>
        <RowCard>
          {sortByAmount(spending.children).map(({ childId, amount }) => {
            const child = findChild(childId)
            return (
              <BreakdownRow
                key={String(childId)}
                leading={child ? <ChildAvatar childId={child.id} /> : <IconBadge icon="users" tone="neutral" />}
                label={child?.name ?? (childId ? t('expenses.summary.removedChild') : t('expenses.summary.noChild'))}
                tone={child?.tone ?? 'neutral'}
                amount={amount}
                total={spending}
              />
            )
          })}
        </RowCard>
        <Text variant="caption" style={styles.note}>
          {t('expenses.summary.divisionNote')}
        </Text>
      </Section>
    </>
  )
}

interface BreakdownRowProps {
  leading: ReactNode
  label: string
  tone: Tone
  amount: Amount
  total: MonthSpending
}

function BreakdownRow({ leading, label, tone, amount, total }: BreakdownRowProps) {
  const colors = useColors()
  const { fontScale, isLargeText } = useFontScale()
  const percentage = (100 * toHundredths(amount)) / toHundredths(total.amount)
  return (
    <View accessible style={styles.row}>
      {!isLargeText && leading}
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="rowTitle" style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
            {label}
          </Text>
          <Text variant="rowTitle">{formatMoney(amount, total.currency)}</Text>
        </View>
        <View style={[styles.bar, { backgroundColor: colors[`${tone}Tint`] }]}>
          <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors[tone] }]} />
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  content: { flex: 1, gap: 6 },
  texts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  bar: { height: 6, minWidth: 6, borderRadius: radii.pill },
  note: { paddingHorizontal: spacing.xs },
})
