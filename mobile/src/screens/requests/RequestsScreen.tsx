import { useNavigation } from '@react-navigation/native'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'

import { groupRequests, type RequestListItem } from './groupRequests'
import { ICON_BY_KIND } from './requestAppearance'
import { RequestCard } from './RequestCard'
import { RequestRow } from './RequestRow'
import { useRequests } from '@/api/requests'
import { RowCardSegment } from '@/components/Card'
import { useDialogs } from '@/components/Dialog'
import { EmptyState } from '@/components/EmptyState'
import { IconButton } from '@/components/IconButton'
import { QueryContent } from '@/components/QueryContent'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ScreenList } from '@/components/ScreenList'
import { SectionHeader } from '@/components/Section'
import { spacing } from '@/constants/layout'

const FORM_BY_KIND = { holiday: 'HolidayRequestForm', swap: 'SwapForm', pattern: 'PatternForm' } as const

export function RequestsScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { chooseOption } = useDialogs()
  const requests = useRequests()
  const items = useMemo(() => groupRequests(requests.data ?? []), [requests.data])

  async function startRequest(): Promise<void> {
    const options = (['holiday', 'swap', 'pattern'] as const).map((kind) => ({
      value: FORM_BY_KIND[kind],
      label: t(`requests.newOptions.${kind}`),
      icon: ICON_BY_KIND[kind],
    }))
    const routeName = await chooseOption({ title: t('requests.new'), options })
    if (routeName) navigation.navigate(routeName)
  }

  const header = (
    <ScreenHeader
      title={t('modules.requests')}
      actions={<IconButton icon="plus" label={t('requests.new')} onPress={startRequest} />}
    />
  )
  const emptyState = (
    <EmptyState
      icon="send"
      title={t('requests.emptyTitle')}
      message={t('requests.emptyMessage')}
      action={{ label: t('requests.newOptions.holiday'), onPress: () => navigation.navigate('HolidayRequestForm') }}
    />
  )

  return (
    <Screen header={header}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.list}>
        <ScreenList
          data={items}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          renderItem={({ item }) => <RequestListEntry item={item} />}
          ListEmptyComponent={<QueryContent query={requests}>{() => emptyState}</QueryContent>}
          onEndReached={requests.loadMore}
          onRefresh={requests.refetch}
        />
      </KeyboardAvoidingView>
    </Screen>
  )
}

function RequestListEntry({ item }: { item: RequestListItem }) {
  const { t } = useTranslation()
  if (item.type === 'header') {
    return (
      <View style={styles.header}>
        <SectionHeader title={t(`requests.statuses.${item.status}`)} />
      </View>
    )
  }
  return (
    <View style={(item.type === 'card' || item.isLast) && styles.groupEnd}>
      {item.type === 'card' ? (
        // The key keeps a typed note from moving to another request when the list recycles this cell.
        <RequestCard key={item.key} request={item.request} />
      ) : (
        <RowCardSegment isFirst={item.isFirst} isLast={item.isLast}>
          <RequestRow request={item.request} />
        </RowCardSegment>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { paddingBottom: spacing.sm },
  groupEnd: { paddingBottom: spacing.md },
})
