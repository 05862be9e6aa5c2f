import { createFakeServices } from './fakeServices'
import type { TestUser } from './testApi'
import { contactsQuery } from '@/api/contacts'
import { familyQuery } from '@/api/family'
import type { ContactRead } from '@/api/schema'
import { createConnectivityStore } from '@/stores/connectivity'
import { createAccount, startAccount } from '@/sync/account'
import { createMembership, startMembership, type Membership } from '@/sync/membership'
import { applyWrites, buildQueuedRecord } from '@/sync/overlay'
import { createRecordWriter } from '@/sync/recordWriter'

/** The app's real queue, cache and socket without its screens. HTTP goes through `proxyUrl`. */
export class SimulatedPhone {
  membership!: Membership
  private readonly services
  private stopFunctions: (() => void)[] = []

  constructor(
    private readonly user: TestUser,
    proxyUrl: string
  ) {
    const services = createFakeServices()
    const openSocket = () => services.openSocket(`${services.apiBaseUrl.replace('http', 'ws')}/ws`)
    this.services = { ...services, apiBaseUrl: proxyUrl, openSocket }
  }

  async launch() {
    this.kill()
    const options = { services: this.services, connectivity: createConnectivityStore(), session: this.user }
    const account = createAccount({ ...options, onUnauthenticated: () => {} })
    await account.cache.restore()
    const family = (await this.user.api.get('/family')).data
    account.queryClient.setQueryData(familyQuery.queryKey, family)
    this.membership = createMembership(account, family.membershipId)
    await this.membership.queue.load()
    this.stopFunctions = [startAccount(account), startMembership(this.membership)]
  }

  kill() {
    this.stopFunctions.splice(0).forEach((stop) => stop())
  }

  /** What the app's health poll does after a request without a response. */
  reconnect() {
    this.membership.account.connectivity.setState({ isServerReachable: true })
  }

  listWrites() {
    return this.membership.queue.getWrites()
  }

  listVisibleContacts() {
    const cachedContacts = this.membership.account.queryClient.getQueryData(contactsQuery.queryKey) ?? []
    return applyWrites(cachedContacts, this.listWrites(), { buildRecord: buildQueuedRecord<ContactRead> })
  }

  createContactWriter() {
    return createRecordWriter<Partial<ContactRead>>(this.membership.queue, {
      scope: 'contacts',
      recordType: 'contact',
      path: '/contacts',
      getLabel: () => 'Contact',
    })
  }
}
