import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { collectAlerts } from '@/sync/alerts'
import { openTab, pickDate, pressButton } from '@test/actions'
import { createFakeServices } from '@test/fakeServices'
import { findMessagesPath, sendMessages } from '@test/messageApi'
import { renderApp, waitUntilCached, waitUntilSynced } from '@test/renderApp'
import { addCoparent, createOwner, createRecord, patchRecord, type TestUser } from '@test/testApi'

let owner: TestUser
let coparent: TestUser
let path: string

beforeEach(async () => {
  owner = await createOwner()
  coparent = await addCoparent(owner)
  path = await findMessagesPath(owner, coparent)
  await owner.api.post('/notifications/mark-seen', {})
})

/** Returns once the socket is ready. */
async function launchApp(permission: 'granted' | 'denied' | 'undetermined' = 'granted') {
  const services = createFakeServices()
  services.notifications.permission = permission
  const { openSocket } = services
  const isReady = new Promise((resolve) => {
    services.openSocket = (url) => {
      const socket = openSocket(url) as WebSocket
      socket.addEventListener('message', resolve)
      return socket
    }
  })
  await renderApp({ signedInAs: owner, services })
  await screen.findByTestId('tab-Today')
  await isReady
  await waitUntilCached(services, 'unseenCount')
  return services
}

it('opens the record from the bell and clears the count', async () => {
  const child = await createRecord(coparent, '/children', { name: 'Mia' })
  await patchRecord(coparent, `/children/${child.id}`, { allergies: 'Peanuts' })
  const { notifications } = await launchApp()

  await pressButton('Notifications, 1 new')
  await pressButton(/Sam updated allergies or medication/)

  expect(await screen.findByText('Peanuts')).toBeOnTheScreen()
  await waitFor(() => expect(notifications.badgeCount).toBe(0))
})

it('shows a neutral alert and sets the badge', async () => {
  const { notifications } = await launchApp()

  await sendMessages(coparent, path, 'Private')

  await waitFor(() =>
    expect(notifications).toMatchObject({ badgeCount: 1, shownAlerts: [{ body: 'New message in Porchlight' }] })
  )
})

it('shows only the in-app badge if the permission is denied', async () => {
  const { notifications } = await launchApp('denied')

  await sendMessages(coparent, path, 'Hello')

  await screen.findByRole('button', { name: 'Notifications, 1 new' })
  expect(notifications.shownAlerts).toEqual([])
})

it('asks for the permission only after a tap on the explanation', async () => {
  const { notifications } = await launchApp('undetermined')
  await openTab('Messages')
  await screen.findByText('Know when something needs you')
  expect(notifications.permission).toBe('undetermined')

  await pressButton('Turn on notifications')

  expect(notifications.permission).toBe('granted')
})

describe('while the app is closed', () => {
  async function receiveInBackground() {
    const services = await launchApp()
    await screen.unmount()
    await sendMessages(coparent, path, 'Running late')
    await collectAlerts(services)
    return services
  }

  it('collects each alert once', async () => {
    const services = await receiveInBackground()

    await collectAlerts(services)

    expect(services.notifications).toMatchObject({ isBackgroundTaskScheduled: true, badgeCount: 1, shownAlerts: [{}] })
  })

  it('opens the chat from a tap', async () => {
    const services = await receiveInBackground()

    services.notifications.tapAlert(services.notifications.shownAlerts[0]!)
    await renderApp({ services })

    expect(await screen.findByHintText('From Sam')).toHaveTextContent('Running late')
  })
})

it('stores the settings', async () => {
  const services = await launchApp()
  await pressButton('Notifications')
  await pressButton('Notification settings')

  await fireEvent(await screen.findByLabelText('Timeline updates'), 'valueChange', false)
  await waitUntilSynced(services)
  await fireEvent(screen.getByLabelText('Quiet hours'), 'valueChange', true)
  await pickDate('From', '20:15')
  await screen.findByText('20:15')
  await waitUntilSynced(services)

  expect((await owner.api.get('/me/notification-preferences')).data).toMatchObject({
    mutedKinds: ['timeline'],
    hasQuietHours: true,
    quietStart: '20:15:00',
  })
})
