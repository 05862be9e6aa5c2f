import { Contact, requestPermissionsAsync } from 'expo-contacts'

import { addressBook } from '../addressBook'

jest.mock('expo-contacts', () => ({
  Contact: { presentPicker: jest.fn() },
  ContactField: {},
  requestPermissionsAsync: jest.fn(),
}))

function mockPickedDetails(details: object, granted = true) {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as never)
  const getDetails = async () => ({ phones: [], emails: [], ...details })
  jest.mocked(Contact.presentPicker).mockResolvedValue({ getDetails } as never)
}

it('returns the name, the numbers and the first email address', async () => {
  const phones = [{ label: 'mobile', number: '07700 900215' }]
  mockPickedDetails({
    givenName: 'Tom',
    familyName: 'Cole',
    phones: [...phones, {}],
    emails: [{ address: 'a@example.com' }],
  })

  expect(await addressBook.pickEntry()).toEqual({ name: 'Tom Cole', phones, email: 'a@example.com' })
})

it('names a business by its company', async () => {
  mockPickedDetails({ company: 'Riverside Surgery' })

  expect(await addressBook.pickEntry()).toMatchObject({ name: 'Riverside Surgery' })
})

it('names the denied permission', async () => {
  mockPickedDetails({}, false)

  await expect(addressBook.pickEntry()).rejects.toMatchObject({ permission: 'contacts' })
})

it('names the permission if limited access excludes the picked contact', async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: true, accessPrivileges: 'limited' } as never)
  const getDetails = () => Promise.reject(new Error('Contact not found'))
  jest.mocked(Contact.presentPicker).mockResolvedValue({ getDetails } as never)

  await expect(addressBook.pickEntry()).rejects.toMatchObject({ permission: 'contacts' })
})
