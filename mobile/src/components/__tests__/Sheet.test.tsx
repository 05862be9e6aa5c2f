import { act, render } from '@testing-library/react-native'

import { Sheet } from '../Sheet'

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
