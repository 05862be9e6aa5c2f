import { randomUUID } from 'expo-crypto'
import { createStore } from 'zustand'

import type { Account } from './account'
import { getAreaKeyPrefix, getQueueKeyPrefix } from './localData'
import type { WriteQueue } from './WriteQueue'
import type { Area } from '@/api/areas'
import { ApiError, createNetworkError } from '@/api/errors'
import { familyQuery } from '@/api/family'
import type { FileSize } from '@/api/schema'
import { buildFileUrl, getFileId, MEBIBYTE } from '@/utils/files'

// Each area has its own limit, so that scrolling through photos never evicts a document.
const MAX_DOCUMENT_BYTES = 300 * MEBIBYTE
const MAX_PHOTO_BYTES_PER_AREA = 80 * MEBIBYTE
/** Listing a directory is slow, so the limit is checked once per this many added bytes. */
const EVICTION_INTERVAL_BYTES = 5 * MEBIBYTE
/** How long a picked file that no queued upload needs is kept, for a form or draft that still names it. */
const STAGED_FILE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000

/**
 * A membership's files on the phone. A picked file is staged beside the write queue until it is uploaded.
 * Uploaded and downloaded files are cached under their area, and are deleted with it.
 */
export class LocalFiles {
  /** The sent fraction of each running upload, by file id. */
  readonly uploadProgress = createStore<Record<string, number | undefined>>(() => ({}))
  private readonly runningWrites = new Map<string, Promise<void>>()
  private readonly bytesUntilEviction = new Map<Area, number>()
  private isStopped = false

  constructor(
    private readonly account: Account,
    private readonly membershipId: string,
    private readonly queue: WriteQueue
  ) {}

  private get store() {
    return this.account.services.fileStore
  }

  /** The queue must be loaded. Returns the function that stops caching. */
  start(): () => void {
    this.isStopped = false
    this.deleteAbandonedFiles().catch(console.warn)
    return () => void (this.isStopped = true)
  }

  /** Takes a file from `FilePicker`, and returns the URL that it will have on the server. */
  async stageFile(uri: string): Promise<{ fileUrl: string; sizeBytes: number }> {
    const fileId = randomUUID()
    try {
      const sizeBytes = await this.store.importFile(uri, this.getStagedPath(fileId))
      return { fileUrl: buildFileUrl(fileId), sizeBytes }
    } catch (error) {
      throw new ApiError(null, { code: 'storage_failed', detail: String(error) })
    }
  }

  getStagedPath(fileId: string): string {
    return getQueueKeyPrefix(this.account.userId, this.membershipId) + fileId
  }

  async isStaged(fileId: string): Promise<boolean> {
    return (await this.store.findUri(this.getStagedPath(fileId))) !== undefined
  }

  /** Saves the uploader from downloading their own file. */
  cacheStagedFile(area: Area, fileId: string, sizeBytes: number): Promise<void> {
    return this.addToCache(area, this.getCachedPath(area, fileId), async (path) => {
      await this.store.copyFile(this.getStagedPath(fileId), path)
      return sizeBytes
    })
  }

  /** Returns the URI of a local copy, which is downloaded only if there is none. */
  async loadFile(area: Area, fileUrl: string, size: FileSize): Promise<string> {
    return this.requireUri(await this.loadPath(area, fileUrl, size))
  }

  /** Like `loadFile`, for viewers and recipients that go by the file name. */
  async loadNamedFile(area: Area, fileUrl: string, filename: string): Promise<string> {
    const directory = this.getCachedPath(area, 'named/')
    const namedPath = `${directory}${getFileId(fileUrl)}/${filename}`
    await this.writeOnce(namedPath, async () => {
      const sourcePath = await this.loadPath(area, fileUrl, 'original')
      // Only the latest copy remains, so that opening files does not double their size on disk.
      for (const { path } of await this.store.listFiles(directory)) await this.store.deleteFile(path)
      await this.store.copyFile(sourcePath, namedPath)
    })
    return this.requireUri(namedPath)
  }

