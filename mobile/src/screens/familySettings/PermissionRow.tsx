import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useUpdateLevels } from './useUpdateLevels'
import type { Area } from '@/api/areas'
import type { Level } from '@/api/schema'
import { Chip } from '@/components/Chip'
import { Icon } from '@/components/Icon'
import { ErrorNotice } from '@/components/Notice'
import { SegmentedControl } from '@/components/SegmentedControl'
import { Text } from '@/components/Text'
import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout'
import { linksByArea } from '@/navigation/moduleLinks'

/** Only parents change children's profiles. */
function listLevels(area: Area): Level[] {
  return area === 'children' ? ['none', 'view'] : ['none', 'view', 'edit']
}

interface PermissionRowProps {
  userId: string
  area: Area
  level: Level
  isEditable: boolean
}

export function PermissionRow({ userId, area, level, isEditable }: PermissionRowProps) {
  const { t } = useTranslation()
  const update = useUpdateLevels(userId)
  const [requestedLevel, setRequestedLevel] = useState(level)
  const shownLevel = update.isRunning ? requestedLevel : level
  const levels = listLevels(area)
  const isHidden = shownLevel === 'none'

  function selectLevel(value: Level): void {
    if (update.isRunning) return
    setRequestedLevel(value)
    void update.run({ [area]: value })
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.area}>
          <Icon name={linksByArea[area].icon} size={18} color={isHidden ? 'textTertiary' : 'primary'} />
          <Text variant="button">{t(`modules.${area}`)}</Text>
        </View>
        {isEditable ? (
          <View style={styles.control}>
            <SegmentedControl
              label={t(`modules.${area}`)}
              options={levels.map((value) => ({ value, label: t(`familySettings.levels.${value}`) }))}
              value={shownLevel}
              onChange={selectLevel}
              style={!levels.includes('edit') && styles.twoSegments}
            />
          </View>
        ) : (
          <Chip tone={isHidden ? 'neutral' : 'primary'} label={t(`familySettings.levels.${level}`)} />
        )}
      </View>
      <ErrorNotice error={update.error} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.sm, gap: spacing.sm },
  // The control wraps below the name on a narrow screen or with large text.
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  area: { minWidth: 114, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  control: { minWidth: 184, flexGrow: 1, flexShrink: 1 },
  // Keeps each level in the same column as in the rows with three segments.
  twoSegments: { width: '71%' },
})
