import type { DownloadOptions, FileStore } from '@/services/types'

const ORIGIN = 'https://files.invalid/'

const openCache = () => caches.open('files')
const toUrl = (path: string) => ORIGIN + encodeURIComponent(path)
const objectUrls = new Map<string, string>()

async function findBlob(path: string): Promise<Blob | undefined> {
  return (await (await openCache()).match(toUrl(path)))?.blob()
}

async function readBlob(path: string): Promise<Blob> {
  const blob = await findBlob(path)
  if (!blob) throw new Error(`No file is stored at ${path}`)
  return blob
}

async function writeBlob(path: string, blob: Blob): Promise<number> {
  const headers = { 'X-Modified-At': String(Date.now()), 'X-Size': String(blob.size) }
  await (await openCache()).put(toUrl(path), new Response(blob, { headers }))
  objectUrls.delete(path)
  return blob.size
}

async function fetchBlob(
  url: string,
  headers?: Record<string, string>,
  { signal, onProgress }: DownloadOptions = {}
): Promise<Blob> {
  const response = await fetch(url, { headers, signal })
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`)
  let receivedBytes = 0
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      receivedBytes += chunk.length
      onProgress?.(receivedBytes)
      controller.enqueue(chunk)
    },
  })
  return new Response(response.body?.pipeThrough(counter), response).blob()
}

/** Keeps files in the Cache API, which survives a reload. A URI carries the file name as its fragment. */
export const browserFileStore: FileStore = {
  async findUri(path) {
    const blob = await findBlob(path)
    if (!blob) return undefined
    if (!objectUrls.has(path)) {
      objectUrls.set(path, `${URL.createObjectURL(blob)}#${encodeURIComponent(path.split('/').at(-1)!)}`)
    }
    return objectUrls.get(path)
  },
  importFile: async (uri, path) => writeBlob(path, await fetchBlob(uri)),
  downloadFile: async (url, path, headers, options) => writeBlob(path, await fetchBlob(url, headers, options)),
  writeText: async (path, text) => void (await writeBlob(path, new Blob([text]))),
  copyFile: async (sourcePath, destinationPath) => void (await writeBlob(destinationPath, await readBlob(sourcePath))),
  deleteFile: async (path) => void (await (await openCache()).delete(toUrl(path))),
  createFormPart: readBlob,

  async listFiles(prefix) {
    const cache = await openCache()
    const urls = (await cache.keys()).map(({ url }) => url).filter((url) => url.startsWith(toUrl(prefix)))
    return Promise.all(
      urls.map(async (url) => {
        const headers = (await cache.match(url))?.headers
        return {
          path: decodeURIComponent(url.slice(ORIGIN.length)),
          sizeBytes: Number(headers?.get('X-Size')),
          modifiedAt: Number(headers?.get('X-Modified-At')),
        }
      })
    )
  },
}
