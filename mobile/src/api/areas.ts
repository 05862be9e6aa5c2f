import type { PermissionsRead } from './schema'

export type Area = keyof PermissionsRead
