import { screen, waitFor } from '@testing-library/react-native'

import { fillField, pressButton, waitUntilAbsent } from '@test/actions'
import { createFakeServices } from '@test/fakeServices'
import { renderApp } from '@test/renderApp'
import { createApi, createOwner, createUser, readEmailedCode, type TestUser } from '@test/testApi'
import { openAccountWithUnsentWrite } from '@test/unsentWrites'

const PASSWORD = 'correct horse battery'

async function openAccount(user: TestUser) {
  const services = await renderApp({ signedInAs: user })
  await pressButton('Account')
  return services
}

function signIn(email: string, password: string) {
  return createApi().post('/auth/sign-in', { email, password, deviceName: 'Pixel 9' })
}

it('saves the name and phone number', async () => {
  const user = await createUser()
  await openAccount(user)
  await pressButton(/Robin/)

  await fillField('Your name', 'Rob')
  await fillField('Phone (optional)', '07700 900123')
  await pressButton('Save')

  await waitUntilAbsent('Save')
  expect((await user.api.get('/me')).data).toMatchObject({ displayName: 'Rob', phone: '07700 900123' })
})

describe('the password', () => {
  it('is set with an emailed code', async () => {
    const user = await createUser()
    await openAccount(user)
    await pressButton(/Set a password/)
    await pressButton('Email me a code')
    await screen.findByText(/We sent a 6-digit code/)

    await fillField('6-digit code', await readEmailedCode(user.email))
    await fillField('New password', PASSWORD)
    await pressButton('Save')

    await screen.findByText('Password saved')
    expect((await signIn(user.email, PASSWORD)).status).toBe(200)
  })

  it('is not changed without the correct current one', async () => {
    await openAccount(await createUser('Robin', PASSWORD))
    await pressButton('Change password')

    await fillField('Current password', 'incorrect')
    await fillField('New password', 'another long password')
    await pressButton('Save')

    expect(await screen.findByText(/That doesn't match/)).toBeOnTheScreen()
  })
})

describe('signing out', () => {
  it('revokes the token and deletes it from the phone', async () => {
    const user = await createUser()
    const services = await openAccount(user)

    await pressButton('Sign out')
    await screen.findByText('Sign out?')
    await pressButton('Sign out')

    await screen.findByText('Email me a code')
    await waitFor(() => expect(user.api.get('/me')).rejects.toMatchObject({ status: 401 }))
    expect(services.secureStorage.entries.size).toBe(0)
  })

  it('warns about unsent changes', async () => {
    await openAccountWithUnsentWrite(await createOwner())

    await pressButton('Sign out')

    expect(await screen.findByText("1 change on this phone hasn't been sent and will be lost.")).toBeOnTheScreen()
  })

  it('is offered if the family does not load', async () => {
    const services = createFakeServices()
    await renderApp({
      signedInAs: await createUser(),
      services: { ...services, apiBaseUrl: `${services.apiBaseUrl}/missing` },
    })

    await pressButton('Sign out')
    await screen.findByText(/haven't been sent will be lost/)
    await pressButton('Sign out')

    expect(await screen.findByText('Email me a code')).toBeOnTheScreen()
  })

  it('works for another device', async () => {
    const user = await createUser('Robin', PASSWORD)
    const otherDevice = createApi((await signIn(user.email, PASSWORD)).data.token)
    await openAccount(user)
    await pressButton('Signed-in devices')

    await pressButton('Sign out Pixel 9')
    await screen.findByText('Sign out Pixel 9?')
    await pressButton('Sign out')

    await waitUntilAbsent('Pixel 9')
    await expect(otherDevice.get('/me')).rejects.toMatchObject({ status: 401 })
  })
})
