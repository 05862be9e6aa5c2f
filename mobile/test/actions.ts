/** What a user does on screen. Each action waits for its control to appear. */
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { AppState, type AppStateStatus } from 'react-native'

type Name = string | RegExp

/** Takes the last match, which is on the topmost screen or dialog. */
export async function pressControl(role: string, name: Name) {
  await fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1)!)
}

export function pressButton(name: Name) {
  return pressControl('button', name)
}

/** Both presses arrive before the screen renders again. */
export async function doubleTapButton(name: Name) {
  const button = await screen.findByRole('button', { name })
  await act(() => [1, 2].forEach(() => button.props.onClick({ nativeEvent: {} })))
}

export async function openTab(title: string) {
  await fireEvent.press(await screen.findByTestId(`tab-${title}`))
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text)
}

/** `value` is `YYYY-MM-DD` for a date field and `HH:mm` for a time field. */
export async function pickDate(label: string, value: string) {
  await pressButton(new RegExp(`^${label}, `))
  await fireEvent.changeText(await screen.findByTestId('date-picker'), value)
}

/** Notifies every listener that was added since the last `mockClear` of `AppState.addEventListener`. */
export async function setAppState(state: AppStateStatus) {
  await act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)))
}

export async function waitUntilAbsent(text: Name) {
  await waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0))
}
