import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { RowCard } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { useChildNames } from '@/hooks/useChildNames'
import { useFamily } from '@/hooks/useFamily'
import { useNeedsSchedule } from '@/screens/schedule/useNeedsSchedule'

/** The first-run prompts. Each one disappears once its step is done. */
export function SetupSteps() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const family = useFamily()
  const { children } = useChildNames()
  const needsSchedule = useNeedsSchedule()
  const needsCoparent = !family.members.some((member) => member.role === 'coparent')

  return (
    <RowCard>
      {children.length === 0 && (
        <ListRow
          icon="smile"
          title={t('children.add')}
          subtitle={t('today.addChildDetail')}
          onPress={() => navigation.navigate('ChildForm')}
        />
      )}
      {needsSchedule && (
        <ListRow
          icon="repeat"
          title={t('today.setSchedule')}
          subtitle={t('today.setScheduleDetail')}
          onPress={() => navigation.navigate('PatternForm')}
        />
      )}
      {needsCoparent && (
        <ListRow
          icon="user-plus"
          title={t('today.inviteCoparent')}
          subtitle={t('today.inviteCoparentDetail')}
          onPress={() => navigation.navigate('FamilySettings')}
        />
      )}
    </RowCard>
  )
}
