import type { AxiosInstance } from 'axios'

import type { Page } from './queries'
import type { PurchaseCreate, PurchaseRead } from './schema'

export async function createPurchase(api: AxiosInstance, { platform, receipt }: PurchaseCreate): Promise<PurchaseRead> {
  return (await api.post<PurchaseRead>('/purchases', { platform, receipt })).data
}

/** An unlocked family takes no further purchases, so its paid one is among the newest. */
export async function fetchPaidPurchase(api: AxiosInstance): Promise<PurchaseRead | undefined> {
  const { data } = await api.get<Page<PurchaseRead>>('/purchases')
  return data.items.find((purchase) => purchase.status === 'paid')
}
