import type { FamilyRead } from '@/api/schema'

export const MAX_GUARDIANS = 4
/** Before a co-parent's membership ends, the server writes their export. */
export const DEPARTURE_TIMEOUT_MS = 120_000

export function isOnlyMember(family: FamilyRead): boolean {
  return family.members.filter((member) => member.status === 'active').length === 1
}
