/** Returns the digits to dial, without the trunk prefix of "+44 (0)20 …" and without a suffix such as "ext. 12". */
export function toDialableNumber(phone: string): string {
  const [mainNumber = ''] = phone.match(/[^a-z]*\d/i) ?? []
  const withoutTrunkPrefix = mainNumber.includes('+') ? mainNumber.replace('(0)', '') : mainNumber
  return withoutTrunkPrefix.replace(/[^\d+]/g, '')
}
