import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useFailedWriteActions } from './useFailedWriteActions'
import { WriteValues } from './WriteValues'
import { translateErrorCode } from '@/api/errors'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Notice } from '@/components/Notice'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useFontScale } from '@/hooks/useFontScale'
import type { QueuedWrite } from '@/sync/types'
import { formatElapsedTime } from '@/utils/formatDates'
import { joinDetails } from '@/utils/text'

const NAMED_ACTIONS = ['create', 'update', 'delete', 'restore'] as const
/** At a font scale of 1. The buttons of a row have equal widths, like the two versions above them. */
const MIN_BUTTON_WIDTH = 120

export function FailedWriteCard({ write }: { write: QueuedWrite }) {
  const { t } = useTranslation()
  const { dependentCount, resendWrite, editWrite, discardWrite } = useFailedWriteActions(write)
  const isStale = write.failure?.code === 'stale_write'
  const action = NAMED_ACTIONS.find((name) => name === write.action) ?? 'other'
  const buttonStyle = { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * useFontScale().fontScale }

  return (
    <Card>
      <View>
        <Text variant="rowTitle" numberOfLines={2}>
          {write.label}
        </Text>
        <Text variant="caption">{joinDetails(t(`sync.actions.${action}`), formatElapsedTime(write.queuedAt))}</Text>
      </View>
      <Notice message={translateErrorCode(write.failure?.code ?? 'unexpected')} />
      <WriteValues write={write} />
      {dependentCount > 0 && <Text variant="caption">{t('sync.dependents', { count: dependentCount })}</Text>}
      <View style={styles.actions}>
        <Button
          label={isStale ? t('sync.keepSaved') : t('sync.discard')}
          variant="secondary"
          isCompact
          onPress={discardWrite}
          style={buttonStyle}
        />
        {editWrite && (
          <Button label={t('common.edit')} variant="secondary" isCompact onPress={editWrite} style={buttonStyle} />
        )}
        {resendWrite && (
          <Button
            label={isStale ? t('sync.useMine') : t('sync.resend')}
            isCompact
            onPress={resendWrite}
            style={buttonStyle}
          />
        )}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
})
