import { AccessibilityInfo } from 'react-native'

import { openTab, pressButton } from '@test/actions'
import { renderApp, setOnline, waitUntilCached } from '@test/renderApp'
import { createOwner, createRecord } from '@test/testApi'

it('announces each change of connectivity once, however many screens are mounted', async () => {
  const owner = await createOwner()
  await createRecord(owner, '/children', { name: 'Mia' })
  const services = await renderApp({ signedInAs: owner })
  await openTab('Family')
  await waitUntilCached(services, 'primaryHome')

  await setOnline(services, false)
  await pressButton(/Mia/)
  await setOnline(services, true)

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ["You're offline. Changes will send later."],
    ["You're back online."],
  ])
})
