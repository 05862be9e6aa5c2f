import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { ChildRead } from '@/api/schema'
import { Button } from '@/components/Button'
import { RowCard } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { NotesCard } from '@/components/NotesCard'
import { Text } from '@/components/Text'
import { radii, spacing } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'
import { useFontScale } from '@/hooks/useFontScale'

export function ChildDetails({ child, onAddDetails }: { child: ChildRead; onAddDetails?(): void }) {
  const { t } = useTranslation()
  const { allergies, medication, school, clothingSizes, notes } = child

  if (![allergies, medication, school, clothingSizes, notes].some(Boolean)) {
    return (
      onAddDetails && <Button label={t('children.addDetails')} icon="plus" variant="secondary" onPress={onAddDetails} />
    )
  }
  return (
    <>
      {allergies ? <AllergyCard allergies={allergies} /> : null}
      <RowCard>
        {medication ? (
          <ListRow icon="plus-square" tone="success" title={medication} subtitle={t('fields.medication')} />
        ) : null}
        {school ? <ListRow icon="book-open" title={school} subtitle={t('fields.school')} /> : null}
        {clothingSizes ? <ListRow icon="tag" title={clothingSizes} subtitle={t('fields.clothingSizes')} /> : null}
      </RowCard>
      <NotesCard notes={notes} />
    </>
  )
}

function AllergyCard({ allergies }: { allergies: string }) {
  const { t } = useTranslation()
  const { isLargeText } = useFontScale()
  return (
    <View accessible style={[styles.allergies, { backgroundColor: useColors().dangerTint }]}>
      {!isLargeText && <Icon name="alert-circle" size={24} color="danger" />}
      <View style={styles.allergyTexts}>
        <Text variant="label" color="danger">
          {t('fields.allergies')}
        </Text>
        <Text variant="rowTitle">{allergies}</Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  allergies: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  allergyTexts: { flex: 1 },
})
