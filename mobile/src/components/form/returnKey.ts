import type { TextInputProps } from 'react-native'

/** With `onNext` the return key reads "next" and keeps the keyboard open. Otherwise it closes the keyboard. */
export function getReturnKeyProps(onNext: (() => void) | undefined): TextInputProps {
  return onNext
    ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext }
    : { returnKeyType: 'done' }
}
