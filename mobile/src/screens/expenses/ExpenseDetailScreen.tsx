import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { CATEGORY_APPEARANCES } from './categories'
import { ExpenseShares } from './ExpenseShares'
import { ExpenseStateChip, listExpenseStates } from './ExpenseStateChip'
import { QuestionSection } from './QuestionSection'
import { RepeatCard } from './RepeatCard'
import { useExpenseRights } from './useExpenseRights'
import { getExpenseLabel, useExpense, useExpenseWriter, type Expense } from '@/api/expenses'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Chip } from '@/components/Chip'
import { ChipRow } from '@/components/ChipRow'
import { DetailSkeleton } from '@/components/DetailSkeleton'
import { PhotoTile } from '@/components/files/PhotoTile'
import { IconBadge } from '@/components/IconBadge'
import { IconButton } from '@/components/IconButton'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useChildNames } from '@/hooks/useChildNames'
import { useColors } from '@/hooks/useColors'
import { useConfirmedDelete } from '@/hooks/useConfirmedDelete'
import type { ScreenProps } from '@/navigation/routes'
import { HistorySection } from '@/screens/history/HistorySection'
import { formatDate } from '@/utils/formatDates'
import { formatMoney } from '@/utils/money'
import { joinDetails } from '@/utils/text'

export function ExpenseDetailScreen({ route }: ScreenProps<'ExpenseDetail'>) {
  const { t } = useTranslation()
  const colors = useColors()
  const query = useExpense(route.params.expenseId)
  return (
    <Screen header={<ScreenHeader actions={query.data && <EditButton expense={query.data} />} />}>
      <ScreenScrollView onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<DetailSkeleton />}>
          {(expense) => (
            <>
              <ExpenseHeading expense={expense} />
              <ExpenseShares expense={expense} />
              <QuestionSection expense={expense} />
              <RepeatCard expense={expense} />
              {expense.receiptUrl && (
                <Section title={t('expenses.receipt')}>
                  <Card style={{ backgroundColor: colors.neutralTint }}>
                    <PhotoTile area="expenses" fileUrl={expense.receiptUrl} style={styles.receipt} />
                  </Card>
                </Section>
              )}
              <HistorySection recordId={expense.id} />
              <DeleteButton expense={expense} />
            </>
          )}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  )
}

function ExpenseHeading({ expense }: { expense: Expense }) {
  const { t } = useTranslation()
  const { formatChildNames } = useChildNames()
  const { date, category, childIds } = expense
  return (
    <View style={styles.heading}>
      <IconBadge {...CATEGORY_APPEARANCES[category]} />
      <Text variant="heading" role="heading" isCentered style={styles.title}>
        {getExpenseLabel(expense)}
      </Text>
      <Text variant="display" isCentered maxFontSizeMultiplier={1.2}>
        {formatMoney(expense.amount, expense.currency)}
      </Text>
      <Text variant="caption" isCentered>
        {joinDetails(formatDate(date, 'weekdayShort'), t(`fieldValues.${category}`), formatChildNames(childIds))}
      </Text>
      <ChipRow isCentered>
        {listExpenseStates(expense).map((state) => (
          <ExpenseStateChip key={state} state={state} />
        ))}
        {expense.seriesId && <Chip icon="repeat" label={t('expenses.repeat.chip')} />}
      </ChipRow>
    </View>
  )
}

function EditButton({ expense }: { expense: Expense }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (!useExpenseRights(expense).canChange) return null
  const openForm = () => navigation.navigate('ExpenseForm', { expenseId: expense.id })
  return <IconButton icon="edit-2" label={t('expenses.editTitle')} onPress={openForm} />
}

function DeleteButton({ expense }: { expense: Expense }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { deleteRecord } = useExpenseWriter()
  const confirmDelete = useConfirmedDelete()
  if (!useExpenseRights(expense).canChange) return null

  async function deleteExpense(): Promise<void> {
    const isDeleted = await confirmDelete({
      recordId: expense.id,
      label: getExpenseLabel(expense),
      message: expense.nextRepeatDate ? t('expenses.repeat.deleteMessage') : undefined,
      deleteRecord: () => deleteRecord(expense),
    })
    if (isDeleted) navigation.goBack()
  }

  return <Button label={t('expenses.deleteExpense')} variant="plainDanger" onPress={deleteExpense} />
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs },
  title: { marginTop: spacing.xs },
  receipt: { width: 150, height: 210, alignSelf: 'center' },
})
