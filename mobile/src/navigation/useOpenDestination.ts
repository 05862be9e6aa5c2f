import { CommonActions, useNavigation } from '@react-navigation/native'

import type { Destination } from './routes'

export function useOpenDestination(): (destination: Destination) => void {
  const navigation = useNavigation()
  // The tabs are the bottom of the stack, so opening one returns to it.
  return ({ name, params }) => navigation.dispatch(CommonActions.navigate(name, params, { pop: name === 'Tabs' }))
}