  private getCachedPath(area: Area, name: string): string {
    return getAreaKeyPrefix(this.account.userId, this.membershipId, area) + name
  }

  private async requireUri(path: string): Promise<string> {
    const uri = await this.store.findUri(path)
    if (!uri) throw new ApiError(null, { code: 'download_failed', detail: `No file is stored at ${path}` })
    return uri
  }

  private async loadPath(area: Area, fileUrl: string, size: FileSize): Promise<string> {
    const fileId = getFileId(fileUrl)
    const originalPath = this.getCachedPath(area, fileId)
    const requestedPath = size === 'thumbnail' ? `${originalPath}-thumbnail` : originalPath
    for (const path of new Set([requestedPath, originalPath, this.getStagedPath(fileId)])) {
      if (await this.store.findUri(path)) return path
    }
    const url = `${buildFileUrl(fileId)}?size=${size}`
    await this.writeOnce(requestedPath, () => this.downloadFile(area, url, requestedPath))
    return requestedPath
  }

  /** Runs `writeFile` unless `path` exists. Concurrent callers share one run. */
  private writeOnce(path: string, writeFile: () => Promise<void>): Promise<void> {
    const write =
      this.runningWrites.get(path) ??
      this.store
        .findUri(path)
        .then((uri) => (uri ? undefined : writeFile()))
        .finally(() => this.runningWrites.delete(path))
    this.runningWrites.set(path, write)
    return write
  }

  private async downloadFile(area: Area, url: string, path: string): Promise<void> {
    const { services, connectivity, token } = this.account
    if (!connectivity.getState().isDeviceOnline) throw createNetworkError('The device is offline')
    const headers = { Authorization: `Bearer ${token}` }
    try {
      await this.addToCache(area, path, () => this.store.downloadFile(services.apiBaseUrl + url, path, headers))
    } catch (error) {
      throw new ApiError(null, { code: 'download_failed', detail: String(error) })
    }
  }

  /** `writeFile` returns the number of bytes that it stored. */
  private async addToCache(area: Area, path: string, writeFile: (path: string) => Promise<number>): Promise<void> {
    const sizeBytes = await writeFile(path)
    // A sign-out or a hidden area during the write has already purged the directory.
    const level = this.account.queryClient.getQueryData(familyQuery.queryKey)?.permissions[area] ?? 'none'
    if (this.isStopped || level === 'none') return this.store.deleteFile(path)

    const remainingBytes = (this.bytesUntilEviction.get(area) ?? 0) - sizeBytes
    this.bytesUntilEviction.set(area, remainingBytes > 0 ? remainingBytes : EVICTION_INTERVAL_BYTES)
    if (remainingBytes <= 0) await this.evictOldestFiles(area)
  }

  private async evictOldestFiles(area: Area): Promise<void> {
    const maxBytes = area === 'documents' ? MAX_DOCUMENT_BYTES : MAX_PHOTO_BYTES_PER_AREA
    const files = await this.store.listFiles(this.getCachedPath(area, ''))
    let totalBytes = 0
    for (const file of files.sort((first, second) => second.modifiedAt - first.modifiedAt)) {
      totalBytes += file.sizeBytes
      if (totalBytes > maxBytes) await this.store.deleteFile(file.path)
    }
  }

  private async deleteAbandonedFiles(): Promise<void> {
    const files = await this.store.listFiles(this.getStagedPath(''))
    const queuedPaths = new Set(this.queue.getWrites().map((write) => this.getStagedPath(write.recordId)))
    for (const { path, modifiedAt } of files) {
      const isExpired = Date.now() - modifiedAt > STAGED_FILE_LIFETIME_MS
      if (isExpired && !queuedPaths.has(path)) await this.store.deleteFile(path)
    }
  }
}
