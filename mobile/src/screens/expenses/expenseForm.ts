import { t } from 'i18next'
import { z } from 'zod/v3'

import type { ExpenseValues } from '@/api/expenses'
import type { ExpenseCategory, ExpenseRead } from '@/api/schema'
import { formatAmountInput, parseAmount } from '@/utils/amountInput'
import { addDaysToDate, getToday } from '@/utils/dates'
import { createOptionalTextSchema, TEXT_LIMITS } from '@/utils/validation'

const MAX_REPEAT_START_AGE_DAYS = 365

/** The form holds the user's own share, which stays the same when they choose another payer. */
const SPLIT_PRESETS = { equal: 50, own: 100, other: 0 }

const fieldsSchema = z.object({
  amount: z.string(),
  currency: z.string(),
  title: createOptionalTextSchema(TEXT_LIMITS.title),
  category: z.custom<ExpenseCategory>(),
  childIds: z.array(z.string()),
  payerId: z.string(),
  split: z.enum(['equal', 'own', 'other', 'custom']),
  customShare: z.string(),
  date: z.string(),
  isMonthly: z.boolean(),
  receiptUrl: z.string().nullable(),
})

export type ExpenseFormInput = z.input<typeof fieldsSchema>
type SplitInput = Pick<ExpenseFormInput, 'split' | 'customShare' | 'payerId'>

/** Converts the user's share to the payer's, and the payer's to the user's. */
function convertShare(sharePct: number, isOwnPayment: boolean): number {
  return isOwnPayment ? sharePct : 100 - sharePct
}

/** Undefined while the custom share is not a percentage. */
export function getPayerSharePct({ split, customShare, payerId }: SplitInput, userId: string): number | undefined {
  if (split !== 'custom') return convertShare(SPLIT_PRESETS[split], payerId === userId)
  return /^(100|\d{1,2})$/.test(customShare.trim()) ? convertShare(Number(customShare), payerId === userId) : undefined
}

export function createExpenseFormSchema(userId: string) {
  return fieldsSchema.transform((fields, context): ExpenseValues => {
    const { currency, title, category, childIds, payerId, date, isMonthly, receiptUrl } = fields
    const addError = (field: keyof ExpenseFormInput, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message })

    const { amount, error } = parseAmount(fields.amount, currency)
    const payerSharePct = getPayerSharePct(fields, userId)
    if (error) addError('amount', error)
    if (payerSharePct === undefined) addError('customShare', t('expenses.form.shareInvalid'))
    if (isMonthly && date < addDaysToDate(getToday(), -MAX_REPEAT_START_AGE_DAYS)) {
      addError('date', t('expenses.repeat.tooOld'))
    }
    if (!amount) return z.NEVER

    const repeat = isMonthly ? 'monthly' : undefined
    return { amount, currency, title, category, childIds, payerId, payerSharePct, date, repeat, receiptUrl }
  })
}

export type ExpenseDraft = Pick<ExpenseRead, 'currency' | 'childIds' | 'payerId' | 'payerSharePct'> &
  Partial<Pick<ExpenseRead, 'amount' | 'title' | 'category' | 'date' | 'receiptUrl' | 'counterpartyId'>> & {
    isMonthly?: boolean
  }

export function getOwnSharePct({ payerId, payerSharePct }: ExpenseDraft, userId: string): number {
  return convertShare(payerSharePct, payerId === userId)
}

export function getExpenseFormDefaults(draft: ExpenseDraft, userId: string): ExpenseFormInput {
  const ownSharePct = getOwnSharePct(draft, userId)
  const presets = Object.keys(SPLIT_PRESETS) as (keyof typeof SPLIT_PRESETS)[]
  return {
    amount: formatAmountInput(draft.amount),
    currency: draft.currency,
    title: draft.title ?? '',
    category: draft.category ?? 'other',
    childIds: draft.childIds,
    payerId: draft.payerId,
    split: presets.find((preset) => SPLIT_PRESETS[preset] === ownSharePct) ?? 'custom',
    customShare: String(ownSharePct),
    date: draft.date ?? getToday(),
    isMonthly: draft.isMonthly ?? false,
    receiptUrl: draft.receiptUrl ?? null,
  }
}
