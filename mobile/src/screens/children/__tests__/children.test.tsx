import { screen } from '@testing-library/react-native'

import { fillField, openTab, pickDate, pressButton, waitUntilAbsent } from '@test/actions'
import { renderApp, waitUntilSynced } from '@test/renderApp'
import {
  addCoparent,
  addGuardian,
  createOwner,
  createRecord,
  listItems,
  patchRecord,
  type TestUser,
} from '@test/testApi'

let owner: TestUser

beforeEach(async () => {
  owner = await createOwner()
})

async function openProfile(user: TestUser) {
  const services = await renderApp({ signedInAs: user })
  await openTab('Family')
  await pressButton(/Mia/)
  return services
}

describe('adding a child', () => {
  async function openForm() {
    const services = await renderApp({ signedInAs: owner })
    await pressButton('Add your first child')
    return services
  }

  it('stores the profile on the server', async () => {
    const services = await openForm()

    await fillField('Name', ' Mia ')
    await pickDate('Date of birth', '2019-03-14')
    await pressButton('Save')
    await waitUntilAbsent('Save')
    await waitUntilSynced(services)

    expect(await listItems(owner, '/children')).toMatchObject([{ name: 'Mia', birthDate: '2019-03-14', school: null }])
  })

  it.each(['Allergies', 'Medication'])('takes several lines under %s', async (label) => {
    await openForm()

    expect(await screen.findByLabelText(label)).toHaveProp('multiline', true)
  })

  it('requires a name', async () => {
    await openForm()

    await pressButton('Save')

    expect(await screen.findByText("Please add your child's name.")).toBeOnTheScreen()
  })

  it('asks before discarding input', async () => {
    await openForm()
    await fillField('Name', 'Mia')

    await pressButton('Cancel')

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
  })

  it('keeps the form open if the phone cannot store the write', async () => {
    const services = await openForm()
    jest.spyOn(services.keyValueStorage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'))
    await fillField('Name', 'Mia')

    await pressButton('Save')

    expect(await screen.findByText(/Your phone couldn't store this/)).toBeOnTheScreen()
    expect(screen.getByDisplayValue('Mia')).toBeOnTheScreen()
  })
})

describe('a profile', () => {
  let childPath: string

  beforeEach(async () => {
    childPath = `/children/${(await createRecord(owner, '/children', { name: 'Mia', allergies: 'Peanuts' })).id}`
  })

  it("shows allergies and the parents' emergency numbers", async () => {
    await owner.api.patch('/me', { phone: '07700 900123' })

    await openProfile(owner)

    expect(await screen.findByText('Peanuts')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Call Alex' })).toBeOnTheScreen()
  })

  it('has no editing controls for a guardian', async () => {
    await openProfile(await addGuardian(owner))

    await screen.findByText('Peanuts')

    expect(screen.queryByRole('button', { name: /Edit profile|Delete profile/ })).not.toBeOnTheScreen()
  })

  it('keeps a field that the other parent changed while the form was open', async () => {
    const coparent = await addCoparent(owner)
    const services = await openProfile(owner)
    await pressButton('Edit profile')
    await fillField('School', 'Oakfield')
    await patchRecord(coparent, childPath, { allergies: 'Peanuts and sesame' })

    await pressButton('Save')
    await waitUntilAbsent('Save')
    await waitUntilSynced(services)

    expect(await listItems(owner, '/children')).toMatchObject([{ school: 'Oakfield', allergies: 'Peanuts and sesame' }])
  })

  it('is deleted after a confirmation', async () => {
    const services = await openProfile(owner)

    await pressButton('Delete profile')
    await pressButton('Delete')
    await screen.findByText('No children yet')
    await waitUntilSynced(services)

    expect(await listItems(owner, '/children')).toEqual([])
  })
})
