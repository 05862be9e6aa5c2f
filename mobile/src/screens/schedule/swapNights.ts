import { countNights, getOtherHome } from './homeSequence'
import type { HomeLookup } from './nights'
import type { Home, NightCount, SwapNight } from '@/api/schema'
import { addDaysToDate, type DateString } from '@/utils/dates'

interface NightSelection {
  date: DateString
  childIds: string[]
  /** The home that a night gets first when both are possible. */
  preferredHome: Home
  getHome: HomeLookup
}

/** Steps the night through each home that would change something for a child, and then deselects it. */
export function cycleNight(
  nights: SwapNight[],
  { date, childIds, preferredHome, getHome }: NightSelection
): SwapNight[] {
  const choices = [preferredHome, getOtherHome(preferredHome)].filter((home) =>
    childIds.some((childId) => getHome(date, childId) !== home)
  )
  const selectedHome = nights.find((night) => night.date === date)?.home
  const home = selectedHome ? choices.slice(1).find((choice) => choice !== selectedHome) : choices[0]
  const otherNights = nights.filter((night) => night.date !== date)
  return home
    ? [...otherNights, { date, home }].sort((first, second) => first.date.localeCompare(second.date))
    : otherNights
}

export function applySwap(getHome: HomeLookup, nights: SwapNight[]): HomeLookup {
  const homeByDate = new Map(nights.map(({ date, home }) => [date, home]))
  return (date, childId) => homeByDate.get(date) ?? getHome(date, childId)
}

/** Returns the home to which one of the children moves on `date`, if any does. */
export function findHandoverHome(getHome: HomeLookup, childIds: string[], date: DateString): Home | undefined {
  for (const childId of childIds) {
    const home = getHome(date, childId)
    if (home && getHome(addDaysToDate(date, -1), childId) === getOtherHome(home)) return home
  }
  return undefined
}

export interface NightRun {
  startDate: DateString
  endDate: DateString
  before: Home | undefined
  after: Home
}

/** Merges consecutive nights with the same change. `previousHomes` has one item for each of the sorted `nights`. */
export function listNightRuns(nights: SwapNight[], previousHomes: (Home | undefined)[]): NightRun[] {
  const runs: NightRun[] = []
  nights.forEach(({ date, home: after }, index) => {
    const before = previousHomes[index]
    const run = runs.at(-1)
    if (run && run.before === before && run.after === after && addDaysToDate(run.endDate, 1) === date)
      run.endDate = date
    else runs.push({ startDate: date, endDate: date, before, after })
  })
  return runs
}

export function countNightChanges(nights: SwapNight[], previousHomes: (Home | undefined)[]): NightCount {
  const before = countNights(previousHomes)
  const after = countNights(nights.map((night) => night.home))
  return { homeA: after.homeA - before.homeA, homeB: after.homeB - before.homeB }
}
