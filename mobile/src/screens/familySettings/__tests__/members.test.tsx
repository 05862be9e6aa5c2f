import { fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { fillField, openTab, pressButton, waitUntilAbsent } from '@test/actions'
import { renderApp, setOnline, waitUntilCached } from '@test/renderApp'
import { uploadFile } from '@test/sampleFiles'
import { addCoparent, addGuardian, createOwner, createRecord, type TestUser } from '@test/testApi'

let owner: TestUser

beforeEach(async () => {
  owner = await createOwner()
})

async function openFamilySettings(user: TestUser) {
  const services = await renderApp({ signedInAs: user })
  await openTab('Family')
  await pressButton('Family settings')
  return services
}

async function findLevel(area: string, level: string) {
  return within(await screen.findByLabelText(area)).getByRole('radio', { name: level })
}

async function getPermissions(user: TestUser) {
  return (await user.api.get('/family')).data.permissions
}

it("saves the owner's changes to the family's details", async () => {
  await openFamilySettings(owner)
  await pressButton('Edit family details')

  await fillField("Your co-parent's home", 'Mill Lane')
  await pressButton('Save')

  expect(await screen.findByText('Mill Lane')).toBeOnTheScreen()
})

it("offers the time zones of the family's country by name", async () => {
  await owner.api.patch('/family', { countryCode: 'US' })
  await openFamilySettings(owner)
  await pressButton('Edit family details')
  if (Platform.OS === 'ios') await pressButton('Time zone, London time')

  const picker = await screen.findByTestId('timeZone-picker', { includeHiddenElements: true })

  expect(picker.props.items).toContainEqual(expect.objectContaining({ label: 'New York time' }))
})

describe("a guardian's levels", () => {
  it('acceptance check 9: Documents disappears from the open app of a guardian who loses it', async () => {
    const guardian = await addGuardian(owner, { documents: 'view' })
    await createRecord(owner, '/documents', { title: 'Passport', category: 'id', fileUrl: await uploadFile(owner) })
    const services = await renderApp({ signedInAs: guardian })
    await openTab('Family')
    await pressButton('Documents')
    await screen.findByText('Passport')
    await waitUntilCached(services, 'Passport')

    await owner.api.patch(`/members/${guardian.userId}/permissions`, { documents: 'none' })

    await waitUntilAbsent(/^(Documents|Passport)$/)
    await expect(guardian.api.get('/documents')).rejects.toMatchObject({ status: 403 })
    await waitFor(() => expect([...services.cacheStorage.entries.values()].join()).not.toContain('Passport'))
  })

  it('are changed by the owner, one area at a time', async () => {
    const guardian = await addGuardian(owner, {})
    await openFamilySettings(owner)
    await pressButton(/June/)

    await fireEvent.press(await findLevel('Expenses', 'Edit'))

    await waitFor(async () => expect(await getPermissions(guardian)).toMatchObject({ expenses: 'edit' }))
  })

  it('stay as they were, with a message, when the change cannot be sent', async () => {
    await addGuardian(owner, {})
    const services = await openFamilySettings(owner)
    await pressButton(/June/)
    await setOnline(services, false)

    await fireEvent.press(await findLevel('Calendar', 'Hidden'))

    expect(await screen.findByText(/We can't reach Porchlight/)).toBeOnTheScreen()
    expect(await findLevel('Calendar', 'View')).toBeChecked()
  })

  it('are put to the owner for review until they are saved', async () => {
    await addGuardian(owner)
    await renderApp({ signedInAs: owner })

    await pressButton(/June has joined/)
    await pressButton('Keep these settings')

    await waitUntilAbsent('Keep these settings')
    await pressButton('Back')
    expect(screen.queryByText('June has joined')).not.toBeOnTheScreen()
  })

  it('are read-only for the co-parent', async () => {
    await addGuardian(owner)
    await openFamilySettings(await addCoparent(owner))

    await pressButton(/June/)

    expect(await screen.findByText('Only Alex can change these.')).toBeOnTheScreen()
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen()
  })
})

describe('a membership', () => {
  it('ends when the owner removes the member', async () => {
    const guardian = await addGuardian(owner, {})
    await openFamilySettings(owner)
    await pressButton(/June/)

    await pressButton('Remove from family')
    await pressButton('Remove')

    await screen.findByText('June is no longer a member')
    await expect(guardian.api.get('/family')).rejects.toMatchObject({ status: 403 })
  })

  it('ends when the member leaves, which returns them to Start', async () => {
    await openFamilySettings(await addCoparent(owner))

    await pressButton('Leave this family')
    await pressButton('Leave')

    expect(await screen.findByText('Create a family')).toBeOnTheScreen()
  })
})
