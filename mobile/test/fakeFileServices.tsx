import { Buffer } from 'node:buffer'
import { randomUUID } from 'node:crypto'

import { Text } from 'react-native'

import { JPEG_CONTENT } from './sampleFiles'
import { createApi } from './testApi'
import type { AddressBook, FilePicker, FileStore, PdfViewerProps } from '@/services/types'
import { SIGNATURE_BYTES } from '@/utils/files'

const URI_PREFIX = 'file:///'

function createFakeFileStore(pickedContents: Map<string, Buffer>) {
  const entries = new Map<string, { content: Buffer; modifiedAt: number }>()
  const downloadedUrls: string[] = []

  function writeContent(path: string, content: Buffer) {
    entries.set(path, { content, modifiedAt: Date.now() })
    return content.length
  }

  const store: FileStore = {
    findUri: async (path) => (entries.has(path) ? URI_PREFIX + path : undefined),
    importFile: async (uri, path) => writeContent(path, pickedContents.get(uri)!),
    async downloadFile(url, path, headers, { signal } = {}) {
      downloadedUrls.push(url)
      return writeContent(path, (await createApi().get(url, { headers, signal, responseType: 'arraybuffer' })).data)
    },
    writeText: async (path, text) => void writeContent(path, Buffer.from(text)),
    copyFile: async (sourcePath, destinationPath) =>
      void writeContent(destinationPath, entries.get(sourcePath)!.content),
    deleteFile: async (path) => void entries.delete(path),
    listFiles: async (prefix) =>
      [...entries]
        .filter(([path]) => path.startsWith(prefix))
        .map(([path, { content, modifiedAt }]) => ({ path, sizeBytes: content.length, modifiedAt })),
    createFormPart: async (path) => new File([entries.get(path)!.content], 'file'),
  }
  const readText = (uri: string) => entries.get(uri.slice(URI_PREFIX.length))!.content.toString()
  return { ...store, entries, downloadedUrls, readText }
}

function FakePdfViewer({ uri }: PdfViewerProps) {
  return <Text testID="pdf-viewer">{uri}</Text>
}

/** By default the user picks one JPEG photo and cancels the other pickers. */
export function createFakeFileServices() {
  const pickedContents = new Map<string, Buffer>()

  function addPickedFile(content: Buffer) {
    const uri = `picked://${randomUUID()}`
    pickedContents.set(uri, content)
    return uri
  }

  const filePicker = {
    pickPhotos: jest.fn<ReturnType<FilePicker['pickPhotos']>, []>(async () => [addPickedFile(JPEG_CONTENT)]),
    pickDocument: jest.fn<ReturnType<FilePicker['pickDocument']>, []>(async () => undefined),
    discardDocument: jest.fn(),
    compressImage: jest.fn(async () => addPickedFile(JPEG_CONTENT)),
    setNextDocument(name: string, content: Buffer) {
      const signature = content.subarray(0, SIGNATURE_BYTES)
      this.pickDocument.mockResolvedValueOnce({
        uri: addPickedFile(content),
        name,
        sizeBytes: content.length,
        signature,
      })
    },
  }

  return {
    fileStore: createFakeFileStore(pickedContents),
    filePicker,
    sharing: { shareFile: jest.fn().mockResolvedValue(undefined), shareText: jest.fn().mockResolvedValue(undefined) },
    addressBook: { pickEntry: jest.fn<ReturnType<AddressBook['pickEntry']>, []>(async () => undefined) },
    PdfViewer: FakePdfViewer,
  }
}
