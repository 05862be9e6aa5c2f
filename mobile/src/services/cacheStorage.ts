import { File, Paths } from 'expo-file-system'

import type { TextStorage } from './types'

// The document directory, because the system may empty the cache directory while the phone is offline.
const getFile = (key: string) => new File(Paths.document, `${key}.json`)

export const cacheStorage: TextStorage = {
  async getItem(key) {
    const file = getFile(key)
    return file.exists ? file.text() : null
  },

  async setItem(key, value) {
    // A process that is killed during the write leaves the previous file intact.
    const temporaryFile = getFile(`${key}.tmp`)
    temporaryFile.write(value)
    temporaryFile.moveSync(getFile(key), { overwrite: true })
  },

  async removeItem(key) {
    for (const file of [getFile(key), getFile(`${key}.tmp`)]) {
      if (file.exists) file.delete()
    }
  },
}
