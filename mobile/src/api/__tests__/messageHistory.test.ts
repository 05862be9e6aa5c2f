import { addMessage, addReceipt, listMessages, mergeHistories, type MessageHistory } from '../messageHistory'
import type { MessageRead } from '../schema'

function buildMessage(sequence: number, senderId = 'alex'): MessageRead {
  const content = { text: '', attachmentUrl: null, sentAt: '', readTimes: {}, readBy: [] }
  return { ...content, id: String(sequence), threadId: 'thread', sequence, senderId }
}

function buildHistory(...messages: MessageRead[]): MessageHistory {
  return { pages: [{ items: messages, nextCursor: null }], pageParams: [null] }
}

const buildReceipt = (sequence: number, readAt: string) => ({ threadId: 'thread', sequence, userId: 'sam', readAt })

it('ignores a message that it already holds', () => {
  const history = buildHistory(buildMessage(2), buildMessage(1))

  expect(addMessage(history, buildMessage(2))).toBe(history)
})

it('refuses a message that would leave a gap', () => {
  expect(addMessage(buildHistory(buildMessage(1)), buildMessage(3))).toBeUndefined()
})

it("keeps each first read time and skips the reader's own messages", () => {
  const history = buildHistory(buildMessage(4), buildMessage(3), buildMessage(2, 'sam'), buildMessage(1))

  const updatedHistory = addReceipt(addReceipt(history, buildReceipt(1, 'first')), buildReceipt(3, 'second'))

  expect(listMessages(updatedHistory).map(({ readTimes }) => readTimes.sam)).toEqual([
    undefined,
    'second',
    undefined,
    'first',
  ])
})

it('keeps the messages and receipts that arrived while a response was in transit', () => {
  const cached = addReceipt(buildHistory(buildMessage(2), buildMessage(1)), buildReceipt(1, 'first'))

  expect(mergeHistories(cached, buildHistory(buildMessage(1)))).toEqual(cached)
})
