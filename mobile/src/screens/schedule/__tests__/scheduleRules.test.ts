import {
  findTemplate,
  formatRecurrence,
  getMonday,
  listHandoverIndexes,
  SEQUENCE_BY_TEMPLATE,
  swapHomes,
} from '../homeSequence'
import { listHandoverRules } from '../listHandoverRules'
import { createHomeLookup } from '../nights'
import { createPatternDraft, restartPattern, type PatternDraft } from '../patternFormValues'
import { cycleNight, listNightRuns } from '../swapNights'
import { listUpcomingHandovers, listWhereabouts } from '../whereabouts'
import type { HandoverRead, NightRead, SwapNight } from '@/api/schema'
import { addDaysToDate, countDaysBetween } from '@/utils/dates'

describe('home sequences', () => {
  it('has the documented templates', () => {
    expect(Object.values(SEQUENCE_BY_TEMPLATE).map((sequence) => sequence.match(/.{7}/g)!.join(' '))).toEqual([
      'AAAAAAA BBBBBBB',
      'AABBAAA BBAABBB',
      'AABBAAA AABBBBB',
      'AAABBBB AAAABBB',
      'AAAABBB',
      'AAAABBA AAAAAAA',
      'AAAABBB AAAAAAA',
    ])
  })

  it('recognizes a template with swapped homes', () => {
    expect(findTemplate(swapHomes(SEQUENCE_BY_TEMPLATE.twoTwoFiveFive))).toBe('twoTwoFiveFive')
  })

  it('finds the handover where the cycle wraps', () => {
    expect(listHandoverIndexes('AAAABBB')).toEqual([0, 4])
  })

  it.each([
    ['AAAABBB', 4, /^Every Friday$/],
    ['AABBAAABBAABBB', 4, /^Every other Friday, from 5 Mar/],
    ['AABBAAABBAABBB', 0, /^Every other Monday, from 15 Mar/],
    ['AAAAAAAAAAAAAABBBBBBB', 14, /^Every 3 weeks, from Mon,? 15 Mar/],
  ])('formats the recurrence in %s of day index %i from Wednesday 3 March', (sequence, dayIndex, expectedText) => {
    expect(formatRecurrence(sequence, '2027-03-03', dayIndex)).toMatch(expectedText)
  })

  it('keeps every night and handover when a pattern restarts on any date', () => {
    const pattern: PatternDraft = {
      ...createPatternDraft([], '2027-03-03'),
      homeSequence: 'AABBAAABBAABBBABABABA',
      handoverOverrides: [{ dayIndex: 9, time: '15:30', location: null }],
    }
    const describeDate = ({ startDate, homeSequence, handoverOverrides }: PatternDraft, date: string) => {
      const dayIndex = countDaysBetween(getMonday(startDate), date) % homeSequence.length
      return [homeSequence[dayIndex], handoverOverrides.some((override) => override.dayIndex === dayIndex)]
    }

    for (let dayOffset = 0; dayOffset < 400; dayOffset++) {
      const date = addDaysToDate(pattern.startDate, dayOffset)
      expect(describeDate(restartPattern(pattern, date), date)).toEqual(describeDate(pattern, date))
    }
  })
})

describe('handover rules', () => {
  function listTitles(secondLocation: string) {
    const handoverOverrides = [
      { dayIndex: 4, time: '15:30', location: 'School' },
      { dayIndex: 11, time: '15:30', location: secondLocation },
    ]
    return listHandoverRules({ ...createPatternDraft([], '2027-03-01'), handoverOverrides }).map(({ title }) => title)
  }

  it('merges equal overrides on one weekday of every week', () => {
    expect(listTitles('School')).toEqual(['Every Friday'])
  })

  it('keeps overrides with different locations apart', () => {
    expect(listTitles('Station')).toHaveLength(2)
  })
})

describe('swapped nights', () => {
  const DATE = '2027-03-03'

  function listHomesOverPresses(storedNights: NightRead[]) {
    const getHome = createHomeLookup(storedNights)
    let nights: SwapNight[] = []
    return [1, 2, 3].map(() => {
      nights = cycleNight(nights, { date: DATE, childIds: ['mia', 'leo'], preferredHome: 'A', getHome })
      return nights[0]?.home
    })
  }

  it('toggles a night between the other home and no change', () => {
    expect(listHomesOverPresses([{ date: DATE, home: 'A', childIds: ['mia', 'leo'] }])).toEqual(['B', undefined, 'B'])
  })

  it('offers both homes when siblings are apart', () => {
    const storedNights: NightRead[] = [
      { date: DATE, home: 'A', childIds: ['mia'] },
      { date: DATE, home: 'B', childIds: ['leo'] },
    ]

    expect(listHomesOverPresses(storedNights)).toEqual(['A', 'B', undefined])
  })

  it('merges only consecutive nights with the same change', () => {
    const nights = ['2028-02-28', '2028-02-29', '2028-03-01', '2028-03-03'].map((date) => ({
      date,
      home: 'B' as const,
    }))

    const runs = listNightRuns(nights, ['A', 'A', undefined, undefined])

    expect(runs.map((run) => run.endDate)).toEqual(['2028-02-29', '2028-03-01', '2028-03-03'])
  })
})

describe('whereabouts on the day of a handover', () => {
  const date = '2027-03-05'
  const nights: NightRead[] = [{ date, home: 'B', childIds: ['mia', 'leo'] }]
  const handover = { date, handoverAt: `${date}T17:30:00Z`, toHome: 'B', childIds: ['mia'] } as HandoverRead
  const listAtTime = (time: string) =>
    listWhereabouts(nights, listUpcomingHandovers([handover], Date.parse(`${date}T${time}:00Z`)), date)

  it('lists the moving child separately before it', () => {
    expect(listAtTime('17:29')).toEqual([
      { childIds: ['mia'], home: 'B', handover },
      { childIds: ['leo'], home: 'B' },
    ])
  })

  it('lists the siblings together after it', () => {
    expect(listAtTime('17:30')).toEqual([{ childIds: ['mia', 'leo'], home: 'B' }])
  })
})
