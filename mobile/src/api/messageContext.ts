import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { defineQuery } from './queries'
import type { MessageContextRead } from './schema'

/** Like the search results that lead to it, the response is neither persisted nor kept after use. */
export function useMessageContext(messageId: string): UseQueryResult<MessageContextRead> {
  return useQuery({ ...defineQuery<MessageContextRead>('search', `/messages/${messageId}/context`), gcTime: 0 })
}
