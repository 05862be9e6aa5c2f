import { Pressable, StyleSheet, Switch, View } from 'react-native'

import type { IconName } from './Icon'
import { ListRow } from './ListRow'
import { lightColors } from '@/constants/colors'
import { spacing } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'

interface SwitchRowProps {
  title: string
  subtitle?: string
  icon?: IconName
  value: boolean
  onChange(value: boolean): void
  isDisabled?: boolean
}

/** The platform's switch is under 44 points high, so a press on the texts also toggles it. */
export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const colors = useColors()
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={isDisabled ? undefined : () => onChange(!value)}
        style={styles.texts}
      >
        <ListRow {...rowProps} />
      </Pressable>
      {/* On iOS a Switch sets `alignSelf: 'flex-start'`, which would move it to the top of the row. */}
      <View>
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ true: colors.primary, false: colors.textTertiary }}
          thumbColor={lightColors.background}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
})
