import { format, isValid, parse } from 'date-fns'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { radii, spacing } from '@/constants/layout'
import { typography } from '@/constants/typography'
import { useColors } from '@/hooks/useColors'
import type { DatePickerProps } from '@/services/types'

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' }

export function BrowserDatePicker({ title, mode, value, onConfirm, onCancel }: DatePickerProps) {
  const { t } = useTranslation()
  const colors = useColors()
  const [text, setText] = useState(format(value, INPUT_FORMATS[mode]))
  const draft = parse(text, INPUT_FORMATS[mode], value)

  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={title}
        data-testid="date-picker"
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{
          fontFamily: typography.body.fontFamily,
          fontSize: typography.body.fontSize,
          padding: spacing.lg,
          borderRadius: radii.input,
          border: `1px solid ${colors.border}`,
          color: colors.textPrimary,
          background: colors.surface,
        }}
      />
      <Button label={t('common.done')} isDisabled={!isValid(draft)} onPress={() => onConfirm(draft)} />
    </Sheet>
  )
}
