import { useNavigation } from '@react-navigation/native'
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { impactAsync, notificationAsync } from 'expo-haptics'
import { BackHandler, TextInput } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { z } from 'zod/v3'

import { Button } from '../Button'
import { FormScreen } from '../form/FormScreen'
import { TextField } from '../form/TextField'
import { useZodForm } from '../form/useZodForm'
import { Screen } from '../Screen'
import { ScreenScrollView } from '../ScreenScrollView'
import { spacing } from '@/constants/layout'
import { PendingDestinationProvider } from '@/navigation/PendingDestination'
import type { ScreenDefinition } from '@/navigation/screenDefinition'
import { StackNavigator } from '@/navigation/StackNavigator'
import { emailInputProps } from '@/screens/auth/inputProps'
import { fillField, pressButton, waitUntilAbsent } from '@test/actions'

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }))

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
}

const onRefresh = jest.fn<Promise<void>, []>()
const onSubmit = jest.fn<Promise<void>, []>()
const addBackListener = jest.spyOn(BackHandler, 'addEventListener')

function SampleList() {
  const navigation = useNavigation()
  return (
    <Screen>
      <ScreenScrollView onRefresh={onRefresh}>
        <Button label="Open form" onPress={() => navigation.navigate('ProfileForm')} />
      </ScreenScrollView>
    </Screen>
  )
}

function SampleForm() {
  const form = useZodForm(z.object({ name: z.string(), email: z.string() }), { name: '', email: '' })
  return (
    <FormScreen title="Sample form" form={form} onSubmit={onSubmit}>
      <TextField control={form.control} name="name" label="Name" onNext={() => form.setFocus('email')} />
      <TextField control={form.control} name="email" label="Email" {...emailInputProps} />
    </FormScreen>
  )
}

const SCREENS: ScreenDefinition[] = [
  { name: 'Account', component: SampleList },
  { name: 'ProfileForm', component: SampleForm, isModal: true },
]

function renderList() {
  return render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <PendingDestinationProvider>
        <StackNavigator screens={SCREENS} />
      </PendingDestinationProvider>
    </SafeAreaProvider>
  )
}

function findHostsWithProp(propName: string) {
  return screen.container.queryAll(({ props }) => props[propName] !== undefined)
}

async function pressHardwareBack() {
  await act(() => addBackListener.mock.calls.findLast(([name]) => name === 'hardwareBackPress')![1]({} as never))
}

beforeEach(() => {
  jest.clearAllMocks()
  jest.mocked(useReducedMotion).mockReturnValue(false)
})

describe('a screen', () => {
  it('keeps its content clear of the status bar and the home indicator', async () => {
    await renderList()

    const [scrollView] = findHostsWithProp('bottomOffset')
    expect(scrollView!.parent).toHaveStyle({ paddingTop: 47 })
    expect(scrollView!.props.contentContainerStyle[0].paddingBottom).toBe(34 + spacing.xl)
  })

  it('shows the refresh indicator until a pull has refreshed it', async () => {
    let finishRefresh!: () => void
    onRefresh.mockReturnValue(new Promise((resolve) => (finishRefresh = resolve)))
    await renderList()
    const getRefreshProps = () => findHostsWithProp('refreshControl')[0]!.props.refreshControl.props

    await act(() => getRefreshProps().onRefresh())
    expect(getRefreshProps().refreshing).toBe(true)
    await act(async () => finishRefresh())

    expect(getRefreshProps().refreshing).toBe(false)
  })

  it.each([
    [false, 'default'],
    [true, 'fade'],
  ])('with reduced motion %s, uses the transition "%s"', async (isMotionReduced, expectedAnimation) => {
    jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced)

    await renderList()

    expect(findHostsWithProp('stackAnimation')[0]).toHaveProp('stackAnimation', expectedAnimation)
  })
})

describe('a form', () => {
  beforeEach(async () => {
    await renderList()
    await pressButton('Open form')
  })

  it('scrolls its fields above the keyboard, below a fixed Save button', () => {
    const scrollView = findHostsWithProp('bottomOffset').at(-1)!

    expect(scrollView).toContainElement(screen.getByLabelText('Email'))
    expect(scrollView).not.toContainElement(screen.getByRole('button', { name: 'Save' }))
  })

  it("passes a field's keyboard and autofill hints to the input", () => {
    expect(screen.getByLabelText('Email').props).toMatchObject({ inputMode: 'email', autoComplete: 'email' })
  })

  it('labels the return key "next" until the last field', () => {
    expect(screen.getByLabelText('Name')).toHaveProp('returnKeyType', 'next')
    expect(screen.getByLabelText('Email')).toHaveProp('returnKeyType', 'done')
  })

  it('focuses the next field on the return key', async () => {
    const focus = jest.mocked(TextInput.prototype.focus)

    await fireEvent(screen.getByLabelText('Name'), 'submitEditing')

    await waitFor(() => expect(focus.mock.contexts).toMatchObject([{ props: { 'aria-label': 'Email' } }]))
  })

  it('closes on the hardware back button while unchanged', async () => {
    await pressHardwareBack()

    expect(screen.queryByText('Sample form')).not.toBeOnTheScreen()
  })

  it('asks before the hardware back button discards input', async () => {
    await fillField('Name', 'Mia')

    await pressHardwareBack()

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
  })

  it('gives haptic feedback for a destructive choice', async () => {
    await fillField('Name', 'Mia')
    await pressButton('Cancel')

    await pressButton('Discard')

    await waitUntilAbsent('Sample form')
    expect(impactAsync).toHaveBeenCalledTimes(1)
  })

  it('gives haptic feedback for a save', async () => {
    await pressButton('Save')

    await waitUntilAbsent('Sample form')
    expect(notificationAsync).toHaveBeenCalledWith('success')
  })

  it('submits once for a double tap', async () => {
    onSubmit.mockReturnValueOnce(new Promise(() => {}))
    const saveButton = screen.getByRole('button', { name: 'Save' })

    await fireEvent.press(saveButton)
    await fireEvent.press(saveButton)

    expect(onSubmit).toHaveBeenCalledTimes(1)
  })
})
