import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useExpenseRights } from './useExpenseRights'
import { useExpenseActions, type Expense } from '@/api/expenses'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { MemberAvatar } from '@/components/MemberAvatar'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'
import { showErrorToast } from '@/components/Toast'
import { spacing } from '@/constants/layout'
import { useAction } from '@/hooks/useAction'
import { useMembers } from '@/hooks/useMembers'
import { formatElapsedTime } from '@/utils/formatDates'
import { joinDetails } from '@/utils/text'

export function QuestionSection({ expense }: { expense: Expense }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { canAsk, canAnswer, canWithdraw } = useExpenseRights(expense)
  const { withdrawQuestion } = useExpenseActions(expense)
  const withdrawal = useAction(() => withdrawQuestion().catch(showErrorToast))
  const { question } = expense
  const openForm = (action: 'ask' | 'answer') =>
    navigation.navigate('ExpenseQuestionForm', { expenseId: expense.id, action })

  return (
    <>
      {question && (
        <Section title={t('expenses.question.chip')}>
          <Card>
            <Comment userId={question.askedBy} instant={question.askedAt} text={question.text} />
            {question.answer && question.answeredAt && (
              <Comment userId={question.answeredBy} instant={question.answeredAt} text={question.answer} />
            )}
            {canAnswer && (
              <Button
                label={t('expenses.question.answer')}
                variant="secondary"
                isCompact
                onPress={() => openForm('answer')}
              />
            )}
            {canWithdraw && (
              <Button label={t('expenses.question.withdraw')} variant="secondary" isCompact onPress={withdrawal.run} />
            )}
          </Card>
        </Section>
      )}
      {canAsk && (
        <Button
          icon="help-circle"
          label={t('expenses.question.ask')}
          variant="secondary"
          onPress={() => openForm('ask')}
        />
      )}
    </>
  )
}

function Comment({ userId, instant, text }: { userId: string | null; instant: string; text: string }) {
  const authorName = useMembers().getNameOrYou(userId)
  return (
    <View style={styles.comment}>
      <MemberAvatar userId={userId} />
      <View style={styles.texts}>
        <Text variant="caption">{joinDetails(authorName, formatElapsedTime(instant))}</Text>
        <Text selectable>{text}</Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  comment: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
})
