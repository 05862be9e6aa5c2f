import { screen } from '@testing-library/react-native'

import { fillField, openTab, pressButton, waitUntilAbsent } from '@test/actions'
import { renderApp } from '@test/renderApp'
import { addCoparent, addGuardian, createOwner, createUser, listItems, type TestUser } from '@test/testApi'

const CODE_PATTERN = /^[A-HJ-NP-Z2-9]{4}-[A-HJ-NP-Z2-9]{4}$/

async function openFamilySettings() {
  await openTab('Family')
  await pressButton('Family settings')
}

async function openInvitePanel(owner: TestUser) {
  const services = await renderApp({ signedInAs: owner })
  await openFamilySettings()
  await screen.findByText('Invites')
  return services
}

it('acceptance check 1: the invite panel of a new family is locked and shows the paywall', async () => {
  await renderApp({ signedInAs: await createUser('Alex') })
  await pressButton(/Create a family/)
  await fillField('Family name', 'The Harpers')
  await fillField('Your home', 'Maple Road')
  await fillField("Your co-parent's home", 'Harbour View')
  await pressButton('Create')
  await fillField('Name', 'Mia')
  await pressButton('Save')
  await waitUntilAbsent('Save')

  await openFamilySettings()
  expect(await screen.findByText('Invites are locked')).toBeOnTheScreen()
  await pressButton('Unlock invites')

  expect(await screen.findByRole('button', { name: 'Unlock for £9.99' })).toBeOnTheScreen()
})

it('acceptance check 2: a test payment unlocks the family and allows a co-parent invite', async () => {
  const owner = await createOwner({ isUnlocked: false })
  await openInvitePanel(owner)

  await pressButton('Unlock invites')
  await pressButton('Unlock for £9.99')
  await pressButton('Continue')
  await pressButton(/The same everyday tools/)

  expect(await screen.findByText(CODE_PATTERN)).toBeOnTheScreen()
  expect((await owner.api.get('/family')).data.unlocked).toBe(true)
})

it('acceptance check 4: a fifth guardian invite is refused with the limit message', async () => {
  const owner = await createOwner()
  for (const name of ['June', 'Pat', 'Kit', 'Lee']) await addGuardian(owner, {}, name)
  await openInvitePanel(owner)

  await pressButton(/Invite a trusted guardian/)

  expect(await screen.findByText('This family already has 4 trusted guardians.')).toBeOnTheScreen()
})

it('acceptance check 5: the co-parent option is disabled while a co-parent is active', async () => {
  const owner = await createOwner()
  await addCoparent(owner)

  await openInvitePanel(owner)

  expect(await screen.findByRole('button', { name: /Invite your co-parent/ })).toBeDisabled()
})

describe('an open invite', () => {
  let owner: TestUser
  let code: string

  beforeEach(async () => {
    owner = await createOwner()
    code = (await owner.api.post('/invites', { role: 'guardian' })).data.code
  })

  it('is shared with its link', async () => {
    const { sharing } = await openInvitePanel(owner)

    await pressButton('Share')

    expect(sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(`/join/${code}`))
  })

  it('is revoked after a confirmation', async () => {
    await openInvitePanel(owner)

    await pressButton('Revoke')
    await pressButton('Revoke invite')

    expect(await screen.findByText('Revoked')).toBeOnTheScreen()
    expect(await listItems(owner, '/invites')).toMatchObject([{ status: 'revoked' }])
  })
})
