import { fireEvent, render, screen } from '@testing-library/react-native'
import { useForm } from 'react-hook-form'
import { Platform } from 'react-native'

import { SelectField } from '../form/SelectField'

const OPTIONS = [
  { value: 'GB', label: 'United Kingdom' },
  { value: 'IE', label: 'Ireland' },
]

const mockFocusPicker = jest.fn()
const onPick = jest.fn()

jest.mock('@react-native-picker/picker', () => {
  const { useImperativeHandle } = require('react')
  const { View } = require('react-native')
  function Picker({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ focus: mockFocusPicker }))
    return <View {...props} />
  }
  return { Picker: Object.assign(Picker, { Item: () => null }) }
})

function CountryField() {
  const { control } = useForm({ defaultValues: { country: 'GB' } })
  return <SelectField control={control} name="country" label="Country" icon="globe" options={OPTIONS} onPick={onPick} />
}

beforeEach(async () => {
  jest.clearAllMocks()
  await render(<CountryField />)
  await fireEvent.press(screen.getByRole('button', { name: 'Country, United Kingdom' }))
})

async function pickValue(value: string) {
  await fireEvent(screen.getByTestId('country-picker', { includeHiddenElements: true }), 'valueChange', value)
}

it('opens the dialog on Android and a sheet on iOS', () => {
  expect(mockFocusPicker).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0)
  expect(screen.queryAllByRole('button', { name: 'Done' })).toHaveLength(Platform.OS === 'ios' ? 1 : 0)
})

it('shows the picked option', async () => {
  await pickValue('IE')

  expect(screen.getByText('Ireland', { includeHiddenElements: true })).toBeOnTheScreen()
})

it('reports no pick of the option that is already selected', async () => {
  await pickValue('GB')

  expect(onPick).not.toHaveBeenCalled()
})
