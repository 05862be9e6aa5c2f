import { SearchScreen } from './SearchScreen'
import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type SearchRoutes = {
  Search: undefined
}

export const searchScreens: ScreenDefinition[] = [{ name: 'Search', component: SearchScreen }]
