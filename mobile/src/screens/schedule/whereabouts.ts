import type { HandoverRead, Home, NightRead } from '@/api/schema'
import type { DateString } from '@/utils/dates'

/** Where some of the children sleep tonight, and the handover that has yet to bring them there. */
export interface Whereabouts {
  childIds: string[]
  home: Home
  handover?: HandoverRead
}

/** `handovers` is in time order. */
export function listUpcomingHandovers(handovers: HandoverRead[], currentTime: number): HandoverRead[] {
  return handovers.filter((handover) => Date.parse(handover.handoverAt) > currentTime)
}

/** Children with a handover still to come today are listed first. */
export function listWhereabouts(
  nights: NightRead[],
  upcomingHandovers: HandoverRead[],
  today: DateString
): Whereabouts[] {
  const moves = upcomingHandovers
    .filter((handover) => handover.date === today)
    .map((handover) => ({ childIds: handover.childIds, home: handover.toHome, handover }))
  const movingChildIds = moves.flatMap((move) => move.childIds)
  const stays = nights
    .filter((night) => night.date === today)
    .map(({ home, childIds }) => ({ home, childIds: childIds.filter((id) => !movingChildIds.includes(id)) }))
  return [...moves, ...stays.filter((stay) => stay.childIds.length > 0)]
}
