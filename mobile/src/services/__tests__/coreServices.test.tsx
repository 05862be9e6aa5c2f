import AsyncStorage from '@react-native-async-storage/async-storage'
import DateTimePicker from '@react-native-community/datetimepicker'
import NetInfo from '@react-native-community/netinfo'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import * as SecureStore from 'expo-secure-store'
import { Platform } from 'react-native'

import { cacheStorage } from '../cacheStorage'
import { DatePicker } from '../DatePicker'
import { network } from '../network'
import { secureStorage } from '../secureStorage'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
)
jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null))
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }))
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
  getItemAsync: async () => 'token',
}))
jest.mock('expo-file-system', () => {
  const contents = new Map<string, string>()
  class File {
    uri: string
    constructor(...segments: string[]) {
      this.uri = segments.join('/')
    }
    get exists() {
      return contents.has(this.uri)
    }
    text = async () => contents.get(this.uri)
    write = (content: string) => contents.set(this.uri, content)
    delete = () => contents.delete(this.uri)
    moveSync(destination: File) {
      destination.write(contents.get(this.uri)!)
      this.delete()
    }
  }
  return { File, Paths: { document: 'document' } }
})

it('keeps the session on this device only', async () => {
  await secureStorage.setItem('session', 'token')

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', { keychainAccessible: 'thisDeviceOnly' })
})

it('reads the session that this installation stored', async () => {
  await secureStorage.setItem('session', 'token')

  expect(await secureStorage.getItem('session')).toBe('token')
})

it('ignores the session that an earlier installation left in the keychain', async () => {
  await secureStorage.setItem('session', 'token')

  await AsyncStorage.clear()

  expect(await secureStorage.getItem('session')).toBeNull()
})

it('reads the latest stored cache', async () => {
  await cacheStorage.setItem('queries', 'first')
  await cacheStorage.setItem('queries', 'second')

  expect(await cacheStorage.getItem('queries')).toBe('second')
})

it('reads null after the cache is removed', async () => {
  await cacheStorage.setItem('queries', 'first')

  await cacheStorage.removeItem('queries')

  expect(await cacheStorage.getItem('queries')).toBeNull()
})

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s', (isConnected, isOnline) => {
  const listener = jest.fn()
  network.subscribe(listener)

  jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({ isConnected } as never)

  expect(listener).toHaveBeenCalledWith(isOnline)
})

it('confirms the date that was picked in the native picker', async () => {
  const onConfirm = jest.fn()
  const pickedDate = new Date(2027, 7, 1)
  await render(
    <DatePicker title="First day" mode="date" value={new Date()} onConfirm={onConfirm} onCancel={jest.fn()} />
  )

  await act(() => jest.mocked(DateTimePicker).mock.lastCall![0].onValueChange({}, pickedDate))
  if (Platform.OS === 'ios') await fireEvent.press(screen.getByRole('button', { name: 'Done' }))

  expect(onConfirm.mock.calls).toEqual([[pickedDate]])
})
