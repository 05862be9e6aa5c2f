import { act, render, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { showToast, ToastHost } from '../Toast'

async function showUndoToast({ isScreenReaderEnabled }: { isScreenReaderEnabled: boolean }) {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(isScreenReaderEnabled)
  await render(<ToastHost />)
  await act(async () => showToast('Swimming deleted', { label: 'Undo', onPress: jest.fn() }))
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('announces its action', async () => {
  await showUndoToast({ isScreenReaderEnabled: true })

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expect.stringContaining('Undo'))
})

it.each([
  [true, 1],
  [false, 0],
])('with isScreenReaderEnabled %s, shows %i actions after 20 seconds', async (isScreenReaderEnabled, actionCount) => {
  await showUndoToast({ isScreenReaderEnabled })

  await act(() => jest.advanceTimersByTimeAsync(20_000))

  expect(screen.queryAllByText('Undo')).toHaveLength(actionCount)
})
