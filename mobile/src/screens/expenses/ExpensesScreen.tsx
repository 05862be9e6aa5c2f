import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { BalanceCard } from './BalanceCard'
import { ExpenseFilterBar, ExpenseFilterSheet, isFilterActive } from './ExpenseFilters'
import { ExpenseList } from './ExpenseList'
import { MonthCard } from './MonthCard'
import { NO_FILTER, useExpenses } from '@/api/expenses'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { FloatingButton } from '@/components/FloatingButton'
import { IconButton } from '@/components/IconButton'
import { Screen } from '@/components/Screen'
import { TabHeader } from '@/components/ScreenHeader'
import { spacing } from '@/constants/layout'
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
      <IconButton
        icon="share"
        label={t('expenses.export.title')}
        onPress={() => navigation.navigate('ExpenseExport')}
      />
    </>
  )

  const header = (
    <View style={styles.header}>
      <BalanceCard filter={filter} />
      <MonthCard />
      <ExpenseLinks />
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

function ExpenseLinks() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const linkProps = { variant: 'surface', isCompact: true, style: styles.link } as const
  return (
    <View style={styles.links}>
      <Button
        {...linkProps}
        icon="check-circle"
        label={t('expenses.settlement.history')}
        onPress={() => navigation.navigate('Settlements')}
      />
      <Button
        {...linkProps}
        icon="repeat"
        label={t('expenses.repeat.title')}
        onPress={() => navigation.navigate('ExpenseRepeats')}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingBottom: 10 },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  link: { flexGrow: 1, paddingHorizontal: spacing.md },
})
