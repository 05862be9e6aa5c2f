import { BackHandler } from 'react-native'

/** react-native-modal always subscribes to Android's back button, for which react-native-web logs an error. */
export function stubBrowserBackHandler(): void {
  BackHandler.addEventListener = () => ({ remove() {} })
}
