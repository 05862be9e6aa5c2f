import type { Page } from '@playwright/test'

import { addCoparent, addGuardian, createOwner, createRecord, signInDemoUser } from '../../mobile/test/testApi'
import { fillField, findText, openTab, pressButton } from '../support/actions'
import { openFromActivity } from '../support/activity'
import { test } from '../support/fixtures'
import { captureLoadingAndError } from '../support/queryStates'
import { captureScreen } from '../support/screenshots'

async function openWishlist(page: Page) {
  await openTab(page, 'Family')
  await pressButton(page, /^Wishlist/)
}

test('wishlist of the demo family', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('alex'))
  await openWishlist(page)
  await captureScreen(page, 'wishlist', { isMainScreen: true })
  await pressButton(page, 'Add a wish')
  await captureScreen(page, 'wish-form')
  await pressButton(page, 'Cancel')
  await pressButton(page, /^Winter boots/)
  await captureScreen(page, 'wish-bought')
  await pressButton(page, 'Back')
  await pressButton(page, /^20-inch bike/)
  await captureScreen(page, 'wish', { isMainScreen: true })
  await pressButton(page, 'Edit wish')
  await fillField(page, 'Link', 'javascript:alert(1)')
  await pressButton(page, 'Save')
  await captureScreen(page, 'wish-form-invalid', { isMainScreen: true })
})

test('wishlist that is empty, view only, and marked by two members', async ({ openApp }) => {
  const owner = await createOwner()
  const coparent = await addCoparent(owner)
  const page = await openApp(owner)
  await openWishlist(page)
  await findText(page, 'No wishes yet').waitFor()
  await captureScreen(page, 'wishlist-no-children')
  const child = await createRecord(owner, '/children', { name: 'Alexandria Featherstonehaugh-Cholmondley' })
  await findText(page, 'Add a wish').waitFor()
  await captureScreen(page, 'wishlist-empty')

  const title = 'Telescope with tripod and two star charts'
  const item = await createRecord(owner, '/wishlist-items', { childId: child.id, title, estPrice: '100000' })
  const guardianPage = await openApp(await addGuardian(owner, { wishlist: 'view' }))
  await openWishlist(guardianPage)
  await captureScreen(guardianPage, 'wishlist-view-only', { isMainScreen: true })
  await pressButton(guardianPage, new RegExp(`^${title}`))
  await captureScreen(guardianPage, 'wish-view-only')

  await findText(page, title).waitFor()
  await page.context().setOffline(true)
  await pressButton(page, /^Mark bought/)
  await captureScreen(page, 'wishlist-offer')
  await pressButton(page, 'Not now')
  await findText(page, 'Marked as bought').waitFor()
  await captureScreen(page, 'wishlist-pending')
  await coparent.api.post(`/wishlist-items/${item.id}/mark-bought`)
  await page.context().setOffline(false)
  await findText(page, 'Bought by Sam').waitFor()
  // The reload removes the toast.
  await page.reload()
  await openWishlist(page)
  await findText(page, 'OK').waitFor()
  await captureScreen(page, 'wishlist-already-bought', { isMainScreen: true })
})

test('wishlist and a wish that are loading, then fail to load', async ({ openApp }) => {
  const owner = await createOwner()
  const child = await createRecord(owner, '/children', { name: 'Mia' })
  await createRecord(owner, '/wishlist-items', { childId: child.id, title: 'Bike' })
  const page = await openApp(owner)
  const url = /\/wishlist-items/
  await captureLoadingAndError(page, 'wishlist', { url, openScreen: () => openWishlist(page) })
  await captureLoadingAndError(page, 'wish', { url, openScreen: () => openFromActivity(page, /Bike/) })
})
