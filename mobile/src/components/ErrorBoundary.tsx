import { hideAsync } from 'expo-splash-screen'
import { t } from 'i18next'
import { Component, type PropsWithChildren, type ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { Button } from './Button'
import { EmptyState } from './EmptyState'
import { Text } from './Text'
import { showErrorToast } from './Toast'
import { spacing } from '@/constants/layout'

interface ErrorBoundaryProps {
  /** Offered after a retry, because a cached response that the first screen cannot render fails every retry. */
  deleteCache(): Promise<void>
}

interface ErrorBoundaryState {
  hasError: boolean
  hasRetried: boolean
}

/** Retrying mounts the app again at its first screen. Queued writes are on disk and unaffected. */
export class ErrorBoundary extends Component<PropsWithChildren<ErrorBoundaryProps>, ErrorBoundaryState> {
  override state = { hasError: false, hasRetried: false }

  static getDerivedStateFromError(): Partial<ErrorBoundaryState> {
    return { hasError: true }
  }

  override componentDidCatch(): void {
    void hideAsync()
  }

  private readonly remountApp = () => this.setState({ hasError: false, hasRetried: true })

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children
    return (
      <SafeAreaView style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            icon="tool"
            title={t('common.crashTitle')}
            message={t('common.crashMessage')}
            action={{ label: t('common.crashAction'), onPress: this.remountApp }}
          />
          {this.state.hasRetried && (
            <>
              <Button
                label={t('common.crashReset')}
                variant="plain"
                onPress={() => this.props.deleteCache().then(this.remountApp, showErrorToast)}
              />
              <Text variant="caption" isCentered style={styles.hint}>
                {t('common.crashResetHint')}
              </Text>
            </>
          )}
        </ScrollView>
      </SafeAreaView>
    )
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
  hint: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
})
