import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { FeedLinkCard } from './FeedLinkCard'
import { useCalendarFeed } from '@/api/calendarFeed'
import { Button } from '@/components/Button'
import { RowCard } from '@/components/Card'
import { useDialogs } from '@/components/Dialog'
import { EmptyState } from '@/components/EmptyState'
import { ListRow } from '@/components/ListRow'
import { ErrorNotice } from '@/components/Notice'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenScrollView } from '@/components/ScreenScrollView'
import { SkeletonRows } from '@/components/Skeleton'
import { useAction } from '@/hooks/useAction'
import { formatElapsedTime } from '@/utils/formatDates'

export function CalendarFeedScreen() {
  const { t } = useTranslation()
  const { confirmAction } = useDialogs()
  const { status, createFeed, revokeFeed } = useCalendarFeed()
  const [url, setUrl] = useState<string>()

  const change = useAction(async (action: 'create' | 'replace' | 'revoke') => {
    const isConfirmed =
      action === 'create' ||
      (await confirmAction({
        title: t(`calendarFeed.${action}Title`),
        message: t('calendarFeed.revokeMessage'),
        confirmLabel: t(`calendarFeed.${action}`),
        isDestructive: action === 'revoke',
      }))
    if (!isConfirmed) return
    if (action !== 'revoke') return setUrl(await createFeed())
    await revokeFeed()
    setUrl(undefined)
  })

  return (
    <Screen header={<ScreenHeader title={t('calendarFeed.title')} />}>
      <ScreenScrollView onRefresh={status.refetch}>
        <ErrorNotice error={change.error} />
        <QueryContent query={status} skeleton={<SkeletonRows rowCount={1} />}>
          {({ createdAt, lastUsedAt }) =>
            createdAt === null ? (
              <EmptyState
                icon="calendar"
                title={t('calendarFeed.introTitle')}
                message={t('calendarFeed.introMessage')}
                action={{
                  label: t('calendarFeed.create'),
                  isBusy: change.isRunning,
                  onPress: () => change.run('create'),
                }}
              />
            ) : (
              <>
                <RowCard>
                  <ListRow
                    icon="check"
                    tone="success"
                    title={t('calendarFeed.activeTitle')}
                    subtitle={
                      lastUsedAt
                        ? t('calendarFeed.lastUsed', { time: formatElapsedTime(lastUsedAt) })
                        : t('calendarFeed.neverUsed')
                    }
                  />
                </RowCard>
                {url ? <FeedLinkCard url={url} /> : null}
                <Button label={t('calendarFeed.replace')} variant="surface" onPress={() => change.run('replace')} />
                <Button label={t('calendarFeed.revoke')} variant="plainDanger" onPress={() => change.run('revoke')} />
              </>
            )
          }
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  )
}
