import type { Home, NightRead } from '@/api/schema'
import type { DateString } from '@/utils/dates'

export type HomeLookup = (date: DateString, childId: string) => Home | undefined

export function createHomeLookup(nights: NightRead[]): HomeLookup {
  const homes = new Map(
    nights.flatMap(({ date, home, childIds }) => childIds.map((childId) => [`${date}/${childId}`, home]))
  )
  return (date, childId) => homes.get(`${date}/${childId}`)
}

export interface SiblingGroup {
  childIds: string[]
  /** One item per date. */
  homes: (Home | undefined)[]
}

/** Groups the children who share a home on every one of `dates`. */
export function groupSiblings(childIds: string[], dates: DateString[], getHome: HomeLookup): SiblingGroup[] {
  const groups = new Map<string, SiblingGroup>()
  for (const childId of childIds) {
    const homes = dates.map((date) => getHome(date, childId))
    const key = homes.join()
    groups.set(key, { childIds: [...(groups.get(key)?.childIds ?? []), childId], homes })
  }
  return [...groups.values()]
}

/** Returns the homes in which any of the children sleeps on `date`, A first. */
export function listHomesOnDate(childIds: string[], date: DateString, getHome: HomeLookup): Home[] {
  return (['A', 'B'] as const).filter((home) => childIds.some((childId) => getHome(date, childId) === home))
}
