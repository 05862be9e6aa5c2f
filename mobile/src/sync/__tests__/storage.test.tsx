import { waitFor } from '@testing-library/react-native'

import { fillField, openTab, pressButton } from '@test/actions'
import { renderApp, setOnline, waitUntilCached } from '@test/renderApp'
import { addCoparent, createOwner } from '@test/testApi'

it('does not write to storage for each keystroke in the composer', async () => {
  const text = 'See you at the school gate'
  const owner = await createOwner()
  await addCoparent(owner)
  const services = await renderApp({ signedInAs: owner })
  await waitUntilCached(services, '/messages')
  await setOnline(services, false)
  await openTab('Messages')
  await pressButton(/^Whole family/)
  const spies = [jest.spyOn(services.keyValueStorage, 'setItem'), jest.spyOn(services.cacheStorage, 'setItem')]

  for (let length = 1; length <= text.length; length++) await fillField('Message', text.slice(0, length))
  await waitFor(() => expect([...services.keyValueStorage.entries.values()]).toContain(text))

  expect(spies.flatMap((spy) => spy.mock.calls).length).toBeLessThan(text.length / 4)
})
