import { defineFullListQuery } from './queries'
import type { AuthSessionRead } from './schema'

export const devicesQuery = defineFullListQuery<AuthSessionRead>('account', '/me/sessions')
