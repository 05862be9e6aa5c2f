import { act, render, screen } from '@testing-library/react-native'

import { Sheet } from '../Sheet'
import { Text } from '../Text'
import { AppLockContext } from '@/hooks/useAppLock'

afterEach(() => jest.useRealTimers())

it('calls onHidden once after closing', async () => {
  jest.useFakeTimers()
  const props = { title: 'Options', onClose: jest.fn(), onHidden: jest.fn() }
  const { rerender } = await render(<Sheet isVisible {...props} />)
  await act(() => jest.advanceTimersByTimeAsync(1000))

  await rerender(<Sheet isVisible={false} {...props} />)
  await act(() => jest.advanceTimersByTimeAsync(1000))

  expect(props.onHidden).toHaveBeenCalledTimes(1)
})

it('shows the app lock in place of its content when it opens during the lock', async () => {
  const unlock = { run: jest.fn(), isRunning: false, error: undefined }

  await render(
    <AppLockContext value={{ isEnabled: true, isHidden: true, isLocked: true, unlock, setEnabled: jest.fn() }}>
      <Sheet isVisible title="Message" onClose={jest.fn()}>
        <Text>See you at five</Text>
      </Sheet>
    </AppLockContext>
  )

  expect(screen.queryByText('See you at five')).not.toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen()
})
