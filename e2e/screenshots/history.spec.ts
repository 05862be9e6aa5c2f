import { addCoparent, createOwner, createRecord, patchRecord, signInDemoUser } from '../../mobile/test/testApi'
import { fillField, findText, openTab, pressButton } from '../support/actions'
import { test } from '../support/fixtures'
import { captureScreen } from '../support/screenshots'

test('activity, history and recently deleted', async ({ openApp }) => {
  const owner = await createOwner()
  const coparent = await addCoparent(owner, 'Samantha Featherstonehaugh-Cholmondeley')
  const child = await createRecord(owner, '/children', { name: 'Mia', school: 'Hillside Juniors' })
  const contact = await createRecord(owner, '/contacts', { name: 'Riverside Surgery and Family Dental Care' })
  const update = await createRecord(coparent, '/timeline-entries', { childId: child.id, body: 'Lost a tooth!' })
  const timing = { startAt: '2027-03-02T16:00:00Z', endAt: '2027-03-02T17:00:00Z' }
  const event = await createRecord(owner, '/events', { title: 'Swimming', ...timing })
  await coparent.api.delete(`/contacts/${contact.id}`)
  await coparent.api.delete(`/timeline-entries/${update.id}`)
  await patchRecord(coparent, `/children/${child.id}`, { school: 'Oakfield Primary', allergies: 'Peanuts' })
  await patchRecord(owner, `/events/${event.id}`, { startAt: timing.endAt, endAt: '2027-03-02T18:00:00Z' })

  const page = await openApp(owner)
  await openTab(page, 'Family')
  await pressButton(page, 'Activity')
  await captureScreen(page, 'activity', { isMainScreen: true })
  await pressButton(page, /You moved Swimming/)
  await captureScreen(page, 'record-history')
  await pressButton(page, 'Delete event')
  await pressButton(page, 'Delete')
  await findText(page, 'Undo').waitFor()
  await captureScreen(page, 'undo-toast')
  await pressButton(page, 'Recently deleted')
  await captureScreen(page, 'recently-deleted', { isMainScreen: true })
  await page.context().setOffline(true)
  await pressButton(page, 'Restore Swimming')
  await captureScreen(page, 'recently-deleted-pending')
})

test('search', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await pressButton(page, 'Search')
  await captureScreen(page, 'search-prompt')
  await fillField(page, 'Search your family', 'term')
  await findText(page, /^Message from/).waitFor()
  await captureScreen(page, 'search', { isMainScreen: true })
  await pressButton(page, /Message from/)
  await captureScreen(page, 'search-message')
  await pressButton(page, 'Close')
  await fillField(page, 'Search your family', 'xylophone')
  await findText(page, 'Nothing found').waitFor()
  await captureScreen(page, 'search-empty')
  await pressButton(page, 'Back')

  await openTab(page, 'Family')
  await pressButton(page, 'Activity')
  await captureScreen(page, 'activity-demo')
})

test('nothing recently deleted', async ({ openApp }) => {
  const page = await openApp(await createOwner())
  await openTab(page, 'Family')
  await pressButton(page, 'Family settings')
  await pressButton(page, /^Recently deleted/)
  await captureScreen(page, 'recently-deleted-empty')
})
