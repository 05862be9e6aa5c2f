import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts'

import { PermissionDeniedError, requirePermission } from './devicePermissions'
import type { AddressBook } from './types'

// The full name of a nameless entry is its phone number on Android.
const FIELDS = [
  ContactField.GIVEN_NAME,
  ContactField.FAMILY_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.EMAILS,
] as const

export const addressBook: AddressBook = {
  async pickEntry() {
    const { accessPrivileges } = await requirePermission('contacts', requestPermissionsAsync)
    const contact = await Contact.presentPicker()
    if (!contact) return undefined
    const { givenName, familyName, company, phones, emails } = await contact.getDetails(FIELDS).catch((error) => {
      // With limited access, iOS lists every contact in the picker but reads only those that the user has shared.
      throw accessPrivileges === 'limited' ? new PermissionDeniedError('contacts') : error
    })
    return {
      name: [givenName, familyName].filter(Boolean).join(' ') || company || '',
      phones: phones.flatMap(({ label, number }) => (number ? [{ label, number }] : [])),
      email: emails[0]?.address ?? '',
    }
  },
}
