import {
  addCoparent,
  addGuardian,
  createOwner,
  createRecord,
  patchRecord,
  signInDemoUser,
} from '../../mobile/test/testApi'
import { findText, pressButton } from '../support/actions'
import { openFromActivity } from '../support/activity'
import { test } from '../support/fixtures'
import { captureLoadingAndError } from '../support/queryStates'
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
  await openFromActivity(page)
  await captureScreen(page, 'activity', { isMainScreen: true })
  await pressButton(page, /You moved Swimming/)
  await captureScreen(page, 'record-history')
  await pressButton(page, 'Show all')
  await captureScreen(page, 'record-history-all')
  await pressButton(page, 'Back')
  await pressButton(page, 'Delete event')
  await pressButton(page, 'Delete')
  await findText(page, 'Undo').waitFor()
  await captureScreen(page, 'undo-toast')
  // The reload removes the toast.
  await page.reload()
  await openFromActivity(page, 'Recently deleted')
  await findText(page, /^Event · /).waitFor()
  await captureScreen(page, 'recently-deleted', { isMainScreen: true })
  await page.context().setOffline(true)
  await pressButton(page, 'Restore Swimming')
  await captureScreen(page, 'recently-deleted-pending')
})

test('activity of the demo family', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await openFromActivity(page)
  await captureScreen(page, 'activity-demo')
})

test('activity and recently deleted that are loading, then fail to load', async ({ openApp }) => {
  const page = await openApp(await createOwner())
  await captureLoadingAndError(page, 'activity', { url: /\/activity/, openScreen: () => openFromActivity(page) })
  await captureLoadingAndError(page, 'recently-deleted', {
    url: /\/deleted-records/,
    openScreen: () => openFromActivity(page, 'Recently deleted'),
  })
})

test('recently deleted that is empty, then view only', async ({ openApp }) => {
  const owner = await createOwner()
  const page = await openApp(await addGuardian(owner))
  await openFromActivity(page, 'Recently deleted')
  await findText(page, 'Nothing deleted lately').waitFor()
  await captureScreen(page, 'recently-deleted-empty')
  await owner.api.delete(`/children/${(await createRecord(owner, '/children', { name: 'Mia' })).id}`)
  await findText(page, /^Deleted by Alex/).waitFor()
  await captureScreen(page, 'recently-deleted-view-only')
})
