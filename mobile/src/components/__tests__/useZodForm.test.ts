import { act, renderHook } from '@testing-library/react-native'
import { z } from 'zod/v3'

import { useZodForm } from '../form/useZodForm'

const nameSchema = z.string().trim().min(1, 'Required').min(3, 'Too short')
const schema = z.object({ name: nameSchema, items: z.array(z.object({ name: nameSchema })) })

async function submitValues(values: z.input<typeof schema>) {
  const [onValid, onInvalid] = [jest.fn(), jest.fn()]
  const { result } = await renderHook(() => useZodForm(schema, values))
  await act(() => result.current.handleSubmit(onValid, onInvalid)())
  return { output: onValid.mock.lastCall?.[0], errors: onInvalid.mock.lastCall?.[0] }
}

it("submits the schema's output", async () => {
  const { output } = await submitValues({ name: ' Mia ', items: [] })

  expect(output).toEqual({ name: 'Mia', items: [] })
})

it('reports the first issue of a field', async () => {
  const { errors } = await submitValues({ name: '', items: [] })

  expect(errors.name.message).toBe('Required')
})

it('reports an issue of an array item at its index', async () => {
  const { errors } = await submitValues({ name: 'Mia', items: [{ name: 'Coat' }, { name: 'C' }] })

  expect(errors.items).toMatchObject([undefined, { name: { message: 'Too short' } }])
})
