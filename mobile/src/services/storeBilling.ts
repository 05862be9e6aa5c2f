import { Platform } from 'react-native'

import type { StoreBilling, StoreTransaction } from './types'
import { loadStoreBillingModule, type NativeTransaction } from '../../modules/store-billing'

/** The same in both stores and in the server's STORE_PRODUCT_ID. */
const PRODUCT_ID = 'family_setup_unlock'

function toStoreTransaction({ id, receipt }: NativeTransaction): StoreTransaction {
  return { id, receipt, platform: Platform.OS === 'ios' ? 'ios' : 'android' }
}

function listTransactions(): Promise<NativeTransaction[]> {
  return loadStoreBillingModule().listTransactions(PRODUCT_ID)
}

export const storeBilling: StoreBilling = {
  getPrice: () => loadStoreBillingModule().getPrice(PRODUCT_ID),

  async buy() {
    const result = await loadStoreBillingModule().buy(PRODUCT_ID)
    if (result.status === 'cancelled') return 'cancelled'
    if (result.status === 'deferred') return 'pending'
    const [transaction] = result.status === 'purchased' ? [result.transaction] : await listTransactions()
    if (!transaction) throw new Error(`The store reports ${PRODUCT_ID} as owned but lists no transaction`)
    return toStoreTransaction(transaction)
  },

  async restore() {
    if (Platform.OS === 'ios') await loadStoreBillingModule().synchronize()
    return (await listTransactions()).map(toStoreTransaction)
  },

  async listUnfinishedTransactions() {
    return (await listTransactions()).filter(({ isFinished }) => !isFinished).map(toStoreTransaction)
  },

  finishTransaction: ({ id }) => loadStoreBillingModule().finish(id),

  subscribe(listener) {
    const subscription = loadStoreBillingModule().addListener('onTransactionChange', listener)
    return () => subscription.remove()
  },
}
