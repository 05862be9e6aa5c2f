import { TimelineEntryScreen } from './TimelineEntryScreen'
import { TimelineFormScreen } from './TimelineFormScreen'
import { TimelineScreen } from './TimelineScreen'
import type { TimelineFilter } from '@/api/timeline'
import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type TimelineRoutes = {
  Timeline: { childId?: string } | undefined
  TimelineEntry: { entryId: string }
  /** Without `entryId` the form adds an entry, and starts from `defaults`. */
  TimelineForm: { entryId?: string; defaults?: TimelineFilter }
}

export const timelineScreens: ScreenDefinition[] = [
  { name: 'Timeline', component: TimelineScreen, area: 'timeline' },
  { name: 'TimelineEntry', component: TimelineEntryScreen, area: 'timeline' },
  { name: 'TimelineForm', component: TimelineFormScreen, area: 'timeline', requires: 'edit', isModal: true },
]
