import type { FamilyRead } from '@/api/schema'

export const MAX_GUARDIANS = 4
/** For a co-parent's departure, the server copies the family's rows and then waits a limited time for the export. */
export const DEPARTURE_TIMEOUT_MS = 120_000

export function isOnlyMember(family: FamilyRead): boolean {
  return family.members.filter((member) => member.status === 'active').length === 1
}
