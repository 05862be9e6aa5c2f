/** The steps of the unlock. Only the server's answer unlocks a family, and only then is a transaction finished. */
import { hasErrorCode, toApiError } from '@/api/errors'
import { familyQuery } from '@/api/family'
import { createPurchase, fetchPaidPurchase } from '@/api/purchases'
import type { StoreTransaction } from '@/services/types'
import type { Account } from '@/sync/account'

/** `unconfirmed`: the store has a transaction on which the server has given no verdict yet. */
export type UnlockOutcome =
  'paid' | 'pending' | 'failed' | 'cancelled' | 'unconfirmed' | 'nothingToRestore' | 'storeUnavailable'

export async function buyUnlock(account: Account): Promise<UnlockOutcome> {
  // Nobody is charged while the server is unreachable, or after another phone has paid.
  if (await fetchPaidPurchase(account.api)) return markUnlocked(account)
  const result = await account.services.billing.buy().catch(() => 'failed' as const)
  return typeof result === 'string' ? result : confirmTransaction(account, result)
}

export async function restoreUnlock(account: Account): Promise<UnlockOutcome> {
  if (await fetchPaidPurchase(account.api)) return markUnlocked(account)
  const transactions = await account.services.billing.restore().catch(() => null)
  if (!transactions) return 'storeUnavailable'
  // A store account holds a non-consumable product at most once.
  return transactions[0] ? confirmTransaction(account, transactions[0]) : 'nothingToRestore'
}

/** Returns null if the store has no unfinished transaction. */
export async function completeInterruptedUnlock(account: Account): Promise<UnlockOutcome | null> {
  const [transaction] = await account.services.billing.listUnfinishedTransactions()
  return transaction ? confirmTransaction(account, transaction) : null
}

/** Rejects only if the server refuses the receipt. */
async function confirmTransaction(account: Account, transaction: StoreTransaction): Promise<UnlockOutcome> {
  let purchase
  try {
    purchase = await submitTransaction(account, transaction)
  } catch (error) {
    if (toApiError(error).isRefusal) throw error
    return 'unconfirmed'
  }
  if (purchase?.status !== 'paid') return purchase?.status === 'pending' ? 'pending' : 'failed'
  // A second payment for an unlocked family stays unfinished, so that Google refunds it.
  if (purchase.providerRef === transaction.id) {
    await account.services.billing.finishTransaction(transaction).catch(console.warn)
  }
  return markUnlocked(account)
}

async function submitTransaction({ api }: Account, transaction: StoreTransaction) {
  try {
    return await createPurchase(api, transaction)
  } catch (error) {
    if (hasErrorCode(error, 'already_unlocked')) return fetchPaidPurchase(api)
    throw error
  }
}

function markUnlocked({ queryClient }: Account): UnlockOutcome {
  queryClient.setQueryData(familyQuery.queryKey, (family) => family && { ...family, unlocked: true })
  // This also cancels a running request, whose response can predate the payment.
  void queryClient.invalidateQueries({ queryKey: familyQuery.queryKey })
  return 'paid'
}
