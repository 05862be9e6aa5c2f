import { Image } from 'expo-image'
import { StyleSheet } from 'react-native'

import { useChildren } from '@/api/children'
import { useLocalFile } from '@/hooks/useLocalFile'

/** Covers an avatar with the child's photo once it is on the phone. It needs access to the children area. */
export function ChildPhoto({ childId }: { childId: string }) {
  const photoUrl = useChildren().data?.find((child) => child.id === childId)?.photoUrl
  return photoUrl ? <StoredPhoto photoUrl={photoUrl} /> : null
}

function StoredPhoto({ photoUrl }: { photoUrl: string }) {
  const { data: uri } = useLocalFile('children', photoUrl, 'thumbnail')
  if (!uri) return null
  return <Image testID="child-photo" source={{ uri }} alt="" cachePolicy="memory" style={StyleSheet.absoluteFill} />
}
