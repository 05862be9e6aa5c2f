import { useFamily } from './useFamily'
import type { Home } from '@/api/schema'
import type { Tone } from '@/constants/colors'
import { getDistinctInitials } from '@/utils/text'

export interface HomeAppearance {
  label: string
  initials: string
  tone: Tone
}

export function useHomes(): Record<Home, HomeAppearance> {
  const { homeALabel, homeBLabel } = useFamily()
  const [initialsA, initialsB] = getDistinctInitials(homeALabel, homeBLabel)
  return {
    A: { label: homeALabel, initials: initialsA, tone: 'homeA' },
    B: { label: homeBLabel, initials: initialsB, tone: 'homeB' },
  }
}
