import { useChildNames } from '@/hooks/useChildNames'

/** The children of a draft that have not been deleted since, or without a draft all children. */
export function useDefaultChildIds(draftChildIds?: string[]): string[] {
  const childIds = useChildNames().children.map((child) => child.id)
  return draftChildIds ? childIds.filter((childId) => draftChildIds.includes(childId)) : childIds
}
