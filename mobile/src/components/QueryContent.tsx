import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from './EmptyState'
import { SkeletonRows } from './Skeleton'
import { getErrorMessage, hasErrorCode } from '@/api/errors'
import type { Loadable } from '@/sync/useOverlaidList'

interface QueryContentProps<Data> {
  query: Loadable<Data | null>
  skeleton?: ReactNode
  children(data: Data): ReactNode
}

/** Renders cached data whenever there is some; otherwise the loading, error or not-found state. */
export function QueryContent<Data>({ query, skeleton = <SkeletonRows />, children }: QueryContentProps<Data>) {
  const { t } = useTranslation()
  const { data, error, refetch } = query

  if (data === null || hasErrorCode(error, 'not_found')) {
    return <EmptyState icon="search" title={t('common.notFoundTitle')} message={t('errors.not_found')} />
  }
  if (data !== undefined) return children(data)
  if (!error) return skeleton
  return (
    <EmptyState
      icon="cloud-off"
      title={t('common.loadFailedTitle')}
      message={getErrorMessage(error)}
      action={{ label: t('common.tryAgain'), onPress: () => void refetch() }}
    />
  )
}
