import { useEffect, useRef } from 'react'
import { Platform, type ModalProps } from 'react-native'

const PresetModal = jest.requireActual('@react-native/jest-preset/jest/mocks/Modal').default

/** The preset's mock with the `onDismiss` event, which iOS sends after it has dismissed the view controller. */
export function FakeModal(props: ModalProps) {
  const { visible = true, onDismiss } = props
  const wasVisible = useRef(visible)

  useEffect(() => {
    if (Platform.OS === 'ios' && wasVisible.current && !visible) onDismiss?.()
    wasVisible.current = visible
  })

  return <PresetModal {...props} />
}
