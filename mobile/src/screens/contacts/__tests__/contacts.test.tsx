import { act, screen } from '@testing-library/react-native'
import { Dimensions, Linking } from 'react-native'

import { PermissionDeniedError } from '@/services/devicePermissions'
import type { AddressBookEntry } from '@/services/types'
import { formatEmailAddress } from '@/utils/text'
import { fillField, openTab, pressButton, pressControl, waitUntilAbsent } from '@test/actions'
import type { FakeServices } from '@test/fakeServices'
import { renderApp, waitUntilSynced } from '@test/renderApp'
import { addGuardian, createOwner, createRecord, listItems, type TestUser } from '@test/testApi'

let owner: TestUser

beforeEach(async () => {
  owner = await createOwner()
  const child = await createRecord(owner, '/children', { name: 'Mia' })
  await createRecord(owner, '/contacts', {
    name: 'Riverside Surgery',
    role: 'Doctor',
    phone: '020 7946 0321',
    email: 'desk@example.com',
    childIds: [child.id],
  })
})

async function openFamilyRow(name: RegExp, user = owner) {
  const services = await renderApp({ signedInAs: user })
  await openTab('Family')
  await pressButton(name)
  return services
}

async function saveContact(services: FakeServices) {
  await pressButton('Save')
  await waitUntilAbsent('Save')
  await waitUntilSynced(services)
  return (await listItems(owner, '/contacts'))[0]
}

describe('importing from the address book', () => {
  async function importEntry(pickEntry: () => Promise<AddressBookEntry>) {
    const services = await openFamilyRow(/^Contacts/)
    await screen.findByText('Riverside Surgery')
    services.addressBook.pickEntry.mockImplementation(pickEntry)
    await pressButton('Add a contact')
    await pressButton('Choose from your contacts')
    return services
  }

  const importNumbers = (name: string, ...numbers: string[]) =>
    importEntry(async () => ({ name, email: '', phones: numbers.map((number) => ({ number })) }))

  it('asks for a name if the entry has none', async () => {
    await importNumbers('', '07700 900215')

    expect(await screen.findByText('Please add a name.')).toBeOnTheScreen()
  })

  it('lets the user pick one of three numbers', async () => {
    const services = await importNumbers('Ada', '07700 900001', '07700 900002', '07700 900003')

    await pressControl('radio', '07700 900002')

    expect(await saveContact(services)).toMatchObject({ name: 'Ada', phone: '07700 900002' })
  })

  it('removes direction marks from a number', async () => {
    await importNumbers('Ada', '\u202a+44 7700 900215\u202c')

    expect(await screen.findByDisplayValue('+44 7700 900215')).toBeOnTheScreen()
  })

  it('warns about a number that is saved in another format', async () => {
    await importNumbers('GP', '+44 (0)20 7946 0321')

    expect(await screen.findByText(/^This looks like Riverside Surgery/)).toBeOnTheScreen()
  })

  it('keeps the manual form when access is denied', async () => {
    const services = await importEntry(() => Promise.reject(new PermissionDeniedError('contacts')))

    await pressButton('Type the details instead')
    await waitUntilAbsent('Open Settings')
    await fillField('Name', 'Ada')

    expect(await saveContact(services)).toMatchObject({ name: 'Ada', phone: null })
  })
})

it.each([
  ['Call', 'tel:02079460321'],
  ['Text', 'sms:02079460321'],
  ['Email', 'mailto:desk@example.com'],
])('%s opens %s', async (label, url) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  await openFamilyRow(/^Contacts/)
  await pressButton(/Riverside Surgery.*Doctor/)

  await pressButton(label)

  expect(openUrl).toHaveBeenLastCalledWith(url)
})

it('searches by role', async () => {
  await createRecord(owner, '/contacts', { name: 'Tom', role: 'Coach' })
  await openFamilyRow(/^Contacts/)

  await fillField('Search contacts', 'doc')

  await waitUntilAbsent('Tom')
  expect(screen.getByText('Riverside Surgery')).toBeOnTheScreen()
})

it("links a contact that is added from a child's profile", async () => {
  const services = await openFamilyRow(/Mia/)
  await screen.findByRole('button', { name: 'Call Riverside Surgery' })

  await pressButton('Add a contact')
  await fillField('Name', 'Ada')

  expect((await saveContact(services)).childIds).toHaveLength(1)
})

it('gives a view-only guardian no edit control', async () => {
  await openFamilyRow(/^Contacts/, await addGuardian(owner, { contacts: 'view' }))
  await pressButton(/Riverside Surgery.*Doctor/)

  await screen.findByText(formatEmailAddress('desk@example.com'))

  expect(screen.queryByRole('button', { name: /Edit or delete contact|Add a contact/ })).toBeNull()
})

describe("a row's avatar", () => {
  const originalWindow = Dimensions.get('window')

  afterEach(() => act(() => Dimensions.set({ window: originalWindow })))

  it.each([
    [390, 1],
    [320, 0],
  ])('at a window width of %d is rendered %d times', async (width, expectedCount) => {
    Dimensions.set({ window: { ...originalWindow, width, fontScale: 1 } })
    await openFamilyRow(/^Contacts/)

    await screen.findByText('Riverside Surgery')

    expect(screen.queryAllByText('R', { includeHiddenElements: true })).toHaveLength(expectedCount)
  })
})
