import { screen } from '@testing-library/react-native'

import { fillField, pressButton } from '@test/actions'
import { renderApp } from '@test/renderApp'
import { addGuardian, createOwner } from '@test/testApi'

it('prompts a new owner for the first steps', async () => {
  await renderApp({ signedInAs: await createOwner() })

  expect(await screen.findByText('Welcome, Alex')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: /Invite your co-parent/ })).toBeOnTheScreen()
})

it('replaces the welcome once there is a child', async () => {
  await renderApp({ signedInAs: await createOwner() })

  await pressButton('Add your first child')
  await fillField('Name', 'Mia')
  await pressButton('Save')

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen()
})

it("shows tiles only for a guardian's areas", async () => {
  await renderApp({ signedInAs: await addGuardian(await createOwner()) })

  await screen.findByText('Go to')

  expect(screen.queryByRole('button', { name: /Documents|Expenses|Messages|Requests/ })).not.toBeOnTheScreen()
})

it('explains an empty screen to a guardian without any area', async () => {
  const guardian = await addGuardian(await createOwner(), { calendar: 'none', children: 'none', timeline: 'none' })

  await renderApp({ signedInAs: guardian })

  expect(await screen.findByText('When Alex shares an area with you, it will appear here.')).toBeOnTheScreen()
})
