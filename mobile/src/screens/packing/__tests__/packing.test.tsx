import { screen } from '@testing-library/react-native'

import { fillField, pressButton, pressControl, waitUntilAbsent } from '@test/actions'
import { renderApp, restartApp, setOnline, waitUntilCached, waitUntilSynced } from '@test/renderApp'
import { agreePattern, createFamily, type TestFamily } from '@test/requestApi'
import { addGuardian, createRecord, listItems, patchRecord, type TestUser } from '@test/testApi'

// Only the date is faked, because the app and its HTTP client need real timers.
const NON_DATE_APIS = [
  'setTimeout',
  'clearTimeout',
  'setInterval',
  'clearInterval',
  'setImmediate',
  'clearImmediate',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'nextTick',
  'queueMicrotask',
  'hrtime',
  'performance',
] as const

let family: TestFamily
let itemPath: string

beforeEach(async () => {
  family = await createFamily()
  await agreePattern(family, 'AAAABBB')
  const item = await createRecord(family.owner, '/packing-items', { name: 'Rabbit', isRegular: true })
  itemPath = `/packing-items/${item.id}`
})

afterEach(() => {
  jest.useRealTimers()
})

async function openPackingList(user: TestUser) {
  const services = await renderApp({ signedInAs: user })
  await pressButton(/^Bag: /)
  return services
}

it('sends an item that was added and packed offline', async () => {
  const services = await openPackingList(family.coparent)
  await setOnline(services, false)

  await fillField('Add something', 'Trip form')
  await pressButton('Add to the list')
  await pressControl('checkbox', 'Trip form')
  await screen.findByText('1 of 2 packed')
  await setOnline(services, true)
  await waitUntilSynced(services)

  expect(await listItems(family.owner, '/packing-items')).toMatchObject([
    { name: 'Rabbit', isPacked: false },
    { name: 'Trip form', isPacked: true, isRegular: false },
  ])
})

it('unpacks a regular item after the handover, also offline', async () => {
  const { packedUntil } = await patchRecord(family.owner, itemPath, { isPacked: true })
  const services = await renderApp({ signedInAs: family.owner })
  await screen.findByText('Bag: 1 of 1 packed')
  await waitUntilCached(services, 'Rabbit')
  await setOnline(services, false)

  jest.useFakeTimers({ now: Date.parse(packedUntil), doNotFake: [...NON_DATE_APIS] })
  await restartApp(services)

  expect(await screen.findByText('Bag: 0 of 1 packed')).toBeOnTheScreen()
})

it('renames an item', async () => {
  const services = await openPackingList(family.owner)

  await pressButton('Options for Rabbit')
  await pressButton('Edit')
  await fillField('Name', 'Blue rabbit')
  await pressButton('Save')
  await waitUntilAbsent('Save')
  await waitUntilSynced(services)

  expect(await listItems(family.owner, '/packing-items')).toMatchObject([{ name: 'Blue rabbit' }])
})

it('deletes an item', async () => {
  await openPackingList(family.owner)

  await pressButton('Options for Rabbit')
  await pressButton('Delete item')
  await pressButton('Delete')

  expect(await screen.findByText('Nothing on the list')).toBeOnTheScreen()
})

it('has no editing controls for a guardian with level view', async () => {
  await openPackingList(await addGuardian(family.owner))

  expect(await screen.findByRole('checkbox', { name: 'Rabbit' })).toBeDisabled()
  expect(screen.queryByRole('button', { name: /Add to the list|Options for/ })).not.toBeOnTheScreen()
})
