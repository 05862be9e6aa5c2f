import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { setStringAsync } from 'expo-clipboard'
import { tokenize } from 'linkifyjs'
import { AccessibilityInfo, Linking } from 'react-native'

import { fillField, openTab, pressButton, pressControl, setAppState, waitUntilAbsent } from '@test/actions'
import { createFakeServices } from '@test/fakeServices'
import { FakeSocketServer } from '@test/fakeSocketServer'
import { findMessagesPath, listStoredTexts, sendMessages } from '@test/messageApi'
import {
  createLockedServices,
  renderApp,
  restartApp,
  setOnline,
  waitUntilCached,
  waitUntilSynced,
} from '@test/renderApp'
import { uploadFile } from '@test/sampleFiles'
import { addCoparent, addGuardian, createOwner, createRecord, listItems, type TestUser } from '@test/testApi'

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }))
// Each render of a bubble tokenizes its text.
jest.mock('linkifyjs', () => ({ tokenize: jest.fn(jest.requireActual('linkifyjs').tokenize) }))

let owner: TestUser
let coparent: TestUser
let path: string

beforeEach(async () => {
  owner = await createOwner()
  coparent = await addCoparent(owner)
  path = await findMessagesPath(owner, coparent)
})

async function openThread(title = 'Sam') {
  await openTab('Messages')
  await pressButton(new RegExp(`^${title} ·`))
}

async function launchIntoChat(services = createFakeServices()) {
  await renderApp({ signedInAs: owner, services })
  await openThread()
  return services
}

async function submitMessage(text: string) {
  await fillField('Message', text)
  await pressButton('Send')
}

/** Oldest first. The list is inverted. */
function listShownTexts() {
  return screen
    .queryAllByHintText(/^From /)
    .map((element) => element.children.join(''))
    .reverse()
}

function waitForShownTexts(...texts: string[]) {
  return waitFor(() => expect(listShownTexts()).toEqual(texts))
}

it("lists the family thread's readers in a sheet", async () => {
  await renderApp({ signedInAs: owner })
  await openThread('Whole family')

  await pressButton('Who is in this conversation')

  expect(await screen.findByText('You')).toBeOnTheScreen()
  expect(screen.getByText('Sam')).toBeOnTheScreen()
})

describe('the inbox', () => {
  it('counts a message that arrives while another tab is open', async () => {
    await renderApp({ signedInAs: owner })
    await screen.findByTestId('tab-Messages')

    await sendMessages(coparent, path, 'One', 'Two')

    expect(await screen.findByLabelText('Messages, 2 unread')).toBeOnTheScreen()
  })

  it('opens a thread offline that was never opened before', async () => {
    await sendMessages(coparent, path, 'One', 'Two')
    const services = await renderApp({ signedInAs: owner })
    await waitUntilCached(services, '"One"')
    await setOnline(services, false)

    await restartApp(services)
    await openThread()

    await waitForShownTexts('One', 'Two')
  })
})

