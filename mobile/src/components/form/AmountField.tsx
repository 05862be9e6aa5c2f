import { useWatch, type FieldValues } from 'react-hook-form'
import { StyleSheet } from 'react-native'

import { Text } from '../Text'
import type { FieldProps } from './Field'
import { TextField } from './TextField'
import { typography } from '@/constants/typography'
import { parseAmount } from '@/utils/amountInput'
import { formatMoney } from '@/utils/money'

const MAX_INPUT_LENGTH = 20

type AmountFieldProps<Values extends FieldValues> = FieldProps<Values, string> & {
  currency: string
  placeholder?: string
  isProminent?: boolean
  autoFocus?: boolean
  onNext?(): void
}

/** Shows how the typed text is read, because "1,234" means different amounts in different locales. */
export function AmountField<Values extends FieldValues>({ currency, isProminent, ...props }: AmountFieldProps<Values>) {
  const { amount } = parseAmount(useWatch({ control: props.control, name: props.name }), currency)
  return (
    <TextField
      placeholder="0"
      {...props}
      inputMode="decimal"
      maxLength={MAX_INPUT_LENGTH}
      style={isProminent && styles.prominent}
      trailing={
        <Text variant="rowTitle" color="textTertiary" maxFontSizeMultiplier={1.3}>
          {amount ? formatMoney(amount, currency) : currency}
        </Text>
      }
    />
  )
}

const styles = StyleSheet.create({
  prominent: { fontFamily: typography.title.fontFamily, fontSize: typography.title.fontSize },
})
