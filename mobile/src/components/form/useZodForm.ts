import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form'
import type { z } from 'zod/v3'

type Schema<Input, Output> = z.ZodType<Output, z.ZodTypeDef, Input>

/** Reports the first issue of each field. With @hookform/resolvers, Metro would bundle react-hook-form twice. */
function createResolver<Input extends FieldValues, Output>(
  schema: Schema<Input, Output>
): Resolver<Input, unknown, Output> {
  return (input) => {
    const result = schema.safeParse(input)
    if (result.success) return { values: result.data, errors: {} }
    const errors = {}
    for (const { path, code, message } of result.error.issues) {
      const name = path.join('.')
      if (!get(errors, name)) set(errors, name, { type: code, message })
    }
    return { values: {}, errors }
  }
}

export function useZodForm<Input extends FieldValues, Output>(
  schema: Schema<Input, Output>,
  defaultValues: NoInfer<Input>
): UseFormReturn<Input, unknown, Output> {
  return useForm({ resolver: createResolver(schema), defaultValues: defaultValues as DefaultValues<Input> })
}