describe('a chat', () => {
  it('shows when a sent message has been read', async () => {
    const services = await launchIntoChat()
    await submitMessage('Packed')
    await screen.findByText(/· Sent$/)
    await waitUntilSynced(services)

    await coparent.api.post(`/messages/${(await listItems(coparent, path))[0].id}/mark-read`)

    expect(await screen.findByText(/· Read \d\d:\d\d$/)).toBeOnTheScreen()
  })

  it('marks a message as read when it arrives on screen', async () => {
    await launchIntoChat()

    await sendMessages(coparent, path, 'Hello')

    await waitFor(async () => expect(await listItems(coparent, path)).toMatchObject([{ readBy: [owner.userId] }]))
  })

  it('sends offline messages once and in order after a restart', async () => {
    const services = await launchIntoChat()
    await waitUntilCached(services, path)
    await setOnline(services, false)
    await submitMessage('One')
    await submitMessage('Two')
    await screen.findAllByText('Pending')

    await restartApp(services)
    await setOnline(services, true)
    await waitUntilSynced(services)

    expect(await listStoredTexts(coparent, path)).toEqual(['One', 'Two'])
  })

  it('sends a photo with its caption', async () => {
    const services = await launchIntoChat()
    await pressButton('Add a photo')
    await pressButton('Choose from your photos')
    await screen.findByRole('button', { name: 'Remove photo' })

    await submitMessage('Pitch 2')
    await screen.findByText(/· Sent$/)
    await waitUntilSynced(services)

    const [message] = await listItems(coparent, path)
    expect((await coparent.api.get(message.attachmentUrl)).status).toBe(200)
  })

  it('keeps a draft across a restart', async () => {
    const services = await launchIntoChat()
    await fillField('Message', 'Half a thought')

    await restartApp(services)
    await openThread()

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen()
  })

  it('keeps the text if the phone cannot store the message', async () => {
    const services = await launchIntoChat()
    jest.spyOn(services.keyValueStorage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'))

    await submitMessage('Keep me')

    await screen.findByText(/Your phone couldn't store this/)
    expect(screen.getByDisplayValue('Keep me')).toBeOnTheScreen()
  })

  it('copies a message from its details', async () => {
    await sendMessages(coparent, path, 'Gate code 4821')
    await launchIntoChat()

    await fireEvent.press(await screen.findByHintText('From Sam'))
    await pressButton('Copy text')

    expect(setStringAsync).toHaveBeenCalledWith('Gate code 4821')
  })

  it('names the user as the sender of their own message', async () => {
    await sendMessages(owner, path, 'Packed')
    await launchIntoChat()

    await fireEvent.press(await screen.findByHintText('From Alex'))

    expect(await screen.findByText('Sent by you')).toBeOnTheScreen()
  })

  it('opens the details of a photo without a caption from its time', async () => {
    await createRecord(coparent, path, { attachmentUrl: await uploadFile(coparent) })
    await sendMessages(coparent, path, 'A later message in the same group')
    await launchIntoChat()

    await pressButton(/^\d\d:\d\d · Message details$/)

    expect(await screen.findByText('Sent by Sam')).toBeOnTheScreen()
  })

  it("offers a photo's details to a screen reader", async () => {
    await createRecord(coparent, path, { attachmentUrl: await uploadFile(coparent) })
    await launchIntoChat()
    const photo = await screen.findByRole('button', { name: 'Photo' })

    await fireEvent(photo, 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } })

    expect(await screen.findByText('Sent by Sam')).toBeOnTheScreen()
  })

  it('announces only the messages that arrive while it is open', async () => {
    await sendMessages(coparent, path, 'One')
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility')
    await launchIntoChat()
    await waitForShownTexts('One')

    await sendMessages(coparent, path, 'Two')

    await waitFor(() => expect(announce).toHaveBeenCalledWith('Sam: Two'))
    expect(announce).not.toHaveBeenCalledWith('Sam: One')
  })

  it('does not announce a message while the app lock covers it', async () => {
    await sendMessages(coparent, path, 'One')
    const services = await launchIntoChat(await createLockedServices(owner))
    await waitForShownTexts('One')
    await setAppState('background')

    await sendMessages(coparent, path, 'Gate code 4821')
    await waitUntilCached(services, 'Gate code 4821')

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('Sam: Gate code 4821')
  })

  it('opens only web links', async () => {
    await sendMessages(coparent, path, 'See example.com/bike or file:///etc/hosts')
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
    await launchIntoChat()

    await pressControl('link', /example|file/)

    expect(openUrl.mock.calls).toEqual([['https://example.com/bike']])
  })

  it('renders no existing message again while typing or receiving', async () => {
    await sendMessages(coparent, path, 'One', 'Two')
    await launchIntoChat()
    await waitForShownTexts('One', 'Two')
    jest.mocked(tokenize).mockClear()

    await fillField('Message', 'Typing')
    await sendMessages(coparent, path, 'Three')
    await waitForShownTexts('One', 'Two', 'Three')

    expect(jest.mocked(tokenize).mock.calls).toEqual([['Three']])
  })

  it('has no composer for a guardian who can only view', async () => {
    await renderApp({ signedInAs: await addGuardian(owner, { messages: 'view' }) })

    await openThread('Whole family')

    await screen.findByText('You can read messages, but not send them.')
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen()
  })

  it('does not ask a guardian who can only view to say hello', async () => {
    await renderApp({ signedInAs: await addGuardian(owner, { messages: 'view' }) })

    await openThread('Whole family')

    await screen.findByText(/^Messages stay as they were sent/)
    expect(screen.queryByText('Say hello')).not.toBeOnTheScreen()
  })

  it('closes when the other member leaves, and stays readable', async () => {
    await sendMessages(coparent, path, 'Goodbye')
    await launchIntoChat()
    await screen.findByLabelText('Message')

    await coparent.api.post('/family/leave')

    await screen.findByText(/the conversation is closed/)
    expect(listShownTexts()).toEqual(['Goodbye'])
  })
})

describe('with an unreliable socket', () => {
  let socketServer: FakeSocketServer

  beforeEach(() => {
    socketServer = new FakeSocketServer()
  })

  async function launchWithFakeSocket() {
    const services = await launchIntoChat({ ...createFakeServices(), openSocket: socketServer.openSocket })
    await screen.findByText('Say hello')
    await waitUntilCached(services, path)
    return services
  }

  it('fetches the messages that a frame skipped', async () => {
    await launchWithFakeSocket()
    const [, laterMessage] = await sendMessages(coparent, path, 'One', 'Two')

    socketServer.sendFrame({ type: 'message', message: laterMessage })

    await waitForShownTexts('One', 'Two')
  })

  it('fetches missed messages after reconnecting', async () => {
    await launchWithFakeSocket()
    await sendMessages(coparent, path, 'Missed')

    socketServer.dropConnection()

    await waitForShownTexts('Missed')
  })

  it('sends over REST when the socket closes before the acknowledgement', async () => {
    await launchWithFakeSocket()
    await submitMessage('Once')
    await waitFor(() => expect(socketServer.receivedFrames.at(-1)).toMatchObject({ text: 'Once' }))

    socketServer.dropConnection()
    await waitUntilAbsent('Pending')

    expect(await listStoredTexts(coparent, path)).toEqual(['Once'])
  })

  it('marks a refused message as not sent', async () => {
    await launchWithFakeSocket()
    await submitMessage('Refused')
    await waitFor(() => expect(socketServer.receivedFrames.at(-1)).toMatchObject({ text: 'Refused' }))
    const { id } = socketServer.receivedFrames.at(-1) as { id: string }

    socketServer.sendFrame({ type: 'error', id, status: 409, code: 'thread_closed', detail: '' })

    expect(await screen.findAllByText('Not sent')).not.toHaveLength(0)
  })
})
