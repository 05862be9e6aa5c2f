import { t } from 'i18next'
import { tokenize } from 'linkifyjs'
import { Linking, StyleSheet, Text as NativeText } from 'react-native'

import { showToast } from '@/components/Toast'

const OPENABLE_URL_PATTERN = /^(https?|mailto):/i

function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast(t('messages.linkFailed')))
}

/** Goes inside a Text, whose style it inherits. Only web and email addresses become links. */
export function LinkedText({ text }: { text: string }) {
  return tokenize(text).map((token, index) => {
    const url = token.toHref('https')
    if (!token.isLink || !OPENABLE_URL_PATTERN.test(url)) return token.toString()
    return (
      <NativeText key={index} role="link" onPress={() => openLink(url)} style={styles.link}>
        {token.toString()}
      </NativeText>
    )
  })
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
})
