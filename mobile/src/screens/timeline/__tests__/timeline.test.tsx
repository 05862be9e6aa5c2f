import { fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { PermissionDeniedError } from '@/services/devicePermissions'
import { fillField, pressButton, pressControl, waitUntilAbsent } from '@test/actions'
import { renderApp, restartApp, setOnline, waitUntilCached, waitUntilSynced } from '@test/renderApp'
import { uploadFile } from '@test/sampleFiles'
import { addCoparent, addGuardian, createOwner, createRecord, listItems, type TestUser } from '@test/testApi'

let owner: TestUser
let childId: string

beforeEach(async () => {
  owner = await createOwner()
  childId = (await createRecord(owner, '/children', { name: 'Mia' })).id
})

const createEntry = (fields: object) => createRecord(owner, '/timeline-entries', { childId, ...fields })
const findList = async () => within(await screen.findByTestId('timeline-list'))
const scrollTo = async (y: number, contentHeight: number) =>
  fireEvent.scroll(screen.getByTestId('timeline-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { height: contentHeight },
      layoutMeasurement: { height: 844 },
    },
  })

async function openTimeline(user = owner) {
  const services = await renderApp({ signedInAs: user })
  await pressButton('Timeline')
  return services
}

async function saveEntryWithPhoto() {
  await pressButton('Add an update')
  await fillField('Update', 'Lost a tooth')
  await pressButton('Add a photo')
  await pressButton('Take a photo')
  await screen.findByRole('button', { name: 'Remove photo 1' })
  await pressButton('Save')
  await waitUntilAbsent('Save')
}

async function downloadFirstPhoto(user: TestUser) {
  const [entry] = await listItems(user, '/timeline-entries')
  return (await user.api.get(entry.photoUrls[0])).headers['content-type']
}

describe('adding an update', () => {
  it('acceptance check 10: an update with a photo is pending offline and syncs once the network returns', async () => {
    const coparent = await addCoparent(owner)
    const services = await openTimeline()
    await setOnline(services, false)

    await saveEntryWithPhoto()
    expect(await (await findList()).findByText('Pending')).toBeOnTheScreen()

    await setOnline(services, true)
    await waitUntilAbsent('Pending')
    expect(await downloadFirstPhoto(coparent)).toBe('image/jpeg')
  })

  it('uploads a queued photo after a restart', async () => {
    const services = await openTimeline()
    await waitUntilCached(services, 'Mia')
    await setOnline(services, false)
    await saveEntryWithPhoto()

    await restartApp(services)
    await setOnline(services, true)
    await waitUntilSynced(services)

    expect(await downloadFirstPhoto(owner)).toBe('image/jpeg')
  })

  it('keeps a retry badge on a photo that failed to upload', async () => {
    const services = await openTimeline()
    jest.spyOn(services.fileStore, 'createFormPart').mockResolvedValueOnce(new File(['not an image'], 'file'))
    await saveEntryWithPhoto()

    await pressButton('Retry upload')
    await waitUntilSynced(services)

    expect(await downloadFirstPhoto(owner)).toBe('image/jpeg')
  })

  it('cannot be saved while a photo is still being compressed', async () => {
    const services = await openTimeline()
    services.filePicker.compressImage.mockReturnValue(new Promise(() => {}))
    await pressButton('Add an update')

    await pressButton('Add a photo')
    await pressButton('Take a photo')

    expect(await screen.findByRole('button', { name: 'Save', disabled: true })).toBeOnTheScreen()
  })

  it('needs text or a photo', async () => {
    await openTimeline()

    await pressButton('Add an update')
    await pressButton('Save')

    expect(await screen.findByText('Please write something or add a photo.')).toBeOnTheScreen()
  })

  it.each([
    ['camera', 'Take a photo', 'The camera is switched off for Porchlight'],
    ['photos', 'Choose from your photos', 'Photos are switched off for Porchlight'],
  ] as const)('explains denied %s access and links to Settings', async (permission, source, title) => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue()
    const services = await openTimeline()
    services.filePicker.pickPhotos.mockRejectedValue(new PermissionDeniedError(permission))
    await pressButton('Add an update')

    await pressButton('Add a photo')
    await pressButton(source)
    await screen.findByText(title)
    await pressButton('Open Settings')

    await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1))
  })
})

describe('changing an update', () => {
  beforeEach(() => createEntry({ body: 'Lost a tooth' }))

  it('marks an edited update', async () => {
    const services = await openTimeline()

    await pressButton('Edit or delete update')
    await pressButton('Edit update')
    await fillField('Update', 'Lost two teeth')
    await pressButton('Save')
    await waitUntilAbsent('Save')
    await waitUntilSynced(services)

    expect((await findList()).getByText('You · just now · edited')).toBeOnTheScreen()
  })

  it('deletes an update', async () => {
    const services = await openTimeline()

    await pressButton('Edit or delete update')
    await pressButton('Delete update')
    await pressButton('Delete')
    await screen.findByText('No updates yet')
    await waitUntilSynced(services)

    expect(await listItems(owner, '/timeline-entries')).toEqual([])
  })

  it("offers no change to another author's update", async () => {
    await openTimeline(await addCoparent(owner))

    await (await findList()).findByText('Lost a tooth')

    expect(screen.queryByRole('button', { name: 'Edit or delete update' })).toBeNull()
  })
})

