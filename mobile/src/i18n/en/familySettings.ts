export const familySettings = {} as const
