import { hideAsync } from 'expo-splash-screen'
import { t } from 'i18next'
import { Component, type PropsWithChildren, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { EmptyState } from './EmptyState'

/** Retrying mounts the app again at its first screen. Queued writes are on disk and unaffected. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false }

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true }
  }

  override componentDidCatch(): void {
    void hideAsync()
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children
    return (
      <View style={styles.container}>
        <EmptyState
          icon="tool"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
          action={{ label: t('common.crashAction'), onPress: () => this.setState({ hasError: false }) }}
        />
      </View>
    )
  }
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
})
