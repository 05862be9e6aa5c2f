import { screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { fillField, pressButton } from '@test/actions'
import { createFakeServices } from '@test/fakeServices'
import { startFaultProxy } from '@test/faultProxy'
import { renderApp } from '@test/renderApp'
import { createOwner, createUser, listItems, readEmailedCode, type TestUser } from '@test/testApi'

async function createInviteCode(owner: TestUser): Promise<string> {
  return (await owner.api.post('/invites', { role: 'coparent' })).data.code
}

function launchFromLink(code: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`porchlight://join/${code}`)
}

describe('creating a family', () => {
  async function fillForm(user: TestUser, homeBLabel: string) {
    await renderApp({ signedInAs: user })
    await pressButton(/Create a family/)
    await fillField('Family name', 'The Harpers')
    await fillField('Your home', 'Maple Road')
    await fillField("Your co-parent's home", homeBLabel)
  }

  it("uses the device's country, currency and time zone, then opens Add a child", async () => {
    const user = await createUser()
    await fillForm(user, 'Harbour View')

    await pressButton('Create')

    expect(await screen.findByLabelText('Allergies')).toBeOnTheScreen()
    expect((await user.api.get('/family')).data).toMatchObject({
      countryCode: 'GB',
      currency: 'GBP',
      timeZone: 'Europe/London',
    })
  })

  it('waits for the countries if the device reports no currency', async () => {
    const localization = jest.requireMock('expo-localization')
    const [locale] = localization.getLocales()
    const getLocales = jest.spyOn(localization, 'getLocales').mockReturnValue([{ ...locale, currencyCode: null }])
    const proxy = await startFaultProxy(({ url }) => (url === '/countries' ? 'withheldResponse' : undefined))
    await renderApp({ signedInAs: await createUser(), services: { ...createFakeServices(), apiBaseUrl: proxy.url } })

    await pressButton(/Create a family/)

    expect(await screen.findByRole('button', { name: 'Create' })).toBeDisabled()
    getLocales.mockRestore()
    proxy.close()
  })

  it('requires two different home names', async () => {
    await fillForm(await createUser(), 'maple road')

    await pressButton('Create')

    expect(await screen.findByText('Please give the two homes different names.')).toBeOnTheScreen()
  })
})

describe('joining', () => {
  async function submitCode(user: TestUser, text: string) {
    await renderApp({ signedInAs: user })
    await pressButton(/Join with a code/)
    await fillField('Invite code', text)
    await pressButton('Join family')
  }

  it('acceptance check 3: a co-parent code leads to the dashboard and becomes used', async () => {
    const [owner, user] = await Promise.all([createOwner(), createUser('Sam')])
    const code = (await createInviteCode(owner)).toLowerCase()

    await submitCode(user, ` ${code.slice(0, 4)}-${code.slice(4)} `)

    expect(await screen.findByText('Welcome, Sam')).toBeOnTheScreen()
    expect((await user.api.get('/family')).data.role).toBe('coparent')
    expect(await listItems(owner, '/invites')).toMatchObject([{ status: 'used' }])
  })

  it('shows a neutral message for an unknown code', async () => {
    await submitCode(await createUser(), 'ABCDEFGH')

    expect(await screen.findByText(/That code isn't working/)).toBeOnTheScreen()
  })

  it('fills in the code of a link that was opened before signing in', async () => {
    const { email } = await createUser()
    launchFromLink('ABCDEFGH')
    await renderApp()
    await fillField('Email', email)
    await pressButton('Email me a code')
    await screen.findByText('Check your email')

    await fillField('6-digit code', await readEmailedCode(email))

    expect(await screen.findByDisplayValue('ABCD-EFGH')).toBeOnTheScreen()
  })
})

describe('the only member of a family', () => {
  let owner: TestUser

  beforeEach(async () => {
    owner = await createOwner({ name: 'Made by mistake' })
  })

  async function submitLinkedCode(code: string) {
    launchFromLink(code)
    await renderApp({ signedInAs: owner })
    await pressButton('Join family')
  }

  it('is offered to delete it and join', async () => {
    await submitLinkedCode(await createInviteCode(await createOwner()))

    await pressButton('Delete and join')

    await screen.findByText('Welcome to The Harpers')
    expect((await owner.api.get('/family')).data).toMatchObject({ name: 'The Harpers', role: 'coparent' })
  })

  it('gets no such offer for a code that does not work', async () => {
    await submitLinkedCode('ABCDEFGH')

    expect(await screen.findByText(/That code isn't working/)).toBeOnTheScreen()
  })

  it("gets no such offer for that family's own code", async () => {
    await submitLinkedCode(await createInviteCode(owner))

    expect(await screen.findByText(/That's your own family's code/)).toBeOnTheScreen()
  })
})
