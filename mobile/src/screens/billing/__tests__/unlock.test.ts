import { QueryClient } from '@tanstack/react-query'

import { completeInterruptedUnlock } from '../unlock'
import { createApiClient } from '@/api/client'
import { createConnectivityStore } from '@/stores/connectivity'
import type { Account } from '@/sync/account'
import { createFakeServices } from '@test/fakeServices'
import { createOwner } from '@test/testApi'

it.each([
  { description: 'a second payment for an unlocked family', isUnlocked: true, outcome: 'paid' },
  { description: 'a pending payment', isUnlocked: false, outcome: 'pending' },
] as const)('leaves $description unfinished', async ({ isUnlocked, outcome }) => {
  const { token } = await createOwner({ isUnlocked })
  const services = createFakeServices()
  const api = createApiClient({ baseUrl: services.apiBaseUrl, connectivity: createConnectivityStore(), token })
  services.billing.setOutcome(outcome)
  await services.billing.buy()

  const result = await completeInterruptedUnlock({
    api,
    services,
    queryClient: new QueryClient(),
  } as unknown as Account)

  expect(result).toBe(outcome)
  expect(await services.billing.listUnfinishedTransactions()).toHaveLength(1)
})
