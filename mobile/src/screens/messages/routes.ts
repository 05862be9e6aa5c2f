import { ChatScreen } from './ChatScreen'
import { MessageContextScreen } from './MessageContextScreen'
import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type MessageRoutes = {
  Chat: { threadId: string }
  MessageContext: { threadId: string; messageId: string }
}

export const messageScreens: ScreenDefinition[] = [
  { name: 'Chat', component: ChatScreen, area: 'messages' },
  { name: 'MessageContext', component: MessageContextScreen, area: 'messages' },
]
