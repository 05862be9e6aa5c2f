import { Switch } from 'react-native'

import type { IconName } from './Icon'
import { ListRow } from './ListRow'
import { lightColors } from '@/constants/colors'
import { useColors } from '@/hooks/useColors'

interface SwitchRowProps {
  title: string
  subtitle?: string
  icon?: IconName
  value: boolean
  onChange(value: boolean): void
  isDisabled?: boolean
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const colors = useColors()
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ true: colors.primary, false: colors.textTertiary }}
          thumbColor={lightColors.background}
        />
      }
    />
  )
}
