import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { NightCount } from '@/api/schema'
import { Chip } from '@/components/Chip'
import { radii, spacing } from '@/constants/layout'
import { useColors } from '@/hooks/useColors'
import { useHomes } from '@/hooks/useHomes'

export function NightShareBar({ count }: { count: NightCount }) {
  const colors = useColors()
  return (
    <View aria-hidden style={styles.bar}>
      {(['homeA', 'homeB'] as const).map(
        (key) =>
          count[key] > 0 && (
            <View key={key} style={[styles.share, { flex: count[key], backgroundColor: colors[key] }]} />
          )
      )}
    </View>
  )
}

/** The nights of both homes, as a bar and in words. */
export function NightShare({ count }: { count: NightCount }) {
  const { t } = useTranslation()
  const homes = useHomes()
  return (
    <View style={styles.container}>
      <NightShareBar count={count} />
      <View style={styles.chips}>
        <Chip tone="homeA" label={t('schedule.nightCount', { home: homes.A.label, count: count.homeA })} />
        <Chip tone="homeB" label={t('schedule.nightCount', { home: homes.B.label, count: count.homeB })} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  bar: { flexDirection: 'row', height: 10, gap: 3 },
  share: { borderRadius: radii.pill },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.xs },
})
