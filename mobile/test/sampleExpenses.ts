import { format } from 'date-fns'

import { createRecord, type TestUser } from './testApi'

/** Logs an expense that `payer` paid today, split evenly. */
export function createExpense(payer: TestUser, amount: string, fields: object = {}) {
  const defaults = { currency: 'GBP', date: format(new Date(), 'yyyy-MM-dd'), payerId: payer.userId }
  return createRecord(payer, '/expenses', { ...defaults, amount, ...fields })
}

export async function settleUp(parent: TestUser) {
  const { expenseIds, balances } = (await parent.api.get('/settlements/preview')).data
  return createRecord(parent, '/settlements', { expenseIds, expectedBalances: balances })
}
