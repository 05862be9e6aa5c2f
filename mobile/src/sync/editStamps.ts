/** Returns the `updatedAt` of an edit: now, or just after `previousStamp` if the device's clock is behind it. */
export function createEditStamp(previousStamp: string): string {
  return new Date(Math.max(Date.now(), Date.parse(previousStamp) + 1)).toISOString()
}
