import { render } from '@testing-library/react-native'

import { QueryContent } from '../QueryContent'
import { pressButton } from '@test/actions'

it.each([false, true])('with isSection %s, refetches after an error on request', async (isSection) => {
  const query = { data: undefined, error: new Error('Request failed'), refetch: jest.fn() }
  await render(
    <QueryContent query={query} isSection={isSection}>
      {() => null}
    </QueryContent>
  )

  await pressButton('Try again')

  expect(query.refetch).toHaveBeenCalledTimes(1)
})
