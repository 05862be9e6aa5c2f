import type { PackingItemRead } from '@/api/schema'

export function countPackedItems(items: PackingItemRead[]): { packedCount: number; count: number } {
  return { packedCount: items.filter((item) => item.isPacked).length, count: items.length }
}
