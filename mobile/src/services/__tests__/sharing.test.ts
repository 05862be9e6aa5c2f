import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

import { sharing } from '../sharing'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

it('shares a file with its type', async () => {
  await sharing.shareFile('file:///Plan.pdf', 'application/pdf')

  expect(shareAsync).toHaveBeenCalledWith('file:///Plan.pdf', { mimeType: 'application/pdf' })
})

it('shares text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })

  await sharing.shareText('ABCDEFGH')

  expect(share).toHaveBeenCalledWith({ message: 'ABCDEFGH' })
})
