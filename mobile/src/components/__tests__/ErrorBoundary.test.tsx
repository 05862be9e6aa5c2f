import { render, screen } from '@testing-library/react-native'

import { ErrorBoundary } from '../ErrorBoundary'
import { Text } from '../Text'
import { pressButton } from '@test/actions'

afterEach(() => jest.restoreAllMocks())

it('offers a way back after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation()
  const Content = jest.fn<React.JSX.Element, []>(() => {
    throw new Error('Render failed')
  })
  await render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>
  )

  Content.mockImplementation(() => <Text>Today</Text>)
  await pressButton('Back to the start')

  expect(screen.getByText('Today')).toBeOnTheScreen()
})
