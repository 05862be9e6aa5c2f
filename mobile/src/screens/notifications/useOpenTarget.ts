import { NavigationContainerRefContext } from '@react-navigation/native'
import { use } from 'react'

import type { NotificationTarget } from '@/api/schema'
import { destinationsByRecordType } from '@/navigation/recordDestinations'
import type { Destination } from '@/navigation/routes'
import { useOpenDestination } from '@/navigation/useOpenDestination'

/** Opens the record. If it was deleted or has no screen that the member may open, its history says what happened. */
export function useOpenTarget(): (target: NotificationTarget) => void {
  const openDestination = useOpenDestination()
  const navigationContainer = use(NavigationContainerRefContext)

  // A route that the member may not open is not registered.
  const isPermitted = ({ name }: Destination) => navigationContainer?.getRootState()?.routeNames.includes(name)

  return ({ recordType, recordId, action }) => {
    const detail = action === 'deleted' ? undefined : destinationsByRecordType[recordType]?.getDetail(recordId)
    openDestination(detail && isPermitted(detail) ? detail : { name: 'Activity', params: { recordId } })
  }
}
