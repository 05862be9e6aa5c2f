import { screen } from '@testing-library/react-native'
import { subMinutes } from 'date-fns/subMinutes'

import { getQueueKeyPrefix } from '@/sync/localData'
import { queueRestore } from '@/sync/restore'
import { WriteQueue } from '@/sync/WriteQueue'
import { fillField, openTab, pickDate, pressButton, waitUntilAbsent } from '@test/actions'
import { createFakeServices, type FakeServices } from '@test/fakeServices'
import { renderApp, setOnline, waitUntilSynced } from '@test/renderApp'
import { createExpense } from '@test/sampleExpenses'
import { createOwner, createRecord, listItems, patchRecord, type TestUser } from '@test/testApi'
import { openAccountWithUnsentWrite } from '@test/unsentWrites'

let owner: TestUser

beforeEach(async () => {
  owner = await createOwner()
})

async function createQueue(services: FakeServices) {
  const { userId, api } = owner
  const keyPrefix = getQueueKeyPrefix(userId, (await api.get('/family')).data.membershipId)
  return new WriteQueue({ storage: services.keyValueStorage, keyPrefix, userId })
}

it('mounts only the visible part of 200 refused changes', async () => {
  const services = createFakeServices()
  const queue = await createQueue(services)
  for (let index = 0; index < 200; index++) {
    await queueRestore(queue, { scope: 'contacts', recordType: 'contact', recordId: `${index}`, label: 'Dr Patel' })
  }
  for (const { id } of queue.getWrites()) await queue.update(id, { status: 'failed' })
  await renderApp({ signedInAs: owner, services })

  await pressButton("200 changes weren't sent")

  expect((await screen.findAllByText('Dr Patel')).length).toBeLessThan(50)
})

it('counts the changes that wait for a connection', async () => {
  await openAccountWithUnsentWrite(owner)

  await pressButton('Not sent')

  expect(await screen.findByText('1 change is waiting to send.')).toBeOnTheScreen()
})

describe('an edit that conflicts with a later one', () => {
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

describe('"Keep saved" for fields that conflict as a group', () => {
  /** Queues `edit`, lets `laterEdit` reach the server first, and returns the record as it ends up. */
  async function keepSavedValues(path: string, edit: object, laterEdit: object) {
    const services = createFakeServices()
    const queue = await createQueue(services)
    const isEvent = path.startsWith('/events')
    await queue.enqueue({
      channel: 'record',
      scope: isEvent ? 'calendar' : 'expenses',
      recordType: isEvent ? 'event' : 'expense',
      recordId: path.split('/')[2],
      action: 'update',
      referencedIds: [],
      method: 'PATCH',
      path,
      body: { ...edit, updatedAt: subMinutes(new Date(), 1).toISOString() },
      label: 'Edit',
    })
    await patchRecord(owner, path, laterEdit)
    await renderApp({ signedInAs: owner, services })
    await pressButton("1 change wasn't sent")
    await pressButton('Keep saved')
    await waitUntilSynced(services)
    return (await owner.api.get(path)).data
  }

  it("keeps an event's whole timing", async () => {
    const timing = { allDay: false, startAt: '2030-03-02T16:00:00Z', endAt: '2030-03-02T17:00:00Z' }
    const { id } = await createRecord(owner, '/events', { title: 'Swimming', ...timing })
    const edit = { ...timing, startAt: '2030-03-02T15:00:00Z', startDate: null, endDate: null, title: 'Gala' }
    const savedTiming = { ...timing, endAt: '2030-03-02T18:00:00Z' }

    expect(await keepSavedValues(`/events/${id}`, edit, savedTiming)).toMatchObject({ ...savedTiming, title: 'Gala' })
  })

  it("keeps an expense's whole split", async () => {
    const { id } = await createExpense(owner, '10.00')
    const edit = { amount: '20.00', currency: 'EUR', title: 'Shoes' }

    const expense = await keepSavedValues(`/expenses/${id}`, edit, { payerSharePct: 70 })

    expect(expense).toMatchObject({ amount: '10.00', currency: 'GBP', payerSharePct: 70, title: 'Shoes' })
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
