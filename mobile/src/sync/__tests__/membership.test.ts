import { familyQuery } from '@/api/family'
import { SimulatedPhone } from '@test/SimulatedPhone'
import { createOwner } from '@test/testApi'

it('does not store a write again if its response arrives after the membership has ended', async () => {
  const phone = new SimulatedPhone(await createOwner(), process.env.TEST_API_URL!)
  await phone.launch()
  const { api, queryClient, services } = phone.membership.account
  let sendResponse!: () => void
  jest.spyOn(api, 'request').mockReturnValueOnce(new Promise<void>((resolve) => (sendResponse = resolve)))
  await phone.createContactWriter().createRecord({ name: 'Dr Patel', role: '' })
  queryClient.setQueryData(familyQuery.queryKey, null)
  await new Promise(setImmediate)

  sendResponse()
  await new Promise(setImmediate)

  const keys = await services.keyValueStorage.getAllKeys()
  phone.kill()
  expect(keys).toEqual([])
})
