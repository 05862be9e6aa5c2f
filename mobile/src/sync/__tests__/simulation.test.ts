/** Three members write through lost requests, lost responses, restarts and skewed clocks. */
import { setTimeout as sleep } from 'node:timers/promises'

import { waitFor } from '@testing-library/react-native'

import { fetchByQueryKey } from '@/api/queries'
import type { ActivityEntryRead, ContactRead } from '@/api/schema'
import { startFaultProxy } from '@test/faultProxy'
import { SimulatedPhone } from '@test/SimulatedPhone'
import { addCoparent, addGuardian, createOwner, type TestUser } from '@test/testApi'

const OPERATION_COUNT = Number(process.env.SIMULATION_OPERATION_COUNT ?? 150)
const SEED = Number(process.env.SIMULATION_SEED ?? 1)
const CLOCK_OFFSETS_MS = [0, 2 * 3_600_000, -3 * 86_400_000]
const FAULT_RATES = { read: 0.002, write: 0.08, restart: 0.02 }
const TARGET_CONTACT_COUNT = 12
const MAX_PENDING_COUNT = 15

function createRandom(seed: number) {
  let state = seed
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647
}

const random = createRandom(SEED)
const pickItem = <Item>(items: Item[]) => items[Math.floor(random() * items.length)]

/** Each write carries a unique value, or for a deletion the record's id, which the server's history then holds. */
const writtenValues: string[] = []
const deletedIds = new Set<string>()
const refusedValues = new Set<unknown>()

let owner: TestUser
let phones: SimulatedPhone[]
let proxy: Awaited<ReturnType<typeof startFaultProxy>>
let hasFaults = true

function listAll<Item>(path: string) {
  return fetchByQueryKey(owner.api, { queryKey: ['contacts', path, {}, 'allPages'] } as never) as Promise<Item[]>
}

/** The user reads "Not sent" and discards what is there. */
async function discardRefusedWrites(phone: SimulatedPhone) {
  for (const write of phone.listWrites().filter(({ status }) => status === 'failed')) {
    refusedValues.add(write.body?.name ?? write.body?.notes ?? write.recordId)
    await phone.membership.queue.discard(write)
  }
}

async function waitUntil(condition: () => boolean) {
  do {
    await sleep(2)
    for (const phone of phones) {
      phone.reconnect()
      await discardRefusedWrites(phone)
    }
  } while (!condition())
}

function writeRandomly(phone: SimulatedPhone, value: string) {
  const writer = phone.createContactWriter()
  const contacts = phone.listVisibleContacts()
  const contact = pickItem(contacts)
  if (contacts.length > TARGET_CONTACT_COUNT && random() < 0.3) {
    deletedIds.add(contact.id)
    return writer.deleteRecord(contact)
  }
  writtenValues.push(value)
  if (!contact || random() < 0.12) return writer.createRecord({ name: value, role: '' })
  return writer.updateRecord(contact, { [pickItem(['name', 'notes'])]: value })
}

async function runOperation(index: number) {
  const phoneIndex = Math.floor(random() * phones.length)
  const phone = phones[phoneIndex]
  if (random() < FAULT_RATES.restart) await phone.launch()
  await waitUntil(() => phone.listWrites().filter(({ status }) => status === 'pending').length < MAX_PENDING_COUNT)

  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + CLOCK_OFFSETS_MS[phoneIndex])
  const write = writeRandomly(phone, `value ${index}`)
  clock.mockRestore()
  await write
}

beforeAll(
  async () => {
    owner = await createOwner()
    const users = [owner, await addCoparent(owner), await addGuardian(owner, { contacts: 'edit' })]
    const randomFault = createRandom(SEED + 1)
    proxy = await startFaultProxy(({ method }) => {
      if (!hasFaults || randomFault() >= FAULT_RATES[method === 'GET' ? 'read' : 'write']) return undefined
      return randomFault() < 0.5 ? 'lostRequest' : 'lostResponse'
    })
    phones = users.map((user) => new SimulatedPhone(user, proxy.url))
    for (const phone of phones) await phone.launch()

    for (let index = 0; index < OPERATION_COUNT; index++) await runOperation(index)
    hasFaults = false
    await waitUntil(() => phones.every((phone) => phone.listWrites().length === 0))
  },
  120_000 + OPERATION_COUNT * 500
)

afterAll(() => {
  phones.forEach((phone) => phone.kill())
  proxy.close()
})

it('applies each value once or lists it as not sent', async () => {
  const applyCounts = new Map<unknown, number>()
  for (const { changes } of await listAll<ActivityEntryRead>('/activity')) {
    const value = changes.name?.to ?? changes.notes?.to
    applyCounts.set(value, (applyCounts.get(value) ?? 0) + 1)
  }

  const wrongValues = writtenValues.filter(
    (value) => (applyCounts.get(value) ?? 0) !== (refusedValues.has(value) ? 0 : 1)
  )

  expect(wrongValues).toEqual([])
  expect(refusedValues.size).toBeLessThan(OPERATION_COUNT / 2)
})

it('applies each deletion or lists it as not sent', async () => {
  const storedContacts = await listAll<ContactRead>('/contacts')

  expect(storedContacts.filter(({ id }) => deletedIds.has(id) && !refusedValues.has(id))).toEqual([])
})

it("converges on the server's records on every phone", async () => {
  const storedContacts = await listAll<ContactRead>('/contacts')

  await waitFor(() =>
    expect(phones.map((phone) => phone.listVisibleContacts())).toEqual(phones.map(() => storedContacts))
  )
})
