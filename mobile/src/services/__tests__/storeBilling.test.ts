import { Platform } from 'react-native'

import { storeBilling } from '../storeBilling'

const mockModule = {
  getPrice: jest.fn(),
  buy: jest.fn(),
  listTransactions: jest.fn(),
  synchronize: jest.fn(),
  finish: jest.fn(),
  addListener: jest.fn(),
}
jest.mock('../../../modules/store-billing', () => ({ loadStoreBillingModule: () => mockModule }))

const nativeTransaction = { id: '2000000001', receipt: 'signed', isFinished: false }
const transaction = { id: '2000000001', receipt: 'signed', platform: Platform.OS as 'ios' | 'android' }

beforeEach(() => {
  Object.values(mockModule).forEach((mock) => mock.mockReset())
  mockModule.listTransactions.mockResolvedValue([nativeTransaction])
})

it('asks for the price of the product that the server accepts', async () => {
  await storeBilling.getPrice()

  expect(mockModule.getPrice).toHaveBeenCalledWith('family_setup_unlock')
})

it.each([
  [{ status: 'purchased', transaction: nativeTransaction }, transaction],
  [{ status: 'alreadyOwned' }, transaction],
  [{ status: 'deferred' }, 'pending'],
  [{ status: 'cancelled' }, 'cancelled'],
])('translates the purchase result %j', async (result, expected) => {
  mockModule.buy.mockResolvedValue(result)

  expect(await storeBilling.buy()).toEqual(expected)
})

it('synchronizes with the App Store on restore, on iOS only', async () => {
  expect(await storeBilling.restore()).toEqual([transaction])
  expect(mockModule.synchronize).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0)
})

it('lists unfinished transactions without asking the user to authenticate', async () => {
  mockModule.listTransactions.mockResolvedValue([{ id: '1', receipt: 'old', isFinished: true }, nativeTransaction])

  expect(await storeBilling.listUnfinishedTransactions()).toEqual([transaction])
  expect(mockModule.synchronize).not.toHaveBeenCalled()
})

it('finishes a transaction by its id', async () => {
  await storeBilling.finishTransaction(transaction)

  expect(mockModule.finish).toHaveBeenCalledWith(transaction.id)
})

it('removes the native listener on unsubscribe', () => {
  const remove = jest.fn()
  mockModule.addListener.mockReturnValue({ remove })

  storeBilling.subscribe(jest.fn())()

  expect(remove).toHaveBeenCalled()
})
