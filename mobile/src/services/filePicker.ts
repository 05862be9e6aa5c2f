import { randomUUID } from 'expo-crypto'
import { getDocumentAsync } from 'expo-document-picker'
import { File, FileMode, Paths } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker'
import { Platform } from 'react-native'

import { requirePermission } from './devicePermissions'
import type { FilePicker } from './types'
import { MAX_PHOTO_EDGE_PIXELS, MIME_TYPES, SIGNATURE_BYTES } from '@/utils/files'

const JPEG_QUALITY = 0.85

async function launchCamera(): Promise<ImagePickerResult> {
  await requirePermission('camera', requestCameraPermissionsAsync)
  return launchCameraAsync({ mediaTypes: 'images' })
}

async function launchLibrary(maxCount: number): Promise<ImagePickerResult> {
  await requirePermission('photos', requestMediaLibraryPermissionsAsync)
  return launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  })
}

async function copyToCache(uri: string): Promise<File> {
  const copy = new File(Paths.cache, randomUUID())
  await new File(uri).copy(copy)
  return copy
}

function readSignature(file: File): Uint8Array {
  const handle = file.open(FileMode.ReadOnly)
  try {
    return handle.readBytes(SIGNATURE_BYTES)
  } finally {
    handle.close()
  }
}

export const filePicker: FilePicker = {
  async pickPhotos(source, maxCount) {
    const { assets } = await (source === 'camera' ? launchCamera() : launchLibrary(maxCount))
    // Some Android galleries ignore `selectionLimit`.
    return (assets ?? []).slice(0, maxCount).map((asset) => asset.uri)
  },

  async pickDocument() {
    // On Android the picker copies on the main thread, to a directory that expo-file-system cannot read in Expo Go.
    const copyToCacheDirectory = Platform.OS !== 'android'
    // Android reports HEIC files as image/heif.
    const { assets } = await getDocumentAsync({ type: [...MIME_TYPES, 'image/heif'], copyToCacheDirectory })
    if (!assets?.[0]) return undefined
    const { uri, name } = assets[0]
    const file = copyToCacheDirectory ? new File(uri) : await copyToCache(uri)
    return { uri: file.uri, name, sizeBytes: file.size, signature: readSignature(file) }
  },

  discardDocument: (uri) => new File(uri).delete(),

  async compressImage(uri, mimeType) {
    const context = ImageManipulator.manipulate(uri)
    // The rendered size is upright, whereas a picker can report the size before EXIF rotation.
    const original = await context.renderAsync()
    if (Math.max(original.width, original.height) > MAX_PHOTO_EDGE_PIXELS) {
      context.resize({ [original.width >= original.height ? 'width' : 'height']: MAX_PHOTO_EDGE_PIXELS })
    }
    const image = await context.renderAsync()
    const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG
    const result = await image.saveAsync({ format, compress: JPEG_QUALITY })
    for (const nativeObject of [context, original, image]) nativeObject.release()

    // The picker's copy in the cache directory would outlive a sign-out.
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete()
    return result.uri
  },
}
