import { useTranslation } from 'react-i18next'

import { CATEGORY_APPEARANCES } from './categories'
import { questionFormSchema } from './questionForm'
import { getExpenseLabel, useExpense, useExpenseActions, type Expense } from '@/api/expenses'
import { RowCard } from '@/components/Card'
import { FormScreen } from '@/components/form/FormScreen'
import { RecordLoader } from '@/components/form/RecordLoader'
import { TextField } from '@/components/form/TextField'
import { useZodForm } from '@/components/form/useZodForm'
import { ListRow } from '@/components/ListRow'
import type { ScreenProps } from '@/navigation/routes'
import { formatMoney } from '@/utils/money'

export function QuestionFormScreen({ route: { params } }: ScreenProps<'ExpenseQuestionForm'>) {
  const { t } = useTranslation()
  return (
    <RecordLoader title={t(`expenses.question.${params.action}`)} query={useExpense(params.expenseId)}>
      {(expense) => <QuestionForm expense={expense} isAnswer={params.action === 'answer'} />}
    </RecordLoader>
  )
}

function QuestionForm({ expense, isAnswer }: { expense: Expense; isAnswer: boolean }) {
  const { t } = useTranslation()
  const { askQuestion, answerQuestion } = useExpenseActions(expense)
  const form = useZodForm(questionFormSchema, { text: '' })

  return (
    <FormScreen
      title={isAnswer ? t('expenses.question.answer') : t('expenses.question.ask')}
      submitLabel={t('expenses.question.send')}
      form={form}
      onSubmit={({ text }) => (isAnswer ? answerQuestion(text) : askQuestion(text))}
    >
      <RowCard>
        <ListRow
          {...CATEGORY_APPEARANCES[expense.category]}
          title={getExpenseLabel(expense)}
          subtitle={isAnswer ? expense.question?.text : formatMoney(expense.amount, expense.currency)}
        />
      </RowCard>
      <TextField
        control={form.control}
        name="text"
        label={isAnswer ? t('expenses.question.answerLabel') : t('expenses.question.label')}
        hint={isAnswer ? undefined : t('expenses.question.hint')}
        multiline
        autoFocus
      />
    </FormScreen>
  )
}
