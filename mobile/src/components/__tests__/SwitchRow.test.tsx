import { fireEvent, render, screen } from '@testing-library/react-native'

import { SwitchRow } from '../SwitchRow'

it.each([
  [false, [[true]]],
  [true, []],
])('with isDisabled %s, a press on the title reports %j', async (isDisabled, expectedCalls) => {
  const onChange = jest.fn()
  await render(<SwitchRow title="App lock" value={false} isDisabled={isDisabled} onChange={onChange} />)

  await fireEvent.press(screen.getByText('App lock'))

  expect(onChange.mock.calls).toEqual(expectedCalls)
})
