import { render } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { Field } from '../form/Field'

it('announces its error with its label', async () => {
  await render(<Field label="Last day" error="Choose a date" />)

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Last day: Choose a date')
})
