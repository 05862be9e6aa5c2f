import type { Account } from './account'
import { offlineQueriesByScope } from './offlineQueries'
import type { WriteQueue } from './WriteQueue'
import type { Area } from '@/api/areas'
import { ApiError } from '@/api/errors'
import { familyQuery } from '@/api/family'
import type { Scope } from '@/api/queries'

/** A write's response and its change frame arrive within milliseconds of each other, and share one fetch. */
const BATCH_DELAY_MS = 100

/** Other scopes whose responses a change in the key's scope can alter. */
const RELATED_SCOPES: Partial<Record<Scope, Scope[]>> = {
  children: ['account', 'calendar', 'timeline', 'wishlist', 'documents'],
  family: ['account', 'messages', 'calendar', 'expenses'],
  expenses: ['wishlist'],
}

/** Fetches a scope's data again after a change, and then drops the writes that the cache now reflects. */
export class ScopeRefresher {
  private readonly runningRefreshes = new Map<Scope, Promise<boolean>>()
  private readonly nextRefreshes = new Map<Scope, Promise<boolean>>()

  constructor(
    private readonly account: Account,
    private readonly queue: WriteQueue
  ) {}

  async refreshScope(scope: Scope, { isImmediate = false } = {}): Promise<void> {
    const acknowledgedWrites = this.queue
      .getWrites()
      .filter((write) => write.scope === scope && write.status === 'acknowledged')
    const scopes: Scope[] = [scope, ...(RELATED_SCOPES[scope] ?? []), 'search']
    if (scope !== 'notifications') scopes.push('activity')
    const results = await Promise.all(scopes.map((relatedScope) => this.scheduleFetch(relatedScope, isImmediate)))
    if (acknowledgedWrites.length > 0 && results.every(Boolean)) {
      await this.account.cache.save()
      await this.queue.remove(acknowledgedWrites).catch(console.warn)
    }
  }

  async refreshAll(): Promise<void> {
    const permissions = this.account.queryClient.getQueryData(familyQuery.queryKey)?.permissions
    const areas = Object.keys(permissions ?? {}) as Area[]
    const scopes: Scope[] = [...areas, 'family', 'notifications']
    await Promise.all(scopes.map((scope) => this.refreshScope(scope, { isImmediate: true })))
    // The refreshed permissions can include an area that was skipped above.
    await Promise.all(
      areas.filter((area) => permissions?.[area] === 'none').map((area) => this.scheduleFetch(area, true))
    )
  }

  /** Every caller gets a fetch that starts after its call. Callers that arrive before a fetch starts share it. */
  private scheduleFetch(scope: Scope, isImmediate: boolean): Promise<boolean> {
    const scheduledRefresh = this.nextRefreshes.get(scope)
    if (scheduledRefresh) return scheduledRefresh
    const batchDelay = isImmediate ? undefined : new Promise((resolve) => setTimeout(resolve, BATCH_DELAY_MS))
    const refresh = Promise.all([this.runningRefreshes.get(scope), batchDelay]).then(() => {
      this.nextRefreshes.delete(scope)
      this.runningRefreshes.set(scope, refresh)
      return this.fetchScope(scope)
    })
    this.nextRefreshes.set(scope, refresh)
    return refresh
  }

  /** Returns whether the visible and offline queries of `scope` are now current. */
  private async fetchScope(scope: Scope): Promise<boolean> {
    const { queryClient } = this.account
    const family = queryClient.getQueryData(familyQuery.queryKey)
    if (!family || family.permissions[scope as Area] === 'none') return true

    const filters = { queryKey: [scope] }
    // A response that is already in flight can predate the change.
    await queryClient.cancelQueries(filters)
    const results = await Promise.allSettled([
      queryClient.invalidateQueries(filters),
      offlineQueriesByScope[scope]?.(queryClient, family),
    ])
    const hasOutdatedQuery = queryClient
      .getQueryCache()
      .findAll({ ...filters, type: 'active' })
      .some(({ state }) => state.isInvalidated && !(state.error instanceof ApiError && state.error.isRefusal))
    return !hasOutdatedQuery && results.every((result) => result.status === 'fulfilled')
  }
}
