import { screen } from '@testing-library/react-native'

import { fillField, pressButton } from '@test/actions'
import { renderApp, setOnline } from '@test/renderApp'
import { createApi, createOwner, createUser, generateEmail, readEmailedCode } from '@test/testApi'

const PASSWORD = 'correct horse battery'

async function requestCode(email: string) {
  await fillField('Email', email)
  await pressButton('Email me a code')
  await screen.findByText('Check your email')
}

async function openPasswordScreen(email: string) {
  await renderApp()
  await fillField('Email', email)
  await pressButton('Use a password')
  await screen.findByText('Welcome back')
}

afterEach(() => jest.restoreAllMocks())

describe('an emailed code', () => {
  it('takes a new user through sign-up to Start', async () => {
    const email = generateEmail()
    await renderApp()
    await pressButton('Create an account')
    await screen.findByText(/We'll email you a code/)
    await requestCode(email)

    await fillField('6-digit code', await readEmailedCode(email))
    await fillField('Your name', 'Robin')
    await pressButton('Create my account')

    expect(await screen.findByText('Hello, Robin')).toBeOnTheScreen()
  })

  it('takes a returning member to Today as soon as six digits are entered', async () => {
    const { email } = await createOwner()
    await renderApp()
    await requestCode(` ${email.toUpperCase()} `)

    await fillField('6-digit code', await readEmailedCode(email))

    expect(await screen.findByText('Welcome, Alex')).toBeOnTheScreen()
  })

  it('stays in the field with a message when it is incorrect', async () => {
    const email = generateEmail()
    await renderApp()
    await requestCode(email)
    const incorrectCode = (await readEmailedCode(email)) === '000000' ? '000001' : '000000'

    await fillField('6-digit code', incorrectCode)

    expect(await screen.findByText(/That doesn't match/)).toBeOnTheScreen()
    expect(screen.getByDisplayValue(incorrectCode)).toBeOnTheScreen()
  })

  it('says how long a locked address has to wait', async () => {
    const email = generateEmail()
    const failVerification = () => createApi().post('/auth/verify-code', { email, code: '000000' })
    await Promise.allSettled(Array.from({ length: 5 }, failVerification))
    await renderApp()
    await requestCode(email)

    await fillField('6-digit code', await readEmailedCode(email))

    expect(await screen.findByText(/Please try again in 15 minutes/)).toBeOnTheScreen()
  })

  it('can be sent again after the countdown', async () => {
    await renderApp()
    await requestCode(generateEmail())
    expect(screen.getByText(/Send a new code in \d+ s/)).toBeOnTheScreen()

    jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + 30_000)
    await pressButton('Send a new code')

    expect(await screen.findByText('A new code is on its way')).toBeOnTheScreen()
  })

  it('cannot be requested offline, and the address stays', async () => {
    await setOnline(await renderApp(), false)
    await fillField('Email', 'robin@example.com')

    await pressButton('Email me a code')

    expect(await screen.findByText(/We can't reach Porchlight/)).toBeOnTheScreen()
    expect(screen.getByDisplayValue('robin@example.com')).toBeOnTheScreen()
  })
})

describe('a password', () => {
  it('signs in', async () => {
    await openPasswordScreen((await createUser('Robin', PASSWORD)).email)

    await fillField('Password', PASSWORD)
    await pressButton('Sign in')

    expect(await screen.findByText('Hello, Robin')).toBeOnTheScreen()
  })

  it('is replaced through a code when forgotten', async () => {
    const { email } = await createUser('Robin')
    await openPasswordScreen(email)
    await pressButton('Forgotten your password?')

    await fillField('New password', PASSWORD)
    await fillField('6-digit code', await readEmailedCode(email))
    await pressButton('Save and sign in')

    await screen.findByText('Hello, Robin')
    expect((await createApi().post('/auth/sign-in', { email, password: PASSWORD })).status).toBe(200)
  })
})
