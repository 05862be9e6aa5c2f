import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { useBalanceText } from './useBalanceText'
import { balanceQuery } from '@/api/expenses'
import { SummaryTile } from '@/components/Tile'

/** The balance on Today: one tile per currency. */
export function BalanceTiles({ isHiddenWhenZero }: { isHiddenWhenZero: boolean }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const getBalanceText = useBalanceText()
  const balances = useQuery(balanceQuery).data?.items
  const openExpenses = () => navigation.navigate('Tabs', { screen: 'Expenses' })

  if (balances?.length === 0 && !isHiddenWhenZero) {
    return (
      <SummaryTile
        caption={t('expenses.balance.title')}
        value={t('expenses.balance.allSquare')}
        onPress={openExpenses}
      />
    )
  }
  return balances
    ?.map(getBalanceText)
    .map((text, index) => (
      <SummaryTile key={index} caption={t('expenses.balance.owes', text)} value={text.amount} onPress={openExpenses} />
    ))
}
