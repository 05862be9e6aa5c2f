import { ContactFormScreen } from './ContactFormScreen'
import { ContactScreen } from './ContactScreen'
import { ContactsScreen } from './ContactsScreen'
import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type ContactRoutes = {
  Contacts: undefined
  Contact: { contactId: string }
  /** Without `contactId` the form adds a contact, linked to `childId` if given. */
  ContactForm: { contactId?: string; childId?: string }
}

export const contactScreens: ScreenDefinition[] = [
  { name: 'Contacts', component: ContactsScreen, area: 'contacts' },
  { name: 'Contact', component: ContactScreen, area: 'contacts' },
  { name: 'ContactForm', component: ContactFormScreen, area: 'contacts', requires: 'edit', isModal: true },
]
