import { FlashList, type FlashListProps } from '@shopify/flash-list'

import { useScrollProps, type ScrollOptions } from './useScrollProps'

type ScreenListProps<Item> = Omit<FlashListProps<Item>, 'onRefresh'> & ScrollOptions

/** A virtualized list with a screen's padding. */
export function ScreenList<Item>({ onRefresh, hasFloatingButton, ...listProps }: ScreenListProps<Item>) {
  return (
    <FlashList
      {...useScrollProps({ onRefresh, hasFloatingButton })}
      keyboardDismissMode="on-drag"
      // By default a record that is inserted at the top would be added out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  )
}
