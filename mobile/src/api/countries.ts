import { defineFullListQuery } from './queries'
import type { CountryRead } from './schema'

export const countriesQuery = defineFullListQuery<CountryRead>('account', '/countries')
