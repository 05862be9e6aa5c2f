import type { StoreBilling, StoreTransaction } from '@/services/types'

/** `deferred` is Ask to Buy, which has no receipt yet. `unavailable` makes the store's own calls reject. */
export type FakeOutcome = 'paid' | 'pending' | 'failed' | 'deferred' | 'cancelled' | 'unavailable'

type FakeTransaction = StoreTransaction & { isFinished: boolean }

/** One store account, whose receipts only the server's dev entry accepts. */
export function createFakeStore(initialOutcome: FakeOutcome = 'paid') {
  const transactions = new Map<string, FakeTransaction>()
  const listeners = new Set<() => void>()
  let outcome = initialOutcome
  let latestId = ''

  function requireAvailability(): void {
    if (outcome === 'unavailable') throw new Error('The fake store is unavailable')
  }

  function saveTransaction(status: string): StoreTransaction {
    const transaction: FakeTransaction = {
      id: `fake:${latestId}`,
      platform: 'ios',
      receipt: `fake:${status}:${latestId}`,
      isFinished: false,
    }
    if (status !== 'failed') transactions.set(transaction.id, transaction)
    return transaction
  }

  const billing: StoreBilling = {
    async getPrice() {
      requireAvailability()
      return '£9.99'
    },
    async buy() {
      requireAvailability()
      if (outcome === 'cancelled') return 'cancelled'
      latestId = Math.random().toString(36).slice(2)
      return outcome === 'deferred' ? 'pending' : saveTransaction(outcome)
    },
    async restore() {
      requireAvailability()
      return [...transactions.values()]
    },
    listUnfinishedTransactions: async () => [...transactions.values()].filter(({ isFinished }) => !isFinished),
    finishTransaction: async (transaction) =>
      void transactions.set(transaction.id, { ...transaction, isFinished: true }),
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }

  return {
    ...billing,
    setOutcome(value: FakeOutcome): void {
      outcome = value
    },
    /** Completes the latest pending or deferred purchase. */
    approvePayment(): void {
      saveTransaction('paid')
      listeners.forEach((listener) => listener())
    },
  }
}
