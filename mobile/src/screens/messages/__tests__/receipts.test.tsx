import { waitFor } from '@testing-library/react-native'

import { openTab, pressButton } from '@test/actions'
import { createFakeServices } from '@test/fakeServices'
import { FakeSocketServer } from '@test/fakeSocketServer'
import { findMessagesPath, sendMessages } from '@test/messageApi'
import { renderApp } from '@test/renderApp'
import { addCoparent, createOwner, listItems } from '@test/testApi'

async function openUnreadChat(socketServer: FakeSocketServer) {
  const owner = await createOwner()
  const coparent = await addCoparent(owner)
  const path = await findMessagesPath(owner, coparent)
  await sendMessages(coparent, path, 'Hello')
  const [message] = await listItems(coparent, path)

  await renderApp({ signedInAs: owner, services: { ...createFakeServices(), openSocket: socketServer.openSocket } })
  await openTab('Messages')
  await pressButton(/^Sam ·/)
  return { owner, path, message }
}

it('joins the thread of an open chat', async () => {
  const socketServer = new FakeSocketServer()

  const { message } = await openUnreadChat(socketServer)

  await waitFor(() => expect(socketServer.receivedFrames).toContainEqual({ type: 'join', threadId: message.threadId }))
})

it('reports a read over the socket', async () => {
  const socketServer = new FakeSocketServer()

  const { message } = await openUnreadChat(socketServer)

  await waitFor(() => expect(socketServer.receivedFrames).toContainEqual({ type: 'read', messageId: message.id }))
})

it('reports a read over REST while the socket cannot connect', async () => {
  const socketServer = new FakeSocketServer()
  socketServer.mode = 'refusing'

  const { owner, path } = await openUnreadChat(socketServer)

  await waitFor(async () => expect(await listItems(owner, path)).toMatchObject([{ readBy: [owner.userId] }]))
})
