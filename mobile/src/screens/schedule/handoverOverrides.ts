import { z } from 'zod/v3'

import { createOptionalTextSchema, TEXT_LIMITS } from '@/utils/validation'

export const DEFAULT_HANDOVER_TIME = '17:00'

/** `day` is a pattern's day index or a swap's date. */
export const handoverOverridesSchema = z.array(
  z.object({ day: z.string(), time: z.string(), location: createOptionalTextSchema(TEXT_LIMITS.title) })
)

export type HandoverOverrideInput = z.input<typeof handoverOverridesSchema>[number]

/** A handover that the user can change, with its present time and location. */
export type HandoverOption = HandoverOverrideInput & { label: string }
