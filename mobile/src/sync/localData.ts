import type { Area } from '@/api/areas'
import type { Services } from '@/services/types'

const getAccountKeyPrefix = (userId: string) => `accounts/${userId}/`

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

export async function deleteAccountData(
  services: Services,
  userId: string,
  { keepsQueue }: { keepsQueue: boolean }
): Promise<void> {
  await services.reminders.clearReminders().catch(console.warn)
  await services.cacheStorage.removeItem(getCacheKey(userId))
  await deleteAccountKeys(services, userId, (key) => !(keepsQueue && key.includes('/queue/')))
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
