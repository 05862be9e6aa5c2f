import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MonthChart } from './MonthChart'
import { SpendingBreakdown } from './SpendingBreakdown'
import type { MonthSpending } from '@/api/schema'
import { defineSpendingQuery, getSpendingPeriod } from '@/api/spending'
import { Card } from '@/components/Card'
import { ChoiceChip, ChoiceChipBar } from '@/components/ChoiceChip'
import { EmptyState } from '@/components/EmptyState'
import { IconButton } from '@/components/IconButton'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { SkeletonBlock, SkeletonRows } from '@/components/Skeleton'
import { Stepper } from '@/components/Stepper'
import { Text } from '@/components/Text'
import { useFamily } from '@/hooks/useFamily'
import { useToday } from '@/hooks/useToday'
import type { ScreenProps } from '@/navigation/routes'
import { formatDate, formatDateRange } from '@/utils/formatDates'
import { formatMoney } from '@/utils/money'

export function SpendingSummaryScreen({ navigation }: ScreenProps<'SpendingSummary'>) {
  const { t } = useTranslation()
  const [periodIndex, setPeriodIndex] = useState(0)
  const period = getSpendingPeriod(useToday(), periodIndex)
  const query = useQuery(defineSpendingQuery(period))
  const exportButton = (
    <IconButton icon="share" label={t('expenses.export.title')} onPress={() => navigation.navigate('ExpenseExport')} />
  )

  return (
    <Screen header={<ScreenHeader title={t('expenses.summary.title')} actions={exportButton} />}>
      <ScreenScrollView onRefresh={query.refetch}>
        <Stepper
          valueText={formatDateRange(period.startDate, period.endDate, 'monthShortYear')}
          previous={{ icon: 'arrow-left', label: t('expenses.summary.earlier') }}
          next={{ icon: 'arrow-right', label: t('expenses.summary.later'), isDisabled: periodIndex === 0 }}
          onStep={(direction) => setPeriodIndex(periodIndex + direction)}
        />
        <QueryContent query={query} skeleton={<SpendingSkeleton />}>
          {({ items }) => <PeriodSpending key={periodIndex} months={period.months} items={items} />}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  )
}

function SpendingSkeleton() {
  return (
    <>
      <Card>
        <SkeletonBlock width="30%" height={14} />
        <SkeletonBlock width="40%" height={27} />
        <SkeletonBlock height={136} />
      </Card>
      <SkeletonRows />
    </>
  )
}

function PeriodSpending({ months, items }: { months: string[]; items: MonthSpending[] }) {
  const { t } = useTranslation()
  const familyCurrency = useFamily().currency
  const currencies = [...new Set([familyCurrency, ...items.map((item) => item.currency)])]
  const [currency, setCurrency] = useState(familyCurrency)
  const [month, setMonth] = useState(months.at(-1)!)
  const spending = items.filter((item) => item.currency === currency)
  const monthSpending = spending.find((item) => item.month === month)

  if (items.length === 0) {
    return (
      <EmptyState
        icon="bar-chart-2"
        title={t('expenses.summary.emptyPeriodTitle')}
        message={t('expenses.summary.emptyPeriodMessage')}
      />
    )
  }
  return (
    <>
      {currencies.length > 1 && (
        <ChoiceChipBar>
          {currencies.map((code) => (
            <ChoiceChip key={code} label={code} isSelected={code === currency} onPress={() => setCurrency(code)} />
          ))}
        </ChoiceChipBar>
      )}
      <Card>
        <View>
          <Text variant="caption">{formatDate(`${month}-01`, 'monthYear')}</Text>
          <Text variant="title" maxFontSizeMultiplier={1.4}>
            {formatMoney(monthSpending?.amount ?? '0.00', currency)}
          </Text>
        </View>
        <MonthChart months={months} spending={spending} currency={currency} selectedMonth={month} onSelect={setMonth} />
      </Card>
      {monthSpending ? (
        <SpendingBreakdown spending={monthSpending} />
      ) : (
        <EmptyState
          icon="bar-chart-2"
          title={t('expenses.summary.emptyTitle', { month: formatDate(`${month}-01`, 'month') })}
          message={t('expenses.summary.emptyMessage')}
        />
      )}
    </>
  )
}
