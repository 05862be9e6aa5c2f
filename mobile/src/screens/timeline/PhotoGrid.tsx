import { StyleSheet, View } from 'react-native'

import { PhotoTile } from '@/components/files/PhotoTile'

const GAP = 6

/** The photo indexes in each column, by photo count. */
const COLUMN_LAYOUTS = [
  [],
  [[0]],
  [[0], [1]],
  [[0], [1, 2]],
  [
    [0, 2],
    [1, 3],
  ],
]

export function PhotoGrid({ photoUrls }: { photoUrls: string[] }) {
  if (photoUrls.length === 0) return null
  return (
    <View style={[styles.grid, { aspectRatio: photoUrls.length === 2 ? 1.9 : 4 / 3 }]}>
      {COLUMN_LAYOUTS[photoUrls.length]?.map((indexes, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {indexes.map((index) => (
            <PhotoTile
              key={index}
              area="timeline"
              fileUrl={photoUrls[index]!}
              photoUrls={photoUrls}
              style={styles.tile}
            />
          ))}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: GAP },
  column: { flex: 1, gap: GAP },
  tile: { flex: 1 },
})
