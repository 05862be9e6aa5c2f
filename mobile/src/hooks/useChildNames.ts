import { useMemo } from 'react'

import { useFamily } from './useFamily'
import type { ChildSummary } from '@/api/schema'
import type { Tone } from '@/constants/colors'
import { applyWrites } from '@/sync/overlay'
import { useWrites } from '@/sync/useWrites'
import { joinNames } from '@/utils/text'

// Homes and danger have their own meaning, so children use the remaining tones.
const CHILD_TONES: Tone[] = ['warning', 'success', 'primary']

export type ChildAppearance = ChildSummary & { tone: Tone }

export interface ChildNames {
  children: ChildAppearance[]
  findChild(childId: string | null | undefined): ChildAppearance | undefined
  /** "Mia and Leo". Deleted children are left out. */
  formatChildNames(childIds: string[]): string
}

/** The children's names, which every member may see, including children that are still queued. */
export function useChildNames(): ChildNames {
  const storedChildren = useFamily().children
  const writes = useWrites('child')

  return useMemo(() => {
    const children = applyWrites(storedChildren, writes, { buildRecord: (write) => write.body as ChildSummary }).map(
      (child, index) => ({ ...child, tone: CHILD_TONES[index % CHILD_TONES.length]! })
    )
    return {
      children,
      findChild: (childId) => children.find((child) => child.id === childId),
      formatChildNames: (childIds) =>
        joinNames(children.filter((child) => childIds.includes(child.id)).map((child) => child.name)),
    }
  }, [storedChildren, writes])
}
