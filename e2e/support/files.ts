import type { Buffer } from 'node:buffer'

import type { Page } from '@playwright/test'

import { pressButton } from './actions'
import { signInDemoUser, listItems } from '../../mobile/test/testApi'

/** Presses the button of `source` in the open sheet, and answers the picker with `files`, keyed by name. */
export async function chooseFiles(page: Page, source: string, files: Record<string, Buffer>) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, source)])
  await chooser.setFiles(
    Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: 'application/octet-stream' }))
  )
}

export async function downloadDemoPhotos(): Promise<Buffer[]> {
  const user = await signInDemoUser('alex')
  const entries: { photoUrls: string[] }[] = await listItems(user, '/timeline-entries')
  const photoUrls = entries.flatMap((entry) => entry.photoUrls)
  return Promise.all(photoUrls.map(async (url) => (await user.api.get(url, { responseType: 'arraybuffer' })).data))
}
