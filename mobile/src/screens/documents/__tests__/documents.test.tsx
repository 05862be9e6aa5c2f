import { Buffer } from 'node:buffer'

import { screen, waitFor } from '@testing-library/react-native'

import { MEBIBYTE } from '@/utils/files'
import { fillField, openTab, pressButton, pressControl, waitUntilAbsent } from '@test/actions'
import { renderApp, restartApp, setOnline, waitUntilCached, waitUntilSynced } from '@test/renderApp'
import { createPdfContent, uploadFile } from '@test/sampleFiles'
import { addGuardian, createOwner, createRecord, listItems, type TestUser } from '@test/testApi'

let owner: TestUser

beforeEach(async () => {
  owner = await createOwner()
})

async function openDocuments(user = owner) {
  const services = await renderApp({ signedInAs: user })
  await openTab('Family')
  await pressButton(/^Documents/)
  return services
}

describe('adding a document', () => {
  async function pickFile(name: string, content: Buffer) {
    const services = await openDocuments()
    services.filePicker.setNextDocument(name, content)
    await pressButton('Add a document')
    await pressButton('Add a PDF or photo')
    await pressButton('Choose a file')
    return services
  }

  async function saveFile(name: string, content: Buffer) {
    const services = await pickFile(name, content)
    await screen.findByText(name)
    await pressControl('radio', 'School')
    await pressButton('Save')
    await waitUntilAbsent('Save')
    await waitUntilSynced(services)
    return listItems(owner, '/documents')
  }

  it('uploads a PDF under a title taken from its name', async () => {
    expect(await saveFile('Term_dates.PDF', createPdfContent())).toMatchObject([
      { title: 'Term dates', category: 'school', mimeType: 'application/pdf' },
    ])
  })

  it('converts HEIC to JPEG whatever its name', async () => {
    expect(await saveFile('a.jpg', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'))).toMatchObject([
      { mimeType: 'image/jpeg' },
    ])
  })

  it('acceptance check 11: a 25 MB PDF is refused with a size message', async () => {
    const services = await pickFile('Scan.pdf', createPdfContent(25 * MEBIBYTE))

    expect(await screen.findByText('This file is larger than 20 MB. Please choose a smaller one.')).toBeOnTheScreen()
    expect(services.fileStore.entries.size).toBe(0)
  })

  it('refuses another type by its content', async () => {
    await pickFile('Letter.pdf', Buffer.from('<html></html>'))

    expect(await screen.findByText('Please choose a PDF, JPG, PNG or HEIC file.')).toBeOnTheScreen()
  })

  it("deletes the picker's copy of a refused file", async () => {
    const services = await pickFile('Letter.pdf', Buffer.from('<html></html>'))
    await screen.findByText("That couldn't be added")

    expect(services.filePicker.discardDocument).toHaveBeenCalledTimes(1)
  })

  it('retries a failed upload from its row', async () => {
    const services = await pickFile('Letter.pdf', createPdfContent())
    jest.spyOn(services.fileStore, 'createFormPart').mockResolvedValueOnce(new File(['not a PDF'], 'file'))
    await screen.findByText('Letter.pdf')
    await pressButton('Save')

    await pressButton('Retry upload')

    await waitFor(async () => expect(await listItems(owner, '/documents')).toHaveLength(1))
  })

  it('needs a file', async () => {
    await openDocuments()

    await pressButton('Add a document')
    await pressButton('Save')

    expect(await screen.findByText('Please add a PDF or photo.')).toBeOnTheScreen()
  })
})

describe('with documents', () => {
  beforeEach(async () => {
    const fileUrl = await uploadFile(owner, createPdfContent())
    await createRecord(owner, '/documents', { title: 'Allergy plan 1/2', category: 'medical', fileUrl })
    await createRecord(owner, '/documents', {
      title: "Zoë's passport",
      category: 'id',
      fileUrl: await uploadFile(owner),
    })
  })

  it('searches without regard to case and accents', async () => {
    await openDocuments()

    await fillField('Search documents', 'ZOE pass')

    await waitUntilAbsent('Allergy plan 1/2')
    expect(screen.getByText("Zoë's passport")).toBeOnTheScreen()
  })

  it('filters by category', async () => {
    await openDocuments()

    await pressButton('Category')
    await pressButton('Medical')

    await waitUntilAbsent("Zoë's passport")
    expect(screen.getByText('Allergy plan 1/2')).toBeOnTheScreen()
  })

  it('opens a document offline once it has been opened', async () => {
    const services = await openDocuments()
    await pressButton(/Allergy plan/)
    await screen.findByTestId('pdf-viewer')
    await waitUntilCached(services, 'Allergy plan')

    await setOnline(services, false)
    await restartApp(services)
    await openTab('Family')
    await pressButton(/^Documents/)
    await pressButton(/Allergy plan/)

    expect(services.fileStore.readText((await screen.findByTestId('pdf-viewer')).props.children)).toMatch(/^%PDF/)
  })

  it('shares a document under its title', async () => {
    const { sharing } = await openDocuments()
    await pressButton(/Allergy plan/)

    await pressButton('Share')

    await waitFor(() =>
      expect(sharing.shareFile).toHaveBeenCalledWith(
        expect.stringMatching(/\/Allergy plan 1 2\.pdf$/),
        'application/pdf'
      )
    )
  })

  it("opens a document's history", async () => {
    await openDocuments()
    await pressButton(/passport/)

    await pressButton('History')

    expect(await screen.findByText(/^You added .*passport/)).toBeOnTheScreen()
  })

  it('renames a document', async () => {
    const services = await openDocuments()
    await pressButton(/passport/)

    await pressButton('Edit or delete document')
    await pressButton('Rename or edit')
    await fillField('Title', 'Old passport')
    await pressButton('Save')
    await waitUntilAbsent('Save')
    await waitUntilSynced(services)

    expect((await listItems(owner, '/documents'))[0].title).toBe('Old passport')
  })

  it('deletes a document', async () => {
    const services = await openDocuments()
    await pressButton(/passport/)

    await pressButton('Edit or delete document')
    await pressButton('Delete document')
    await pressButton('Delete')
    await waitUntilAbsent("Zoë's passport")
    await waitUntilSynced(services)

    expect(await listItems(owner, '/documents')).toHaveLength(1)
  })

  it("deletes a guardian's copies when the area is hidden", async () => {
    const guardian = await addGuardian(owner, { documents: 'view' })
    const { fileStore } = await openDocuments(guardian)
    await pressButton(/Allergy plan/)
    await screen.findByTestId('pdf-viewer')

    await owner.api.patch(`/members/${guardian.userId}/permissions`, { documents: 'none' })

    await waitFor(() => expect([...fileStore.entries.keys()]).toEqual([]))
  })
})
