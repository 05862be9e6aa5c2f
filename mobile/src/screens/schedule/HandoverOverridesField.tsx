import { useFieldArray, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { HandoverOption, HandoverOverrideInput } from './handoverOverrides'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { useDialogs } from '@/components/Dialog'
import { TextField } from '@/components/form/TextField'
import { TimeField } from '@/components/form/TimeField'
import { IconButton } from '@/components/IconButton'
import { Notice } from '@/components/Notice'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'

type OverrideValues = { handoverOverrides: HandoverOverrideInput[] }

interface HandoverOverridesFieldProps<Values extends OverrideValues> {
  control: Control<Values, unknown, unknown>
  options: HandoverOption[]
  addLabel: string
  formatDay(day: string): string
  /** Whether a later edit has left `day` without a handover. */
  isUnused?(day: string): boolean
}

/** The handovers that get a time or a location of their own, and a button that adds one of `options`. */
export function HandoverOverridesField<Values extends OverrideValues>(props: HandoverOverridesFieldProps<Values>) {
  const { options, addLabel, formatDay, isUnused } = props
  // react-hook-form cannot resolve field paths on a type parameter.
  const control = props.control as unknown as Control<OverrideValues, unknown, unknown>
  const { t } = useTranslation()
  const { chooseOption } = useDialogs()
  const { fields, append, remove } = useFieldArray({ control, name: 'handoverOverrides' })
  const unusedOptions = options.filter((option) => !fields.some((field) => field.day === option.day))

  async function addOverride(): Promise<void> {
    const override = await chooseOption({
      title: t('schedule.handovers.choose'),
      options: unusedOptions.map(({ label, ...value }) => ({ label, value })),
    })
    if (override) append(override, { shouldFocus: false })
  }

  return (
    <>
      {fields.map(({ id, day }, index) => (
        <Card key={id}>
          <View style={styles.header}>
            <Text variant="rowTitle" style={styles.title}>
              {formatDay(day)}
            </Text>
            <IconButton
              icon="x"
              variant="plain"
              label={t('schedule.handovers.remove', { day: formatDay(day) })}
              onPress={() => remove(index)}
            />
          </View>
          {isUnused?.(day) && <Notice message={t('schedule.handovers.unused')} />}
          <TimeField control={control} name={`handoverOverrides.${index}.time`} label={t('schedule.handovers.time')} />
          <TextField
            control={control}
            name={`handoverOverrides.${index}.location`}
            label={t('schedule.handovers.location')}
            placeholder={t('schedule.handovers.locationPlaceholder')}
            returnKeyType="done"
          />
        </Card>
      ))}
      {unusedOptions.length > 0 && (
        <Button label={addLabel} icon="map-pin" variant="secondary" isCompact onPress={addOverride} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.sm, marginRight: -spacing.sm },
  title: { flex: 1 },
})
