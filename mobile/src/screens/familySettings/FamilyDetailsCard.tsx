import { StyleSheet } from 'react-native'

import { Card } from '@/components/Card'
import { Chip } from '@/components/Chip'
import { ChipRow } from '@/components/ChipRow'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useFamily } from '@/hooks/useFamily'
import { useHomes } from '@/hooks/useHomes'

export function FamilyDetailsCard() {
  const family = useFamily()
  const homes = useHomes()

  return (
    <Card style={styles.card}>
      <Text variant="heading" maxFontSizeMultiplier={1.3}>
        {family.name}
      </Text>
      <ChipRow>
        {Object.values(homes).map(({ label, tone }) => (
          <Chip key={tone} icon="home" label={label} tone={tone} />
        ))}
      </ChipRow>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
})
