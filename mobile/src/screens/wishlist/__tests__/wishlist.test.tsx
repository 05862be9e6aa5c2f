import { screen, waitFor } from '@testing-library/react-native'
import { notificationAsync } from 'expo-haptics'
import { AccessibilityInfo, Linking } from 'react-native'

import { doubleTapButton, fillField, openTab, pressButton, setAppState, waitUntilAbsent } from '@test/actions'
import { createFakeServices } from '@test/fakeServices'
import { createLockedServices, listQueuedActions, renderApp, setOnline, waitUntilSynced } from '@test/renderApp'
import { addCoparent, addGuardian, createOwner, createRecord, listItems, type TestUser } from '@test/testApi'

let owner: TestUser
let childId: string

beforeEach(async () => {
  owner = await createOwner()
  childId = (await createRecord(owner, '/children', { name: 'Mia' })).id
})

async function openWishlist(user: TestUser, services = createFakeServices()) {
  await renderApp({ signedInAs: user, services })
  await openTab('Family')
  await pressButton(/^Wishlist/)
  return services
}

it('adds a wish whose link opens as https', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  await openWishlist(owner)

  await pressButton('Add a wish')
  await fillField('What would they like?', 'Bike')
  await fillField('Link', 'example.com/bike')
  await pressButton('Save')
  await waitUntilAbsent('Save')
  await pressButton(/^Bike/)
  await pressButton(/example\.com.*Link/)

  expect(openUrl).toHaveBeenCalledWith('https://example.com/bike')
})

it('names the user as the author of their own wish', async () => {
  await createRecord(owner, '/wishlist-items', { childId, title: 'Bike' })
  await openWishlist(owner)

  await pressButton(/^Bike/)

  expect(await screen.findByText('Added by you')).toBeOnTheScreen()
})

describe('marking a wish bought', () => {
  let itemPath: string

  beforeEach(async () => {
    itemPath = `/wishlist-items/${(await createRecord(owner, '/wishlist-items', { childId, title: 'Bike', estPrice: '160' })).id}`
  })

  it('logs a prefilled expense and links it', async () => {
    const services = await openWishlist(owner)

    await pressButton('Mark bought: Bike')
    await pressButton('Log an expense')
    await pressButton('Save')
    await waitUntilAbsent('Save')
    await waitUntilSynced(services)

    const [expense] = await listItems(owner, '/expenses')
    expect(expense).toMatchObject({ title: 'Bike', amount: '160.00', childIds: [childId] })
    expect(await listItems(owner, '/wishlist-items')).toMatchObject([{ status: 'bought', expenseId: expense.id }])
  })

  it('can be undone', async () => {
    await owner.api.post(`${itemPath}/mark-bought`)
    const services = await openWishlist(owner)

    await pressButton(/^Bike/)
    await pressButton('Mark as still wanted')
    await waitUntilAbsent('Bought by you')
    await waitUntilSynced(services)

    expect(await listItems(owner, '/wishlist-items')).toMatchObject([{ status: 'wanted' }])
  })

  it('queues one write for a double tap', async () => {
    const services = await openWishlist(owner)
    await screen.findByText('Bike')
    await setOnline(services, false)

    await doubleTapButton('Mark bought: Bike')
    await screen.findByText('Log it as an expense?')

    expect(listQueuedActions(services)).toEqual(['mark-bought'])
  })

  it('is confirmed with haptic feedback', async () => {
    await openWishlist(owner)
    jest.mocked(notificationAsync).mockClear()

    await pressButton('Mark bought: Bike')
    await screen.findByText('Log it as an expense?')

    expect(notificationAsync).toHaveBeenCalledWith('success')
  })

  describe('after another member has', () => {
    const EXPECTED_NOTICE = 'Sam had already marked “Bike” as bought.'

    beforeEach(async () => {
      jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear()
      const coparent = await addCoparent(owner)
      const services = await openWishlist(owner)
      await screen.findByText('Bike')
      await setOnline(services, false)
      await pressButton('Mark bought: Bike')
      await pressButton('Not now')
      await coparent.api.post(`${itemPath}/mark-bought`)
      await setOnline(services, true)
      await screen.findByText('Bought by Sam')
    })

    it('tells the second buyer who was first', async () => {
      expect(await screen.findByText(EXPECTED_NOTICE)).toBeOnTheScreen()
    })

    it('announces the notice to a screen reader', async () => {
      await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(EXPECTED_NOTICE))
    })

    it('does not mark the wish as not sent', () => {
      expect(screen.getByRole('button', { name: /^Bike/ })).not.toHaveTextContent(/Not sent/)
    })

    it('drops the refused write when the notice is dismissed', async () => {
      await pressButton('OK')

      await waitFor(() => expect(screen.queryAllByText("1 change wasn't sent")).toHaveLength(0))
    })
  })

  it("does not announce another member's purchase during the app lock", async () => {
    const coparent = await addCoparent(owner)
    const services = await openWishlist(owner, await createLockedServices(owner))
    await screen.findByText('Bike')
    await setOnline(services, false)
    await pressButton('Mark bought: Bike')
    await coparent.api.post(`${itemPath}/mark-bought`)
    await setAppState('background')
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear()

    await setOnline(services, true)
    await screen.findByText(/had already marked/, { includeHiddenElements: true })
    await waitFor(() => expect(announce).toHaveBeenCalledWith("1 change wasn't sent"))

    expect(announce).not.toHaveBeenCalledWith(expect.stringContaining('Bike'))
  })

  it('offers no expense to a guardian without expenses', async () => {
    await openWishlist(await addGuardian(owner, { wishlist: 'edit' }))

    await pressButton('Mark bought: Bike')
    await screen.findByText('Marked as bought')

    expect(screen.queryByText('Log an expense')).not.toBeOnTheScreen()
  })
})
