import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useServices } from '@/services/context'

/** The store's localized price. It is never cached, because it changes with the store account's region. */
export function usePrice() {
  const { billing } = useServices()
  const { data: price, isError: hasFailed, mutate } = useMutation({ mutationFn: () => billing.getPrice() })
  useEffect(() => mutate(), [mutate])
  return { price, hasFailed, reloadPrice: () => mutate() }
}
