import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useDialogs } from '@/components/Dialog'
import { IconButton } from '@/components/IconButton'

export function ExpensesMenuButton() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { chooseOption } = useDialogs()

  async function openMenu(): Promise<void> {
    const routeName = await chooseOption<'SpendingSummary' | 'Settlements' | 'ExpenseRepeats' | 'ExpenseExport'>({
      title: t('modules.expenses'),
      options: [
        { value: 'SpendingSummary', label: t('expenses.summary.title'), icon: 'bar-chart-2' },
        { value: 'Settlements', label: t('expenses.settlement.history'), icon: 'check-circle' },
        { value: 'ExpenseRepeats', label: t('expenses.repeat.title'), icon: 'repeat' },
        { value: 'ExpenseExport', label: t('expenses.export.title'), icon: 'share' },
      ],
    })
    if (routeName) navigation.navigate(routeName)
  }

  return <IconButton icon="more-horizontal" label={t('expenses.menu')} onPress={openMenu} />
}
