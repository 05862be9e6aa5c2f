import type { Area } from '@/api/areas'
import type { Services } from '@/services/types'

const ACCOUNTS_KEY_PREFIX = 'accounts/'
// Outside the account's own prefix, because the marker must be the last key that is deleted.
const MARKERS_KEY_PREFIX = 'accountMarkers/'
const SIGNED_OUT_MARKER = 'signedOut'
const SIGNED_IN_MARKER = 'signedIn'

const getAccountKeyPrefix = (userId: string) => `${ACCOUNTS_KEY_PREFIX}${userId}/`
const getMarkerKey = (userId: string) => `${MARKERS_KEY_PREFIX}${userId}`

/** Keys under this prefix are deleted when the membership ends or the user signs out. */
export function getMembershipKeyPrefix(userId: string, membershipId: string): string {
  return `${getAccountKeyPrefix(userId)}${membershipId}/`
}

/** Keys under this prefix are also deleted when `area` is hidden from the member. */
export function getAreaKeyPrefix(userId: string, membershipId: string, area: Area): string {
  return `${getMembershipKeyPrefix(userId, membershipId)}${area}/`
}

export function getQueueKeyPrefix(userId: string, membershipId: string): string {
  return `${getMembershipKeyPrefix(userId, membershipId)}queue/`
}

export function getExportKeyPrefix(userId: string): string {
  return `${getAccountKeyPrefix(userId)}exports/`
}

export function getCacheKey(userId: string): string {
  return `queries-${userId}`
}

/** File paths have the same prefixes as keys, and are deleted by the same rule. */
async function deleteAccountKeys(services: Services, userId: string, matches: (key: string) => boolean): Promise<void> {
  const allKeys = await services.keyValueStorage.getAllKeys()
  const keys = allKeys.filter((key) => key.startsWith(getAccountKeyPrefix(userId)) && matches(key))
  if (keys.length > 0) await services.keyValueStorage.multiRemove(keys)
  for (const { path } of await services.fileStore.listFiles(getAccountKeyPrefix(userId))) {
    if (matches(path)) await services.fileStore.deleteFile(path)
  }
}

interface DeletionOptions {
  keepsQueue: boolean
}

/** Records for `deleteOtherAccountsData` that the phone holds the account's data, and whether its queue must remain. */
export async function markAccount(services: Services, userId: string, { keepsQueue }: DeletionOptions): Promise<void> {
  const marker = keepsQueue ? SIGNED_IN_MARKER : SIGNED_OUT_MARKER
  // A full disk must not prevent signing in or out.
  await services.keyValueStorage.setItem(getMarkerKey(userId), marker).catch(console.warn)
}

async function deleteStoredData(services: Services, userId: string, { keepsQueue }: DeletionOptions): Promise<void> {
  await services.cacheStorage.removeItem(getCacheKey(userId))
  await deleteAccountKeys(services, userId, (key) => !(keepsQueue && key.includes('/queue/')))
  await services.keyValueStorage.removeItem(getMarkerKey(userId))
}

export async function deleteAccountData(services: Services, userId: string, options: DeletionOptions): Promise<void> {
  await services.reminders.clearReminders().catch(console.warn)
  await deleteStoredData(services, userId, options)
}

/** Completes deletions that a killed process interrupted. A queue remains unless its owner signed out. */
export async function deleteOtherAccountsData(services: Services, signedInUserId: string | undefined): Promise<void> {
  const userIds = (await services.keyValueStorage.getAllKeys())
    .filter((key) => key.startsWith(ACCOUNTS_KEY_PREFIX) || key.startsWith(MARKERS_KEY_PREFIX))
    .map((key) => key.split('/')[1]!)
    .filter((userId) => userId !== signedInUserId)
  // Reminders are not stored per account. While a user is signed in, they are that user's.
  const deleteData = signedInUserId ? deleteStoredData : deleteAccountData
  for (const userId of new Set(userIds)) {
    const marker = await services.keyValueStorage.getItem(getMarkerKey(userId))
    await deleteData(services, userId, { keepsQueue: marker !== SIGNED_OUT_MARKER })
  }
}

/** Deletes what the user stored in every membership other than `activeMembershipId`. */
export async function deleteFormerMembershipData(
  services: Services,
  userId: string,
  activeMembershipId: string | undefined
): Promise<void> {
  await services.reminders.clearReminders().catch(console.warn)
  const activePrefix = activeMembershipId && getMembershipKeyPrefix(userId, activeMembershipId)
  await deleteAccountKeys(services, userId, (key) => !activePrefix || !key.startsWith(activePrefix))
}

export async function deleteAreaData(
  services: Services,
  userId: string,
  membershipId: string,
  area: Area
): Promise<void> {
  if (area === 'calendar') await services.reminders.clearReminders().catch(console.warn)
  await deleteAccountKeys(services, userId, (key) => key.startsWith(getAreaKeyPrefix(userId, membershipId, area)))
}
