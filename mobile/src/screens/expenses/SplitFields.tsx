import { useWatch, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { getPayerSharePct, type ExpenseFormInput } from './expenseForm'
import { ChoiceField } from '@/components/form/ChoiceField'
import { TextField } from '@/components/form/TextField'
import { Notice } from '@/components/Notice'
import { useMembers } from '@/hooks/useMembers'
import { usePermissions } from '@/hooks/usePermissions'
import { useAccount } from '@/sync/contexts'
import { parseAmount } from '@/utils/amountInput'
import { formatMoney, splitAmount } from '@/utils/money'

interface SplitFieldsProps {
  control: Control<ExpenseFormInput, unknown, unknown>
  /** The parent who shares the expense. Without it the texts say "they". */
  otherName?: string | null
}

/** Who paid, how it is shared, and what that comes to. A guardian can only name themselves, and shares nothing. */
export function SplitFields({ control, otherName }: SplitFieldsProps) {
  const { t } = useTranslation()
  const { userId } = useAccount()
  const { isParent } = usePermissions()
  const { activeMembers, getNameOrYou } = useMembers()
  const [payerId, split, customShare] = useWatch({ control, name: ['payerId', 'split', 'customShare'] })
  const isShareInvalid = getPayerSharePct({ payerId, split, customShare }, userId) === undefined
  const payerIds = [...new Set([userId, ...activeMembers.map((member) => member.userId), payerId])]
  const isPaidByGuardian = activeMembers.some((member) => member.userId === payerId && member.role === 'guardian')

  return (
    <>
      {isParent && payerIds.length > 1 && (
        <ChoiceField
          control={control}
          name="payerId"
          label={t('fields.payerId')}
          options={payerIds.map((value) => ({
            value,
            label: getNameOrYou(value),
          }))}
        />
      )}
      {isPaidByGuardian ? (
        <Notice tone="neutral" icon="shield" message={t('expenses.guardianNote')} />
      ) : (
        <ChoiceField
          control={control}
          name="split"
          label={t('expenses.form.split')}
          options={[
            { value: 'equal', label: t('expenses.form.splitEqual') },
            { value: 'own', label: t('expenses.form.splitOwn') },
            {
              value: 'other',
              label: otherName ? t('expenses.form.splitNamed', { name: otherName }) : t('expenses.form.splitOther'),
            },
            { value: 'custom', label: t('expenses.form.splitCustom') },
          ]}
        />
      )}
      {split === 'custom' && (!isPaidByGuardian || isShareInvalid) && (
        <TextField
          control={control}
          name="customShare"
          label={t('expenses.form.ownShare')}
          inputMode="numeric"
          maxLength={3}
          selectTextOnFocus
        />
      )}
      {!isPaidByGuardian && <SplitPreview control={control} otherName={otherName} />}
    </>
  )
}

function SplitPreview({ control, otherName }: SplitFieldsProps) {
  const { t } = useTranslation()
  const { userId } = useAccount()
  const [amountText, currency, payerId, split, customShare] = useWatch({
    control,
    name: ['amount', 'currency', 'payerId', 'split', 'customShare'],
  })
  const { amount } = parseAmount(amountText, currency)
  const payerSharePct = getPayerSharePct({ payerId, split, customShare }, userId)
  if (!amount || payerSharePct === undefined) return null

  const { payerAmount, owedAmount } = splitAmount(amount, currency, payerSharePct)
  const isOwnPayment = payerId === userId
  const amounts = {
    ownAmount: formatMoney(isOwnPayment ? payerAmount : owedAmount, currency),
    otherAmount: formatMoney(isOwnPayment ? owedAmount : payerAmount, currency),
  }
  const message = otherName
    ? t('expenses.form.namedSplitPreview', { ...amounts, name: otherName })
    : t('expenses.form.splitPreview', amounts)
  return <Notice tone="primary" icon="pie-chart" message={message} />
}
