import { act, screen, waitFor } from '@testing-library/react-native'

import type { DownloadOptions } from '@/services/types'
import { fillField, openTab, pressButton, waitUntilAbsent } from '@test/actions'
import type { FakeServices } from '@test/fakeServices'
import { renderApp } from '@test/renderApp'
import { addCoparent, createOwner, createUser, readEmailedCode, type TestUser } from '@test/testApi'

let owner: TestUser

beforeEach(async () => {
  owner = await createOwner()
})

async function openFromFamily(user: TestUser, ...buttonNames: string[]) {
  const services = await renderApp({ signedInAs: user })
  await openTab('Family')
  for (const name of buttonNames) await pressButton(name)
  return services
}

async function readSharedArchive({ sharing, fileStore }: FakeServices) {
  await waitFor(() =>
    expect(sharing.shareFile).toHaveBeenCalledWith(expect.stringMatching(/\.zip$/), 'application/zip')
  )
  return fileStore.readText(sharing.shareFile.mock.calls[0][0])
}

describe('export', () => {
  const openExport = () => openFromFamily(owner, 'Account', 'Export your data')

  it('opens the share sheet with the archive', async () => {
    const services = await openExport()

    await pressButton('Export')

    expect(await readSharedArchive(services)).toContain('messages.html')
  })

  it('removes the archive from the phone on leaving', async () => {
    const services = await openExport()
    await pressButton('Export')
    await readSharedArchive(services)

    await pressButton('Back')

    await waitFor(() => expect(services.fileStore.entries.size).toBe(0))
  })

  it('shows progress and can be cancelled', async () => {
    const services = await openExport()
    let options: DownloadOptions | undefined
    services.fileStore.downloadFile = (...parameters) => {
      options = parameters[3]
      return new Promise((_resolve, reject) => options?.signal?.addEventListener('abort', reject))
    }

    await pressButton('Export')
    await screen.findByText('Preparing your copy')
    await act(() => options?.onProgress?.(300 * 1024))
    expect(screen.getByText('300 KB downloaded')).toBeOnTheScreen()
    await pressButton('Cancel')

    expect(await screen.findByRole('button', { name: 'Export' })).toBeOnTheScreen()
    expect(services.sharing.shareFile).not.toHaveBeenCalled()
  })

  it('reports a failed download', async () => {
    const services = await openExport()
    services.fileStore.downloadFile = () => Promise.reject(new Error('ENOSPC'))

    await pressButton('Export')

    expect(await screen.findByText(/We couldn't download your copy/)).toBeOnTheScreen()
  })

  it('offers a removed co-parent their copy on Start', async () => {
    const coparent = await addCoparent(owner)
    const services = await renderApp({ signedInAs: coparent })
    await openTab('Family')

    await owner.api.delete(`/members/${coparent.userId}`)
    await pressButton(/^Download/)

    expect(await readSharedArchive(services)).toContain('expenses.html')
  })
})

describe('deleting the family', () => {
  const openDeletion = () => openFromFamily(owner, 'Family settings', 'Delete family')

  it('is immediate for an only member', async () => {
    await openDeletion()

    await pressButton('Delete now')
    await pressButton('Delete family')

    expect(await screen.findByText('Create a family')).toBeOnTheScreen()
  })

  it('starts a notice that the owner can cancel', async () => {
    const coparent = await addCoparent(owner)
    await openDeletion()
    await pressButton('Delete in 14 days')
    await screen.findByText('Delete “The Harpers”?')
    await pressButton('Delete family')

    await pressButton('Keep this family')

    await waitUntilAbsent(/This family will be deleted/)
    expect((await coparent.api.get('/family')).data.deletionDueAt).toBeNull()
  })

  it('shows another member the notice with a link to export', async () => {
    await renderApp({ signedInAs: await addCoparent(owner) })
    await owner.api.delete('/family')
    await screen.findByText(/This family will be deleted on/)
    expect(screen.queryByRole('button', { name: 'Keep this family' })).toBeNull()

    await pressButton('Export your data')

    expect(await screen.findByText('A copy to keep')).toBeOnTheScreen()
  })
})

describe('deleting the account', () => {
  async function submitRequest() {
    await pressButton('Delete my account')
    await pressButton('Request deletion')
  }

  it('says what stays, takes an emailed code and can be cancelled', async () => {
    const coparent = await addCoparent(owner)
    await openFromFamily(coparent, 'Account', 'Delete account')
    await screen.findByText('What you added to a family')
    await pressButton('Email me a code')
    await screen.findByLabelText('6-digit code')
    await fillField('6-digit code', await readEmailedCode(coparent.email))
    await submitRequest()
    await screen.findByText(/Your account will be deleted on/)

    await pressButton('Keep my account')

    await waitUntilAbsent(/Your account will be deleted on/)
    expect((await coparent.api.get('/me/deletion-request')).data).toBeNull()
  })

  it('shows its date under Account', async () => {
    const user = await createUser('Robin', 'correct horse')
    await user.api.post('/me/deletion-request', { currentPassword: 'correct horse' })
    await renderApp({ signedInAs: user })

    await pressButton('Account')

    expect(await screen.findByText(/^Scheduled for/)).toBeOnTheScreen()
  })

  it('refuses an incorrect password, without a family too', async () => {
    await renderApp({ signedInAs: await createUser('Robin', 'correct horse') })
    await pressButton('Account')
    await pressButton('Delete account')

    await fillField('Current password', 'incorrect horse')
    await submitRequest()

    expect(await screen.findByText(/That doesn't match/)).toBeOnTheScreen()
  })
})
