import { addMonths } from 'date-fns/addMonths'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { CATEGORIES, CATEGORY_APPEARANCES } from './categories'
import { CurrencyField } from './CurrencyField'
import { createExpenseFormSchema, getExpenseFormDefaults, getOwnSharePct, type ExpenseDraft } from './expenseForm'
import { SplitFields } from './SplitFields'
import {
  getExpenseLabel,
  NO_FILTER,
  useExpense,
  useExpenses,
  useExpenseWriter,
  type ExpenseValues,
} from '@/api/expenses'
import { useWishlistStatusWriter, type WishlistItem } from '@/api/wishlist'
import { AmountField } from '@/components/form/AmountField'
import { ChildrenField } from '@/components/form/ChildrenField'
import { ChoiceField } from '@/components/form/ChoiceField'
import { DateField } from '@/components/form/DateField'
import { FormScreen } from '@/components/form/FormScreen'
import { PhotoField } from '@/components/form/PhotoField'
import { RecordLoader } from '@/components/form/RecordLoader'
import { SwitchField } from '@/components/form/SwitchField'
import { TextField } from '@/components/form/TextField'
import { useZodForm } from '@/components/form/useZodForm'
import { showErrorToast } from '@/components/Toast'
import { useChildNames } from '@/hooks/useChildNames'
import { useFamily } from '@/hooks/useFamily'
import { useMembers } from '@/hooks/useMembers'
import { usePermissions } from '@/hooks/usePermissions'
import type { ScreenProps } from '@/navigation/routes'
import { useAccount, useMembership } from '@/sync/contexts'
import { queueUploads } from '@/sync/uploads'
import { parseDate, toDateString } from '@/utils/dates'
import { formatDate } from '@/utils/formatDates'

export function ExpenseFormScreen({ route: { params } }: ScreenProps<'ExpenseForm'>) {
  if (params && 'expenseId' in params) return <EditExpenseForm expenseId={params.expenseId} />
  return <NewExpenseForm {...params} />
}

function EditExpenseForm({ expenseId }: { expenseId: string }) {
  const { t } = useTranslation()
  const { updateRecord } = useExpenseWriter()
  return (
    <RecordLoader title={t('expenses.editTitle')} query={useExpense(expenseId)}>
      {(expense) => <ExpenseForm draft={expense} isNew={false} onSave={(values) => updateRecord(expense, values)} />}
    </RecordLoader>
  )
}

function NewExpenseForm({ wishlistItem, isMonthly }: { wishlistItem?: WishlistItem; isMonthly?: boolean }) {
  const { userId } = useAccount()
  const { currency } = useFamily()
  const { children } = useChildNames()
  const { createRecord } = useExpenseWriter()
  const { markBought } = useWishlistStatusWriter()
  const lastExpense = useExpenses(NO_FILTER).data?.find((item) => item.createdBy === userId && !item.paidByGuardian)
  const childId = wishlistItem?.childId ?? (children.length === 1 ? children[0]?.id : undefined)

  const draft: ExpenseDraft = {
    title: wishlistItem?.title,
    amount: wishlistItem?.estPrice ?? undefined,
    currency,
    childIds: childId ? [childId] : [],
    payerId: userId,
    payerSharePct: lastExpense ? getOwnSharePct(lastExpense, userId) : 50,
    isMonthly,
  }

  async function saveExpense(values: ExpenseValues): Promise<void> {
    const expenseId = await createRecord(values)
    // The expense is already queued, so a failure to link it must not leave the form open for a second save.
    if (wishlistItem) await markBought(wishlistItem, expenseId).catch(showErrorToast)
  }

  return <ExpenseForm draft={draft} isNew onSave={saveExpense} />
}

interface ExpenseFormProps {
  draft: ExpenseDraft
  isNew: boolean
  onSave(values: ExpenseValues): Promise<void>
}

function ExpenseForm({ draft, isNew, onSave }: ExpenseFormProps) {
  const { t } = useTranslation()
  const { userId } = useAccount()
  const membership = useMembership()
  const { isParent } = usePermissions()
  const { otherParent } = useMembers()
  // A stored expense can be shared with a former member, or with nobody.
  const isSharedWithOtherParent = isNew || [draft.payerId, draft.counterpartyId].includes(otherParent?.userId)
  const form = useZodForm(createExpenseFormSchema(userId), getExpenseFormDefaults(draft, userId))
  const { control } = form
  const [currency, date, isMonthly] = useWatch({ control, name: ['currency', 'date', 'isMonthly'] })
  const nextRepeatDate = formatDate(toDateString(addMonths(parseDate(date), 1)), 'medium')

  async function submitExpense(values: ExpenseValues): Promise<void> {
    await queueUploads(membership, { area: 'expenses', fileUrls: [values.receiptUrl], label: getExpenseLabel(values) })
    await onSave(values)
  }

  return (
    <FormScreen title={isNew ? t('expenses.add') : t('expenses.editTitle')} form={form} onSubmit={submitExpense}>
      <AmountField
        control={control}
        name="amount"
        label={t('fields.amount')}
        currency={currency}
        isProminent
        autoFocus={isNew}
        onNext={() => form.setFocus('title')}
      />
      <TextField
        control={control}
        name="title"
        label={t('expenses.form.titleLabel')}
        placeholder={t('expenses.form.titlePlaceholder')}
        returnKeyType="done"
      />
      <ChoiceField
        control={control}
        name="category"
        label={t('fields.category')}
        options={CATEGORIES.map((value) => ({
          value,
          label: t(`fieldValues.${value}`),
          icon: CATEGORY_APPEARANCES[value].icon,
        }))}
      />
      <ChildrenField control={control} name="childIds" label={t('fields.childIds')} />
      <SplitFields control={control} otherName={isSharedWithOtherParent ? otherParent?.displayName : undefined} />
      <DateField control={control} name="date" label={t('fields.date')} />
      <PhotoField control={control} name="receiptUrl" label={t('expenses.receipt')} area="expenses" />
      <CurrencyField control={control} />
      {isNew && isParent && (
        <SwitchField
          control={control}
          name="isMonthly"
          label={t('expenses.repeat.field')}
          hint={isMonthly ? t('expenses.repeat.nextOn', { date: nextRepeatDate }) : t('expenses.repeat.fieldHint')}
        />
      )}
    </FormScreen>
  )
}
