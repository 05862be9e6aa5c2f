import { render, screen } from '@testing-library/react-native'

import { Button } from '../Button'
import { ListRow } from '../ListRow'

it.each([
  ['Trusted guardian', 2],
  ['wilhelmina@example.com', 1.3],
])('limits the font scale of the subtitle "%s" to %d', async (subtitle, expectedScale) => {
  await render(<ListRow title="June" subtitle={subtitle} />)

  expect(screen.getByText(subtitle)).toHaveProp('maxFontSizeMultiplier', expectedScale)
})

it('shows the control of a row that is not pressable', async () => {
  await render(<ListRow title="Sam" control={<Button label="Call" onPress={jest.fn()} />} />)

  expect(screen.getByRole('button', { name: 'Call' })).toBeOnTheScreen()
})
