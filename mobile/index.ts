import { registerApp } from './registerApp'
import { createDeviceServices } from '@/services/createDeviceServices'

const apiBaseUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL
if (!apiBaseUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must start with https://, received "${apiBaseUrl}"`)
}

registerApp(createDeviceServices(apiBaseUrl))
