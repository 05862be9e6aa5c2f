import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { countPackedItems } from './countPackedItems'
import type { PackingItemRead } from '@/api/schema'
import { Card } from '@/components/Card'
import { Text } from '@/components/Text'
import { radii } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'
import { NextHandover } from '@/screens/schedule/NextHandover'
import { useScheduleOutlook } from '@/screens/schedule/useScheduleOutlook'

export function PackingProgress({ items }: { items: PackingItemRead[] }) {
  const { t } = useTranslation()
  const colors = useColors()
  const [nextHandover] = useScheduleOutlook().upcomingHandovers
  const { packedCount, count } = countPackedItems(items)

  return (
    <Card>
      <Text variant="heading">{t('packing.progress', { packedCount, count })}</Text>
      <View style={[styles.bar, { backgroundColor: colors.neutralTint }]}>
        <View style={[styles.bar, { width: `${(100 * packedCount) / count}%`, backgroundColor: colors.success }]} />
      </View>
      {nextHandover && <NextHandover handover={nextHandover} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: radii.pill },
})
