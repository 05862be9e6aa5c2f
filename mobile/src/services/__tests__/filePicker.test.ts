import { getDocumentAsync } from 'expo-document-picker'
import { ImageManipulator } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'
import { Platform } from 'react-native'

import { filePicker } from '../filePicker'

const mockDeleteFile = jest.fn()
const mockCopyFile = jest.fn()

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-image-picker')
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}))
jest.mock('expo-file-system', () => ({
  FileMode: { ReadOnly: 'r' },
  Paths: { cache: { uri: 'file:///cache/' } },
  File: class {
    uri: string
    size = 1234
    copy = mockCopyFile
    delete = mockDeleteFile
    open = () => ({ readBytes: (length: number) => new Uint8Array(length), close() {} })
    constructor(parent: string | { uri: string }, name = '') {
      this.uri = (typeof parent === 'string' ? parent : parent.uri) + name
    }
  },
}))

function mockImage(width: number, height: number) {
  const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///cache/compressed.jpg' })
  const image = { width, height, saveAsync, release() {} }
  const context = { resize: jest.fn(), renderAsync: async () => image, release() {} }
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never)
  return { resize: context.resize, saveAsync }
}

beforeEach(() => jest.resetAllMocks())

it.each([
  ['camera', 'camera', ImagePicker.requestCameraPermissionsAsync],
  ['library', 'photos', ImagePicker.requestMediaLibraryPermissionsAsync],
] as const)('source %s names the denied permission %s', async (source, permission, requestPermission) => {
  jest.mocked(requestPermission).mockResolvedValue({ granted: false } as never)

  await expect(filePicker.pickPhotos(source, 1)).rejects.toMatchObject({ permission })
})

it('returns at most maxCount photos', async () => {
  jest.mocked(ImagePicker.requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted: true } as never)
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }] } as never)

  expect(await filePicker.pickPhotos('library', 1)).toEqual(['a'])
})

it('describes a document by its size on disk and its first bytes', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri: 'file:///cache/a', name: 'SCAN.PDF' }] } as never)

  expect(await filePicker.pickDocument()).toMatchObject({
    name: 'SCAN.PDF',
    sizeBytes: 1234,
    signature: new Uint8Array(12),
  })
})

it("returns a copy in the cache directory, and never the user's own document", async () => {
  jest.mocked(getDocumentAsync).mockImplementation(async (options) => {
    const uri = options?.copyToCacheDirectory ? 'file:///cache/a' : 'content://documents/1'
    return { assets: [{ uri, name: 'Scan.pdf' }] } as never
  })

  const document = await filePicker.pickDocument()

  expect(document?.uri).toMatch(/^file:\/\/\/cache\/./)
  expect(mockCopyFile).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0)
})

it.each([
  [3000, 4000, [[{ height: 2048 }]]],
  [4000, 3000, [[{ width: 2048 }]]],
  [800, 600, []],
])('limits the long edge of a %i x %i image to 2048 px', async (width, height, expectedCalls) => {
  const { resize } = mockImage(width, height)

  await filePicker.compressImage('file:///cache/a.jpg', 'image/jpeg')

  expect(resize.mock.calls).toEqual(expectedCalls)
})

it('encodes a small HEIC image as JPEG too', async () => {
  const { saveAsync } = mockImage(800, 600)

  await filePicker.compressImage('file:///cache/a.heic', 'image/jpeg')

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }))
})

it.each([
  ['file:///cache/a.jpg', 1],
  ['content://media/1', 0],
])("deletes the source %s only if it is the app's own copy", async (uri, deletionCount) => {
  mockImage(800, 600)

  await filePicker.compressImage(uri, 'image/jpeg')

  expect(mockDeleteFile).toHaveBeenCalledTimes(deletionCount)
})
