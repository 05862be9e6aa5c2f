import NetInfo from '@react-native-community/netinfo'

import type { NetworkMonitor } from './types'

// The default reachability test requests a third party's address. The API client observes our own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false })

export const network: NetworkMonitor = {
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
}
