import { useTranslation } from 'react-i18next'

import { Chip } from './Chip'
import type { SyncStatus } from '@/sync/types'

export function SyncChip({ status }: { status: SyncStatus | undefined }) {
  const { t } = useTranslation()
  if (!status) return null
  return (
    <Chip tone="warning" icon={status === 'failed' ? 'alert-circle' : 'clock'} label={t(`sync.status.${status}`)} />
  )
}
