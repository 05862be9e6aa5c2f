import { ChatScreen } from './ChatScreen'
import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type MessageRoutes = {
  Chat: { threadId: string }
}

export const messageScreens: ScreenDefinition[] = [{ name: 'Chat', component: ChatScreen, area: 'messages' }]
