import type { FamilyRead } from '@/api/schema'

export const MAX_GUARDIANS = 4

export function isOnlyMember(family: FamilyRead): boolean {
  return family.members.filter((member) => member.status === 'active').length === 1
}
