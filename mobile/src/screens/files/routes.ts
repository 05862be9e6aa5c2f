import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type FileRoutes = {
  PhotoViewer: { photoUrls: string[]; initialIndex: number }
}

export const fileScreens: ScreenDefinition[] = []
