import { screen } from '@testing-library/react-native'

import { fillField, openTab, pickDate, pressButton, waitUntilAbsent } from '@test/actions'
import { renderApp, setOnline, waitUntilSynced } from '@test/renderApp'
import { createOwner, createRecord, listItems, patchRecord, type TestUser } from '@test/testApi'

let owner: TestUser

beforeEach(async () => {
  owner = await createOwner()
})

describe('an edit that a later one overtook', () => {
  async function openConflict() {
    const child = await createRecord(owner, '/children', { name: 'Mia' })
    const services = await renderApp({ signedInAs: owner })
    await openTab('Family')
    await pressButton(/Mia/)
    await setOnline(services, false)
    await pressButton('Edit profile')
    await fillField('School', 'Oakfield')
    await fillField('Sizes', 'Age 9')
    await pressButton('Save')
    await waitUntilAbsent('Save')
    await patchRecord(owner, `/children/${child.id}`, { school: 'Hillside' })
    await setOnline(services, true)
    await pressButton("1 change wasn't sent")
    return services
  }

  it('shows both versions', async () => {
    await openConflict()

    await screen.findByText('Saved now')

    expect(screen.getAllByText('Hillside')).not.toHaveLength(0)
    expect(screen.getByText('Oakfield')).toBeOnTheScreen()
  })

  it.each([
    ['Use mine', 'Oakfield'],
    ['Keep saved', 'Hillside'],
  ])('resolves with "%s" and keeps the fields without a conflict', async (buttonName, school) => {
    const services = await openConflict()

    await pressButton(buttonName)
    await waitUntilSynced(services)

    expect(await listItems(owner, '/children')).toMatchObject([{ school, clothingSizes: 'Age 9' }])
  })
})

describe('a new record that the server refused', () => {
  async function openRefusedRecord() {
    const services = await renderApp({ signedInAs: owner })
    await pressButton('Add your first child')
    await fillField('Name', 'Mia')
    await pickDate('Date of birth', '2150-01-01')
    await pressButton('Save')
    await waitUntilAbsent('Save')
    await pressButton("1 change wasn't sent")
    return services
  }

  it('is sent after a correction', async () => {
    const services = await openRefusedRecord()

    await pressButton('Edit')
    await pickDate('Date of birth', '2019-03-14')
    await pressButton('Save')
    await waitUntilSynced(services)

    expect(await listItems(owner, '/children')).toMatchObject([{ name: 'Mia', birthDate: '2019-03-14' }])
  })

  it('is discarded after a confirmation', async () => {
    await openRefusedRecord()

    await pressButton('Discard')
    await pressButton('Discard change')

    expect(await screen.findByText('Nothing needs your attention')).toBeOnTheScreen()
  })
})
