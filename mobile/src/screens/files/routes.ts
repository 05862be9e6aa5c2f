import { PhotoViewerScreen } from './PhotoViewerScreen'
import type { Area } from '@/api/areas'
import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type FileRoutes = {
  PhotoViewer: { area: Area; photoUrls: string[]; initialIndex: number }
}

export const fileScreens: ScreenDefinition[] = [{ name: 'PhotoViewer', component: PhotoViewerScreen, isModal: true }]
