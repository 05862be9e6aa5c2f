import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from './Button'
import { EmptyState } from './EmptyState'
import { ErrorNotice } from './Notice'
import { SkeletonRows } from './Skeleton'
import { getErrorMessage, hasErrorCode } from '@/api/errors'
import type { Loadable } from '@/sync/useOverlaidList'

interface QueryContentProps<Data> {
  query: Loadable<Data | null>
  skeleton?: ReactNode
  /** For one part of a screen whose other parts still work. Its error is a notice, without an illustration. */
  isSection?: boolean
  children(data: Data): ReactNode
}

/** Renders cached data whenever there is some; otherwise the loading, error or not-found state. */
export function QueryContent<Data>({
  query,
  skeleton = <SkeletonRows />,
  isSection,
  children,
}: QueryContentProps<Data>) {
  const { t } = useTranslation()
  const { data, error, refetch } = query

  if (data === null || hasErrorCode(error, 'not_found')) {
    return <EmptyState icon="search" title={t('common.notFoundTitle')} message={t('errors.not_found')} />
  }
  if (data !== undefined) return children(data)
  if (!error) return skeleton

  const retry = { label: t('common.tryAgain'), onPress: () => void refetch() }
  if (isSection) {
    return (
      <>
        <ErrorNotice error={error} />
        <Button {...retry} variant="secondary" isCompact />
      </>
    )
  }
  return (
    <EmptyState icon="cloud-off" title={t('common.loadFailedTitle')} message={getErrorMessage(error)} action={retry} />
  )
}
