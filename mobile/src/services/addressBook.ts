import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts'

import { requirePermission } from './devicePermissions'
import type { AddressBook } from './types'

export const addressBook: AddressBook = {
  async pickEntry() {
    await requirePermission('contacts', requestPermissionsAsync)
    const contact = await Contact.presentPicker()
    if (!contact) return undefined
    const { givenName, familyName, company, phones, emails } = await contact.getDetails([
      // The full name of a nameless entry is its phone number on Android.
      ContactField.GIVEN_NAME,
      ContactField.FAMILY_NAME,
      ContactField.COMPANY,
      ContactField.PHONES,
      ContactField.EMAILS,
    ] as const)
    return {
      name: [givenName, familyName].filter(Boolean).join(' ') || company || '',
      phones: phones.flatMap(({ label, number }) => (number ? [{ label, number }] : [])),
      email: emails[0]?.address ?? '',
    }
  },
}
