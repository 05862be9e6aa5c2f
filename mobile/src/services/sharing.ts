import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

import type { Sharing } from './types'

export const sharing: Sharing = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  async shareText(text) {
    await Share.share({ message: text })
  },
}
