import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { IconButton } from './IconButton'
import { Text } from './Text'
import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout'

interface HeaderProps {
  title?: ReactNode
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode
}

/** The header of a pushed screen, with a back button. */
export function ScreenHeader({
  title,
  subtitle,
  leading,
  actions,
}: HeaderProps & { subtitle?: string; leading?: ReactNode }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
      {leading}
      <View style={styles.titles}>
        {title ? (
          <Text
            variant={subtitle ? 'rowTitle' : 'heading'}
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  )
}

/** The header of a tab. */
export function TabHeader({ title, caption, actions }: HeaderProps & { caption?: string }) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {caption ? (
          <Text variant="caption" maxFontSizeMultiplier={1.4}>
            {caption}
          </Text>
        ) : null}
        <Text variant="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
      </View>
      {actions}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
})
