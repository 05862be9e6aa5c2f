import { StyleSheet } from 'react-native'

import { Icon } from './Icon'
import { Touchable } from './Touchable'
import { elevation, radii, spacing } from '@/constants/layout'
import { useBottomInset } from '@/hooks/useBottomInset'
import { useColors } from '@/hooks/useColors'

const BUTTON_SIZE = 56

/** The bottom padding that lets content scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * spacing.lg

export function FloatingButton({ label, onPress }: { label: string; onPress(): void }) {
  const colors = useColors()
  const bottom = useBottomInset() + spacing.lg
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { bottom, backgroundColor: colors.primary }]}
    >
      <Icon name="plus" size={26} color="onPrimary" />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    ...elevation.floating,
  },
})
