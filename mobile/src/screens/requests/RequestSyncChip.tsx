import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/Chip'
import { SyncChip } from '@/components/SyncChip'
import type { SyncStatus } from '@/sync/types'

/** Replaces SyncChip's "Pending", which would read as the request's own status. */
export function RequestSyncChip({ status }: { status: SyncStatus | undefined }) {
  const { t } = useTranslation()
  if (status !== 'pending') return <SyncChip status={status} />
  return <Chip tone="warning" icon="clock" label={t('requests.waitingToSend')} />
}
