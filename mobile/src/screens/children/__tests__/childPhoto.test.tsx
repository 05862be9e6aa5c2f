import { screen } from '@testing-library/react-native'

import { openTab, pressButton, waitUntilAbsent } from '@test/actions'
import { renderApp, waitUntilSynced } from '@test/renderApp'
import { uploadFile } from '@test/sampleFiles'
import { addCoparent, createOwner, createRecord, listItems } from '@test/testApi'

it('uploads the photo that is added to a profile', async () => {
  const owner = await createOwner()
  await createRecord(owner, '/children', { name: 'Mia' })
  const services = await renderApp({ signedInAs: owner })
  await openTab('Family')
  await pressButton(/Mia/)

  await pressButton('Edit profile')
  await pressButton('Add a photo')
  await pressButton('Choose from your photos')
  await screen.findByRole('button', { name: 'Remove photo 1' })
  await pressButton('Save')
  await waitUntilAbsent('Save')
  await waitUntilSynced(services)

  const [child] = await listItems(owner, '/children')
  expect((await owner.api.get(child.photoUrl)).status).toBe(200)
})

it("shows the photo in the other parent's avatars", async () => {
  const owner = await createOwner()
  await createRecord(owner, '/children', { name: 'Mia', photoUrl: await uploadFile(owner) })

  await renderApp({ signedInAs: await addCoparent(owner) })
  await openTab('Family')

  expect(await screen.findAllByTestId('child-photo', { includeHiddenElements: true })).not.toHaveLength(0)
})
