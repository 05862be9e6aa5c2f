import { Directory, File, Paths } from 'expo-file-system'

import type { FileStore, StoredFile } from './types'

// The document directory, because the system may empty the cache directory while a file waits for its upload.
const getFile = (path: string) => new File(Paths.document, path)

function prepareDestination(path: string): File {
  const file = getFile(path)
  file.parentDirectory.create({ intermediates: true, idempotent: true })
  return file
}

async function moveFile(source: File, path: string): Promise<number> {
  await source.move(prepareDestination(path), { overwrite: true })
  return getFile(path).size
}

/** A file appears at `path` only when `write` has completed. */
async function writeAtomically(path: string, write: (partialFile: File) => Promise<unknown>): Promise<number> {
  const partialFile = prepareDestination(`${path}.partial`)
  await write(partialFile)
  return moveFile(partialFile, path)
}

function listDirectory(directory: Directory, prefix: string): StoredFile[] {
  return directory.list().flatMap((entry) => {
    const path = prefix + entry.name
    if (entry instanceof Directory) return listDirectory(entry, `${path}/`)
    return [{ path, sizeBytes: entry.size, modifiedAt: entry.lastModified ?? 0 }]
  })
}

export const fileStore: FileStore = {
  async findUri(path) {
    const file = getFile(path)
    return file.exists ? file.uri : undefined
  },

  importFile: (uri, path) => moveFile(new File(uri), path),

  downloadFile: (url, path, headers, { signal, onProgress } = {}) =>
    writeAtomically(path, (partialFile) =>
      File.downloadFileAsync(url, partialFile, {
        headers,
        idempotent: true,
        signal,
        onProgress: onProgress && (({ bytesWritten }) => onProgress(bytesWritten)),
      })
    ),

  async writeText(path, text) {
    prepareDestination(path).write(text)
  },

  async copyFile(sourcePath, destinationPath) {
    await writeAtomically(destinationPath, (partialFile) => getFile(sourcePath).copy(partialFile, { overwrite: true }))
  },

  async deleteFile(path) {
    const file = getFile(path)
    if (file.exists) file.delete()
  },

  async listFiles(prefix) {
    const directory = new Directory(Paths.document, prefix)
    return directory.exists ? listDirectory(directory, prefix) : []
  },

  // React Native's FormData streams a part of this shape from disk. The server ignores its name and type.
  createFormPart: async (path) =>
    ({ uri: getFile(path).uri, name: 'file', type: 'application/octet-stream' }) as unknown as Blob,
}
