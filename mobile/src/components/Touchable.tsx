import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?(): void
  style?: StyleProp<ViewStyle>
}

/** The base of every control: it has a role and shows that it is pressed. */
export function Touchable({ style, role = 'button', onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      onPress={() => void onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
})
