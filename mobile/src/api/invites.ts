import { defineFullListQuery } from './queries'
import type { InviteRead } from './schema'

export const invitesQuery = defineFullListQuery<InviteRead>('family', '/invites')
