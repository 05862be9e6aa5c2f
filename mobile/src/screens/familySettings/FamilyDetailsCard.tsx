import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/Card'
import { Chip } from '@/components/Chip'
import { ChipRow } from '@/components/ChipRow'
import { IconButton } from '@/components/IconButton'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useFamily } from '@/hooks/useFamily'
import { useHomes } from '@/hooks/useHomes'
import { usePermissions } from '@/hooks/usePermissions'

export function FamilyDetailsCard() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const family = useFamily()
  const homes = useHomes()
  const { isOwner } = usePermissions()

  return (
    <Card style={styles.card}>
      <View style={styles.details}>
        <Text variant="heading" maxFontSizeMultiplier={1.3}>
          {family.name}
        </Text>
        <ChipRow>
          {Object.values(homes).map(({ label, tone }) => (
            <Chip key={tone} icon="home" label={label} tone={tone} />
          ))}
        </ChipRow>
      </View>
      {isOwner && (
        <IconButton
          icon="edit-2"
          variant="tinted"
          label={t('familySettings.editDetails')}
          onPress={() => navigation.navigate('FamilyForm')}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1, gap: spacing.sm },
})
