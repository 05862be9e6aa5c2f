import type { ComponentType } from 'react'

import type { RootParamList } from './routes'
import type { Area } from '@/api/areas'

export interface ScreenDefinition {
  name: keyof RootParamList
  /** Each screen types its own route parameters with `ScreenProps`. */
  component: ComponentType<any>
  /** The route does not exist for a member from whom this area is hidden. */
  area?: Area
  /** The route also needs level `edit` for `area`, or this role. */
  requires?: 'edit' | 'parent' | 'owner'
  /** Forms open as modals. */
  isModal?: boolean
}
