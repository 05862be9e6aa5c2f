import { screen, waitFor } from '@testing-library/react-native'

import { doubleTapButton, openTab, pressButton, waitUntilAbsent } from '@test/actions'
import { listQueuedActions, renderApp, restartApp, setOnline, waitUntilSynced } from '@test/renderApp'
import {
  addCoparent,
  addGuardian,
  createOwner,
  createRecord,
  listItems,
  patchRecord,
  type TestUser,
} from '@test/testApi'

let owner: TestUser
let childPath: string

beforeEach(async () => {
  owner = await createOwner()
  childPath = `/children/${(await createRecord(owner, '/children', { name: 'Mia', school: 'Hillside' })).id}`
})

async function openFromFamily(user: TestUser, name: string | RegExp) {
  const services = await renderApp({ signedInAs: user })
  await openTab('Family')
  await pressButton(name)
  return services
}

async function listChildActions() {
  const entries = await listItems(owner, `/activity?recordId=${childPath.split('/').at(-1)}`)
  return entries.map((entry: { action: string }) => entry.action)
}

describe('activity', () => {
  it("states the other parent's change and opens the record", async () => {
    await patchRecord(await addCoparent(owner), childPath, { school: 'Oakfield' })
    await openFromFamily(owner, 'Activity')

    expect(await screen.findByText('School changed from “Hillside” to “Oakfield”')).toBeOnTheScreen()
    await pressButton(/Sam changed Mia's profile/)

    expect(await screen.findByRole('button', { name: 'Edit profile' })).toBeOnTheScreen()
  })

  it('drops an area that is hidden while the screen is open', async () => {
    const guardian = await addGuardian(owner)
    await openFromFamily(guardian, 'Activity')
    await screen.findByText("Alex added Mia's profile")

    await owner.api.patch(`/members/${guardian.userId}/permissions`, { children: 'none' })

    await waitUntilAbsent("Alex added Mia's profile")
    expect(await screen.findByText('You joined the family')).toBeOnTheScreen()
  })

  it("shows a record's latest changes on its screen, and the rest on request", async () => {
    for (const school of ['One', 'Two', 'Three']) await patchRecord(owner, childPath, { school })
    await openFromFamily(owner, /Mia/)
    await screen.findByText('School changed from “Two” to “Three”')
    expect(screen.queryByText("You added Mia's profile")).toBeNull()

    await pressButton('Show all')

    expect(await screen.findByText("You added Mia's profile")).toBeOnTheScreen()
    expect(screen.queryByText(/Messages aren't part of it/)).not.toBeOnTheScreen()
  })
})

describe('undo', () => {
  async function deleteChild() {
    await pressButton('Delete profile')
    await pressButton('Delete')
    await screen.findByText("Mia's profile deleted")
  }

  it('restores a record that the server has deleted', async () => {
    await openFromFamily(owner, /Mia/)
    await deleteChild()
    await waitFor(async () => expect(await listChildActions()).toContain('deleted'))

    await pressButton('Undo')

    expect(await screen.findByRole('button', { name: /Mia/ })).toBeOnTheScreen()
    await waitFor(async () => expect(await listChildActions()).toEqual(['restored', 'deleted', 'created']))
  })

  it('works offline, and the delete never reaches the server', async () => {
    const services = await openFromFamily(owner, /Mia/)
    await screen.findByText('Hillside')
    await setOnline(services, false)
    await deleteChild()

    await pressButton('Undo')
    expect(await screen.findByRole('button', { name: /Mia/ })).toBeOnTheScreen()
    await restartApp(services)
    await setOnline(services, true)
    await waitUntilSynced(services)

    expect(await listChildActions()).toEqual(['created'])
  })
})

describe('recently deleted', () => {
  beforeEach(() => owner.api.delete(childPath))

  it('lets the other parent restore a child', async () => {
    await openFromFamily(await addCoparent(owner), 'Activity')
    await pressButton(/Alex deleted Mia's profile/)
    expect(await screen.findByText('Child · 30 days left')).toBeOnTheScreen()

    await pressButton('Restore Mia')

    expect(await screen.findByText('Nothing deleted lately')).toBeOnTheScreen()
    expect(await listItems(owner, '/children')).toMatchObject([{ name: 'Mia', school: 'Hillside' }])
  })

  it('queues one restore for a double tap', async () => {
    const services = await openFromFamily(owner, 'Activity')
    await pressButton('Recently deleted')
    await screen.findByText('Child · 30 days left')
    await setOnline(services, false)

    await doubleTapButton('Restore Mia')
    await screen.findByText('Pending')

    expect(listQueuedActions(services)).toEqual(['restore'])
  })

  it('offers no restore to a member who could not delete', async () => {
    await openFromFamily(await addGuardian(owner), 'Activity')
    await pressButton('Recently deleted')

    await screen.findByText('Child · 30 days left')
    expect(screen.queryByRole('button', { name: 'Restore Mia' })).toBeNull()
  })
})

it('restores one of two deleted occurrences while offline', async () => {
  const timing = { startAt: '2027-03-02T16:00:00Z', endAt: '2027-03-02T16:45:00Z' }
  const { id } = await createRecord(owner, '/events', { title: 'Swimming', repeat: 'weekly', ...timing })
  for (const date of ['2027-03-09', '2027-03-16']) await owner.api.delete(`/events/${id}/occurrences/${date}`)
  const services = await openFromFamily(owner, 'Activity')
  await pressButton('Recently deleted')
  await screen.findAllByText('Event · 30 days left')
  await setOnline(services, false)

  await pressButton(/^Restore Swimming on .*16/)
  await screen.findByText('Pending')
  expect(screen.getAllByRole('button', { name: /^Restore Swimming/ })).toHaveLength(1)
  await setOnline(services, true)
  await waitUntilSynced(services)

  expect(await listItems(owner, '/deleted-records')).toMatchObject([{ occurrence: { startDate: '2027-03-09' } }])
})
