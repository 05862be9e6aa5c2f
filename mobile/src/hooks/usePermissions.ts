import { useFamily } from './useFamily'
import type { Area } from '@/api/areas'
import { useAccount } from '@/sync/contexts'

export interface Permissions {
  isOwner: boolean
  isParent: boolean
  canView(area: Area): boolean
  canEdit(area: Area): boolean
  /** The default rule: parents change any record, a guardian with level `edit` only their own. */
  canEditRecord(area: Area, record: { createdBy: string }): boolean
}

export function usePermissions(): Permissions {
  const { role, permissions } = useFamily()
  const { userId } = useAccount()
  const isParent = role !== 'guardian'
  const canEdit = (area: Area) => permissions[area] === 'edit'
  return {
    isOwner: role === 'owner',
    isParent,
    canView: (area) => permissions[area] !== 'none',
    canEdit,
    canEditRecord: (area, record) => canEdit(area) && (isParent || record.createdBy === userId),
  }
}
