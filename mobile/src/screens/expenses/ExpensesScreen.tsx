import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { BalanceCard } from './BalanceCard'
import { ExpenseFilterBar, ExpenseFilterSheet, isFilterActive } from './ExpenseFilters'
import { ExpenseList } from './ExpenseList'
import { ExpensesMenuButton } from './ExpensesMenuButton'
import { MonthCard } from './MonthCard'
import { NO_FILTER, useExpenses } from '@/api/expenses'
import { EmptyState } from '@/components/EmptyState'
import { FloatingButton } from '@/components/FloatingButton'
import { IconButton } from '@/components/IconButton'
import { Screen } from '@/components/Screen'
import { TabHeader } from '@/components/ScreenHeader'
import { SkeletonBlock, SkeletonRows } from '@/components/Skeleton'
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/layout'
import { usePermissions } from '@/hooks/usePermissions'

export function ExpensesScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [filter, setFilter] = useState(NO_FILTER)
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false)
  const query = useExpenses(filter)
  const canAdd = usePermissions().canEdit('expenses')
  const isFiltered = isFilterActive(filter)
  const hasExpenses = isFiltered || Boolean(query.data?.length)
  const addAction = { label: t('expenses.add'), onPress: () => navigation.navigate('ExpenseForm') }

  const actions = hasExpenses && (
    <>
      <IconButton
        icon="filter"
        label={t('expenses.filter.title')}
        variant={isFiltered ? 'primary' : 'surface'}
        onPress={() => setIsFilterSheetOpen(true)}
      />
      <ExpensesMenuButton />
    </>
  )

  const header = (
    <View style={styles.header}>
      <BalanceCard filter={filter} />
      <MonthCard />
      <ExpenseFilterBar filter={filter} onChange={setFilter} />
    </View>
  )

  const emptyState = isFiltered ? (
    <EmptyState
      icon="filter"
      title={t('expenses.noMatchesTitle')}
      message={t('expenses.noMatchesMessage')}
      action={{ label: t('expenses.filter.clear'), onPress: () => setFilter(NO_FILTER) }}
    />
  ) : (
    <EmptyState
      icon="credit-card"
      title={t('expenses.emptyTitle')}
      message={canAdd ? t('expenses.emptyMessage') : t('expenses.emptyViewOnlyMessage')}
      action={canAdd ? { ...addAction, icon: 'plus' } : undefined}
    />
  )

  return (
    <Screen header={<TabHeader title={t('modules.expenses')} actions={actions} />}>
      <ExpenseList
        query={query}
        header={hasExpenses ? header : undefined}
        emptyState={emptyState}
        skeleton={hasExpenses ? undefined : <ExpensesSkeleton />}
        showsRunningBalance={filter.status === 'unsettled'}
        hasFloatingButton={canAdd}
      />
      {canAdd && <FloatingButton {...addAction} />}
      <ExpenseFilterSheet
        isVisible={isFilterSheetOpen}
        filter={filter}
        onChange={setFilter}
        onClose={() => setIsFilterSheetOpen(false)}
      />
    </Screen>
  )
}

function ExpensesSkeleton() {
  return (
    <>
      <View style={styles.header}>
        <SkeletonBlock height={122} radius={radii.card} />
        <SkeletonBlock height={110} radius={radii.card} />
        <SkeletonBlock width="60%" height={MIN_TOUCH_SIZE} radius={radii.pill} />
      </View>
      <SkeletonRows />
    </>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
})
