import { fireEvent, screen, waitFor, within } from '@testing-library/react-native'

import { buildTiming, getDate, goToDate, monday } from './calendarActions'
import { saveReminderSettings } from '@/sync/reminders/reminderSettings'
import { refreshReminders } from '@/sync/reminders/scheduleReminders'
import { getToday } from '@/utils/dates'
import { openTab, pickDate, pressButton } from '@test/actions'
import { createEvent, createPattern } from '@test/calendar'
import { createFakeServices, type FakeServices } from '@test/fakeServices'
import { renderApp, setOnline } from '@test/renderApp'
import { addGuardian, createOwner, createRecord, type TestUser } from '@test/testApi'

let owner: TestUser
let services: FakeServices

beforeEach(async () => {
  owner = await createOwner()
  services = createFakeServices()
  services.notifications.permission = 'granted'
})

const getTime = (time: string, date = monday) => new Date(`${date}T${time}`).getTime()

async function expectTriggerTimes(expectedTimes: number[]) {
  await waitFor(() =>
    expect(services.reminders.scheduled.map((reminder) => reminder.triggerTime)).toEqual(expectedTimes)
  )
}

async function launchWithEvent(user = owner) {
  await createEvent(owner, buildTiming(0))
  await renderApp({ signedInAs: user, services })
  await expectTriggerTimes([getTime('15:30')])
}

async function openReminderSettings() {
  await openTab('Calendar')
  await pressButton('Calendar options')
  await pressButton('Reminders')
}

it.each([
  ['undetermined', /needs notifications to remind you/],
  ['denied', /Reminders can't appear/],
] as const)('explains what reminders need while the permission is %s', async (permission, expectedText) => {
  services.notifications.permission = permission
  await renderApp({ signedInAs: owner, services })

  await openReminderSettings()

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

it('reschedules when an event moves, also offline', async () => {
  await launchWithEvent()
  await setOnline(services, false)
  await goToDate(monday)
  await pressButton(/Swimming/)
  await pressButton('Edit event')

  await pickDate('Start time', '18:00')
  await pressButton('Save')

  await expectTriggerTimes([getTime('17:30')])
})

it('follows the selected lead time', async () => {
  await launchWithEvent()
  await openReminderSettings()

  await fireEvent.press(within(await screen.findByLabelText('Before an event')).getByRole('radio', { name: '2 hours' }))

  await expectTriggerTimes([getTime('14:00')])
})

it('clears the reminders when the calendar is hidden from a guardian', async () => {
  const guardian = await addGuardian(owner)
  await launchWithEvent(guardian)

  await owner.api.patch(`/members/${guardian.userId}/permissions`, { calendar: 'none' })
  await setOnline(services, false)
  await setOnline(services, true)

  await expectTriggerTimes([])
})

describe('the background refresh', () => {
  const runRefresh = () => refreshReminders(services, owner.api, owner.userId)

  it.each([
    [false, { title: 'A handover is coming up', body: 'Today at 17:30' }],
    [true, { title: 'Handover to Harbour View', body: 'Today at 17:30 · Mia' }],
  ])('schedules a handover an hour ahead when showsDetails is %s', async (showsDetails, expectedText) => {
    const child = await createRecord(owner, '/children', { name: 'Mia' })
    await createPattern(owner, [child.id], 'ABBBBBB', monday)
    await saveReminderSettings(services.keyValueStorage, { handovers: 60, events: 30, showsDetails })

    await runRefresh()

    expect(services.reminders.scheduled[0]).toEqual({ ...expectedText, triggerTime: getTime('16:30', getDate(1)) })
  })

  it("keeps an event's title off the lock screen by default", async () => {
    await createEvent(owner, buildTiming(0))

    await runRefresh()

    expect(services.reminders.scheduled).toMatchObject([{ title: 'An event is coming up', body: 'Today at 16:00' }])
  })

  it('schedules an all-day event for the evening before', async () => {
    await createEvent(owner, { allDay: true, startDate: getDate(1), endDate: getDate(1) })

    await runRefresh()

    await expectTriggerTimes([getTime('18:00')])
  })

  it("stays within iOS's limit of 64", async () => {
    const timing = { allDay: true, startDate: getToday(), endDate: getToday() }
    await Promise.all(Array.from({ length: 12 }, () => createEvent(owner, { ...timing, repeat: 'weekly' })))

    await runRefresh()

    expect(services.reminders.scheduled).toHaveLength(60)
  })
})
