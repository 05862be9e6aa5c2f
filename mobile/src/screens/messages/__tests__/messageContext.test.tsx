import { screen } from '@testing-library/react-native'

import { fillField, pressButton } from '@test/actions'
import { findMessagesPath, sendMessages } from '@test/messageApi'
import { renderApp } from '@test/renderApp'
import { addCoparent, createOwner } from '@test/testApi'

/** More than one response holds on either side of a message. */
const FILLER_TEXTS = Array.from({ length: 25 }, (_, index) => `Filler ${index}`)

async function openSearchResult(...texts: string[]) {
  const owner = await createOwner()
  const coparent = await addCoparent(owner)
  await sendMessages(coparent, await findMessagesPath(owner, coparent), ...texts)
  await renderApp({ signedInAs: owner })
  await pressButton('Search')
  await fillField('Search your family', 'recital')
  await pressButton(/Message from Sam/)
  await screen.findByText(/^Found by your search/)
}

it('shows a search result between its neighbours', async () => {
  await openSearchResult('Before', 'Recital', 'After')

  const texts = screen.getAllByHintText('From Sam').map((element) => element.children.join(''))
  expect(texts).toEqual(['Before', 'Recital', 'After'])
})

it.each([
  ['Show earlier messages', ['Distant', ...FILLER_TEXTS, 'Recital']],
  ['Show later messages', ['Recital', ...FILLER_TEXTS, 'Distant']],
])('loads more of the thread with "%s"', async (label, texts) => {
  await openSearchResult(...texts)

  await pressButton(label)

  expect(await screen.findByText('Distant')).toBeOnTheScreen()
})

it('leads to the end of the thread', async () => {
  await openSearchResult('Recital')

  await pressButton('Go to the latest message')

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen()
})
