import { createRecord, listItems, type TestUser } from './testApi'

/** Returns the messages path of the user's thread with `otherUser`, or of the family thread. */
export async function findMessagesPath(user: TestUser, otherUser?: TestUser): Promise<string> {
  const threads: { id: string; kind: string; memberIds: string[] }[] = await listItems(user, '/threads')
  const thread = threads.find(({ kind, memberIds }) =>
    otherUser ? kind === 'pair' && memberIds.includes(otherUser.userId) : kind === 'family'
  )
  return `/threads/${thread!.id}/messages`
}

export async function sendMessages(sender: TestUser, path: string, ...texts: string[]) {
  const messages = []
  for (const text of texts) messages.push(await createRecord(sender, path, { text }))
  return messages
}

/** Oldest first. */
export async function listStoredTexts(user: TestUser, path: string): Promise<string[]> {
  return (await listItems(user, path)).map((message: { text: string }) => message.text).reverse()
}
