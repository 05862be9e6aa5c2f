import type { FamilyRead } from '@/api/schema'

export const MAX_GUARDIANS = 4
/** After a co-parent's membership has ended, the server writes their export before it responds. */
export const DEPARTURE_TIMEOUT_MS = 120_000

export function isOnlyMember(family: FamilyRead): boolean {
  return family.members.filter((member) => member.status === 'active').length === 1
}
