/** File contents and uploads, for Jest and Playwright. */
import { Buffer } from 'node:buffer'
import { randomUUID } from 'node:crypto'

import type { TestUser } from './testApi'

export const JPEG_CONTENT = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAGAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAABAX/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCqAYlv/9k=',
  'base64'
)

export function createPdfContent(sizeBytes = 64): Buffer {
  return Buffer.concat([Buffer.from('%PDF-1.4\n')], sizeBytes)
}

/** Returns the file's URL. */
export async function uploadFile(user: TestUser, content: Buffer = JPEG_CONTENT): Promise<string> {
  const form = new FormData()
  form.append('id', randomUUID())
  form.append('file', new File([content], 'upload'))
  return (await user.api.post('/files', form)).data.url
}
