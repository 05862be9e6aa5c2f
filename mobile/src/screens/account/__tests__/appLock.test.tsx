import { fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { fillField, pressButton, setAppState } from '@test/actions'
import type { FakeServices } from '@test/fakeServices'
import { renderApp, restartApp } from '@test/renderApp'
import { createUser } from '@test/testApi'

const LOCKED_TITLE = 'Porchlight is locked'

let services: FakeServices

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear()
  services = await renderApp({ signedInAs: await createUser() })
  await pressButton('Account')
})

async function switchLockOn() {
  await fireEvent(await screen.findByLabelText('App lock'), 'valueChange', true)
}

async function returnAfter(durationMs: number) {
  await setAppState('background')
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + durationMs)
  await setAppState('active')
  clock.mockRestore()
}

it('needs a screen lock on the phone', async () => {
  services.deviceLock.state.hasScreenLock = false

  await switchLockOn()

  expect(await screen.findByText(/First set up a passcode/)).toBeOnTheScreen()
})

describe('while enabled', () => {
  beforeEach(async () => {
    await switchLockOn()
    await waitFor(() => expect(services.deviceLock.state.isPreviewHidden).toBe(true))
    services.deviceLock.state.acceptsUser = false
  })

  it('hides the app at launch until the user authenticates', async () => {
    await restartApp(services)
    await screen.findByText(LOCKED_TITLE)
    await screen.findByText('Create a family', { includeHiddenElements: true })
    expect(screen.queryByText('Create a family')).not.toBeOnTheScreen()

    services.deviceLock.state.acceptsUser = true
    await pressButton('Unlock')

    expect(await screen.findByText('Create a family')).toBeOnTheScreen()
  })

  it('covers the app in the background', async () => {
    await setAppState('background')

    expect(screen.queryByText('Signed-in devices')).not.toBeOnTheScreen()
  })

  it('repeats the lock inside a modal screen, which iOS can present above the overlay', async () => {
    await pressButton(/Robin/)
    await screen.findByLabelText('Your name')

    await returnAfter(61_000)

    const [modal] = screen.container.queryAll(({ props }) => props.stackPresentation === 'fullScreenModal')
    expect(within(modal!).getByText(LOCKED_TITLE, { includeHiddenElements: true })).toBeOnTheScreen()
  })

  it("keeps a form's input until the user authenticates", async () => {
    await pressButton(/Robin/)
    await fillField('Your name', 'Robyn')
    await returnAfter(61_000)

    services.deviceLock.state.acceptsUser = true
    await pressButton('Unlock')

    expect(await screen.findByDisplayValue('Robyn')).toBeOnTheScreen()
  })

  it('opens without a prompt after a short absence', async () => {
    await returnAfter(10_000)

    expect(screen.getByText('Signed-in devices')).toBeOnTheScreen()
  })

  it.each([61_000, -3_600_000])('locks after the clock moved by %d ms in the background', async (durationMs) => {
    await returnAfter(durationMs)

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen()
  })
})
