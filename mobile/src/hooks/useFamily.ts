import { createContext } from 'react'

import { useRequiredContext } from './useRequiredContext'
import type { FamilyRead } from '@/api/schema'

export const FamilyContext = createContext<FamilyRead | null>(null)

export function useFamily(): FamilyRead {
  return useRequiredContext(FamilyContext, 'FamilyContext')
}
