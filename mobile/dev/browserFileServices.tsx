import { browserFileStore } from './browserFileStore'
import { PermissionDeniedError, type DevicePermission } from '@/services/devicePermissions'
import type { AddressBook, FilePicker, PdfViewerProps, Sharing } from '@/services/types'
import { MAX_PHOTO_EDGE_PIXELS, SIGNATURE_BYTES } from '@/utils/files'

/** `deniedPermissions` in localStorage, such as "camera,contacts", stands for the phone's settings. */
function checkPermission(permission: DevicePermission): void {
  if (localStorage.getItem('deniedPermissions')?.includes(permission)) throw new PermissionDeniedError(permission)
}

function chooseFiles(attributes: { accept?: string; multiple?: boolean }): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes })
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []))
    input.click()
  })
}

const filePicker: FilePicker = {
  async pickPhotos(source, maxCount) {
    checkPermission(source === 'camera' ? 'camera' : 'photos')
    const files = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 })
    return files.slice(0, maxCount).map((file) => URL.createObjectURL(file))
  },

  async pickDocument() {
    const [file] = await chooseFiles({})
    if (!file) return undefined
    const signature = new Uint8Array(await file.slice(0, SIGNATURE_BYTES).arrayBuffer())
    return { uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size, signature }
  },

  discardDocument: (uri) => URL.revokeObjectURL(uri),

  async compressImage(uri, type) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob())
    const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height))
    const canvas = new OffscreenCanvas(Math.round(bitmap.width * scale), Math.round(bitmap.height * scale))
    canvas.getContext('2d')!.drawImage(bitmap, 0, 0, canvas.width, canvas.height)
    return URL.createObjectURL(await canvas.convertToBlob({ type }))
  },
}

const sharing: Sharing = {
  async shareFile(uri) {
    const [href, filename = ''] = uri.split('#')
    Object.assign(document.createElement('a'), { href, download: decodeURIComponent(filename) }).click()
  },
  shareText: (text) => navigator.clipboard.writeText(text),
}

const addressBook: AddressBook = {
  async pickEntry() {
    checkPermission('contacts')
    const phones = [
      { label: 'mobile', number: '07700 900531' },
      { label: 'work', number: '020 7946 0877' },
    ]
    return { name: 'Nadia Rahman', phones, email: 'nadia@example.com' }
  },
}

function PdfViewer({ uri, title }: PdfViewerProps) {
  const src = `${uri.split('#')[0]}#toolbar=0&view=FitH`
  return <iframe src={src} title={title} style={{ flex: 1, border: 0 }} />
}

export const browserFileServices = { fileStore: browserFileStore, filePicker, sharing, addressBook, PdfViewer }
