/** Sets up users and records on the test server, for Jest and Playwright. */
import { randomUUID } from 'node:crypto'

import axios, { type AxiosInstance } from 'axios'

export interface TestUser {
  userId: string
  email: string
  token: string
  api: AxiosInstance
}

export function createApi(token?: string): AxiosInstance {
  const headers = token ? { Authorization: `Bearer ${token}` } : {}
  return axios.create({ baseURL: process.env.TEST_API_URL, headers, adapter: 'http', proxy: false })
}

export function generateEmail(): string {
  return `${randomUUID().slice(0, 13)}@example.com`
}

export async function readEmailedCode(email: string): Promise<string> {
  const { data } = await createApi().get('/dev/mail', { params: { to: email } })
  return data.items[0].body.match(/\d{6}/)[0]
}

async function authenticate(path: string, body: Record<string, string | undefined>): Promise<TestUser> {
  const { data } = await createApi().post(path, body)
  return { userId: data.user.id, email: data.user.email, token: data.token, api: createApi(data.token) }
}

export async function createUser(displayName = 'Robin', password?: string): Promise<TestUser> {
  const email = generateEmail()
  await createApi().post('/auth/request-code', { email })
  return authenticate('/auth/sign-up', { email, code: await readEmailedCode(email), displayName, password })
}

export function signInDemoUser(name: 'alex' | 'sam' | 'june'): Promise<TestUser> {
  return authenticate('/auth/sign-in', { email: `${name}@example.com`, password: 'porchlight-demo' })
}

export async function createOwner({
  isUnlocked = true,
  displayName = 'Alex',
  ...familyValues
} = {}): Promise<TestUser> {
  const owner = await createUser(displayName)
  await owner.api.post('/family', {
    name: 'The Harpers',
    homeALabel: 'Maple Road',
    homeBLabel: 'Harbour View',
    countryCode: 'GB',
    currency: 'GBP',
    timeZone: 'Europe/London',
    ...familyValues,
  })
  if (isUnlocked) await owner.api.post('/purchases', { platform: 'ios', receipt: `fake:paid:${randomUUID()}` })
  return owner
}

async function addMember(owner: TestUser, role: string, displayName: string): Promise<TestUser> {
  const [user, invite] = await Promise.all([createUser(displayName), owner.api.post('/invites', { role })])
  await user.api.post('/family/join', { code: invite.data.code })
  return user
}

export function addCoparent(owner: TestUser, displayName = 'Sam'): Promise<TestUser> {
  return addMember(owner, 'coparent', displayName)
}

export async function addGuardian(owner: TestUser, levels?: Record<string, string>, displayName = 'June') {
  const guardian = await addMember(owner, 'guardian', displayName)
  if (levels) await owner.api.patch(`/members/${guardian.userId}/permissions`, levels)
  return guardian
}

export async function createRecord(user: TestUser, path: string, fields: object) {
  return (await user.api.post(path, { id: randomUUID(), ...fields })).data
}

export async function patchRecord(user: TestUser, path: string, fields: object) {
  return (await user.api.patch(path, { updatedAt: new Date().toISOString(), ...fields })).data
}

export async function listItems(user: TestUser, path: string) {
  return (await user.api.get(path)).data.items
}
