import type { DayEntry } from './dayEntries'
import type { Tone } from '@/constants/colors'

export function getEntryTone(entry: DayEntry): Tone {
  if (entry.kind === 'birthday') return 'primary'
  const home = entry.kind === 'handover' ? entry.handover.toHome : entry.occurrence.home
  return home === 'none' ? 'neutral' : `home${home}`
}