describe('reading', () => {
  it('shows the latest three updates on Today', async () => {
    for (const body of ['First', 'Second', 'Third', 'Fourth']) await createEntry({ body })

    await renderApp({ signedInAs: owner })

    const titles = await screen.findAllByText(/^(First|Second|Third|Fourth)$/)
    expect(titles.map((title) => title.props.children)).toEqual(['Fourth', 'Third', 'Second'])
  })

  it('filters by category, also offline', async () => {
    await createEntry({ body: 'Has a cold', category: 'health' })
    await createEntry({ body: 'Spelling test', category: 'school' })
    const services = await openTimeline()
    await (await findList()).findByText('Spelling test')
    await setOnline(services, false)

    await pressControl('radio', 'Mia')
    await pressButton('Category')
    await pressButton('Health')

    await waitFor(() => expect(screen.getAllByTestId('timeline-entry')).toHaveLength(1))
    expect((await findList()).getByText('Has a cold')).toBeOnTheScreen()
  })

  it('loads older updates at the end of the list', async () => {
    await createEntry({ body: 'The oldest' })
    await Promise.all(Array.from({ length: 40 }, () => createEntry({ body: 'Newer' })))
    await openTimeline()

    await waitFor(async () => {
      await scrollTo(0, 2700)
      await scrollTo(1900, 2700)
      expect((await findList()).getByText('The oldest')).toBeOnTheScreen()
    })
  })

  it('gives a view-only guardian no add button', async () => {
    await openTimeline(await addGuardian(owner))

    await screen.findByText('Photos and news about the children will appear here.')

    expect(screen.queryByRole('button', { name: 'Add an update' })).toBeNull()
  })

  it('mounts no more rows for 5,000 updates than for 50', async () => {
    const entry = await createEntry({ body: 'Cached' })
    const services = await renderApp({ signedInAs: owner })
    await waitUntilCached(services, '"/timeline-entries"')
    await setOnline(services, false)
    await screen.unmount()
    const [[cacheKey, cacheJson]] = [...services.cacheStorage.entries]

    async function countMountedRows(entryCount: number) {
      const cache = JSON.parse(cacheJson)
      const query = cache.queries.find(({ queryKey }: { queryKey: string[] }) => queryKey[1] === '/timeline-entries')
      query.state.data.pages[0].items = Array.from({ length: entryCount }, (_, index) => ({ ...entry, id: `${index}` }))
      services.cacheStorage.entries.set(cacheKey, JSON.stringify(cache))
      await renderApp({ services })
      await pressButton('Timeline')
      await waitFor(() => expect(screen.getAllByTestId('timeline-entry').length).toBeGreaterThan(10))
      const rowCount = screen.getAllByTestId('timeline-entry').length
      await screen.unmount()
      return rowCount
    }

    expect(await countMountedRows(5000)).toBeLessThanOrEqual(await countMountedRows(50))
  })
})

describe('photos', () => {
  let photoUrls: string[]

  beforeEach(async () => {
    photoUrls = [await uploadFile(owner), await uploadFile(owner)]
    await createEntry({ photoUrls })
  })

  it('loads only thumbnails in the list', async () => {
    const { fileStore, apiBaseUrl } = await openTimeline()

    await waitFor(() => expect(fileStore.entries.size).toBe(2))

    expect(fileStore.downloadedUrls).toEqual(photoUrls.map((url) => `${apiBaseUrl}${url}?size=thumbnail`))
  })

  it('shares the photo that the viewer was swiped to', async () => {
    const { sharing } = await openTimeline()
    await pressButton('Photo 1 of 2')

    await fireEvent.scroll(await screen.findByTestId('photo-pager'), { nativeEvent: { contentOffset: { x: 750 } } })
    await pressButton('Share')

    await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled())
    expect(sharing.shareFile.mock.calls[0][0]).toContain(photoUrls[1].replace('/files', ''))
  })

  it('stops paging while a photo is pinched open', async () => {
    await openTimeline()
    await pressButton('Photo 2 of 2')
    await within(await screen.findByTestId('photo-pager')).findByLabelText('Photo 2 of 2')

    fireGestureHandler(getByGestureTestId('pinch'), [
      { state: State.BEGAN },
      { scale: 1 },
      { scale: 2 },
      { state: State.END },
    ])

    await waitFor(() => expect(screen.getByTestId('photo-pager')).toHaveProp('scrollEnabled', false))
  })
})
