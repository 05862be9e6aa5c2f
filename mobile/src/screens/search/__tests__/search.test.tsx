import { screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { splitMatches } from '../splitMatches'
import { fillField, pressButton, pressControl } from '@test/actions'
import { renderApp, setOnline } from '@test/renderApp'
import { addGuardian, createOwner, createRecord, patchRecord, type TestUser } from '@test/testApi'

describe('the search screen', () => {
  let owner: TestUser

  beforeEach(async () => {
    owner = await createOwner()
    await createRecord(owner, '/contacts', { name: 'Zoë Müller', role: 'Piano teacher' })
  })

  async function openSearch(user: TestUser) {
    const services = await renderApp({ signedInAs: user })
    await pressButton('Search')
    return services
  }

  it('finds a contact without its accents and opens it', async () => {
    await openSearch(owner)

    await fillField('Search your family', 'zoe')
    await pressButton(/Müller/)

    expect(await screen.findByRole('heading', { name: 'Zoë Müller' })).toBeOnTheScreen()
  })

  it('opens the occurrence whose own title matches', async () => {
    const timing = { startAt: '2027-03-02T16:00:00Z', endAt: '2027-03-02T16:45:00Z' }
    const { id } = await createRecord(owner, '/events', { title: 'Swimming', repeat: 'weekly', ...timing })
    await patchRecord(owner, `/events/${id}/occurrences/2027-03-09`, { title: 'Spring gala' })
    await openSearch(owner)

    await fillField('Search your family', 'gala')
    await pressButton(/Spring.*Calendar/)

    expect(await screen.findByRole('heading', { name: 'Spring gala' })).toBeOnTheScreen()
  })

  it('lets a URL wrap after its slashes', async () => {
    await createRecord(owner, '/contacts', { name: 'https://example.com/term-dates' })
    await openSearch(owner)

    await fillField('Search your family', 'dates')

    expect(await screen.findByText('https://\u200Bexample.com/\u200Bterm-dates')).toBeOnTheScreen()
  })

  it('announces the number of results', async () => {
    await openSearch(owner)

    await fillField('Search your family', 'piano')
    await screen.findByRole('button', { name: /Müller/ })

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Showing 1 result')
  })

  it('offers to search everything when the chosen area has no match', async () => {
    await openSearch(owner)
    await pressControl('radio', 'Expenses')
    await fillField('Search your family', 'piano')

    await pressButton('Search everything')

    expect(await screen.findByRole('button', { name: /Müller/ })).toBeOnTheScreen()
  })

  it("covers only a guardian's areas", async () => {
    await openSearch(await addGuardian(owner))
    await screen.findByText('Type a word or two to search timeline and calendar.')

    await fillField('Search your family', 'piano')

    expect(await screen.findByText('Nothing found')).toBeOnTheScreen()
  })

  it('searches again once the phone is back online', async () => {
    const services = await openSearch(owner)
    await setOnline(services, false)
    await fillField('Search your family', 'piano')
    await screen.findByText("This didn't load")

    await setOnline(services, true)

    expect(await screen.findByRole('button', { name: /Müller/ })).toBeOnTheScreen()
  })
})

it.each([
  ['Zoë plays piano', 'PIANO zoe', ['Zoë', 'piano']],
  ['Zoe\u0308 🎹 Zoe', 'zoë', ['Zoe\u0308', 'Zoe']],
  ['a.b (c)', '(c .', ['.', '(c']],
])('highlights the matches in %s', (text, query, expectedMatches) => {
  const parts = splitMatches(text, query)

  expect(parts.filter((part) => part.isMatch).map((part) => part.text)).toEqual(expectedMatches)
  expect(parts.map((part) => part.text).join('')).toBe(text)
})
