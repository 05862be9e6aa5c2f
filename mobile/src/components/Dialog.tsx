import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics'
import { createContext, useMemo, useRef, useState, type PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { Button } from './Button'
import type { IconName } from './Icon'
import { Sheet } from './Sheet'
import { Text } from './Text'
import { useRequiredContext } from '@/hooks/useRequiredContext'

interface DialogText {
  title: string
  message?: string
  cancelLabel?: string
}

interface DialogOption<Value> {
  value: Value
  label: string
  icon?: IconName
  isDestructive?: boolean
}

interface Dialogs {
  /** Resolves to the chosen value, or undefined if cancelled, once the dialog has left the screen. */
  chooseOption<Value>(request: DialogText & { options: DialogOption<Value>[] }): Promise<Value | undefined>
  confirmAction(request: DialogText & { confirmLabel: string; isDestructive?: boolean }): Promise<boolean>
}

type DialogRequest = DialogText & { id: number; options: DialogOption<unknown>[]; resolve(value: unknown): void }

const DialogContext = createContext<Dialogs | null>(null)

export function useDialogs(): Dialogs {
  return useRequiredContext(DialogContext, 'DialogContext')
}

/** The navigator gives each screen its own provider, because iOS presents a modal from the screen that holds it. */
export function DialogProvider({ children }: PropsWithChildren) {
  const [request, setRequest] = useState<DialogRequest | null>(null)
  const requestCount = useRef(0)

  const dialogs = useMemo<Dialogs>(() => {
    const chooseOption: Dialogs['chooseOption'] = (details) =>
      new Promise((resolve) => {
        Keyboard.dismiss()
        setRequest({ ...details, id: ++requestCount.current, resolve } as DialogRequest)
      })
    return {
      chooseOption,
      confirmAction: async ({ confirmLabel, isDestructive, ...text }) =>
        (await chooseOption({ ...text, options: [{ value: true, label: confirmLabel, isDestructive }] })) ?? false,
    }
  }, [])

  function finishRequest(value: unknown): void {
    setRequest(null)
    request?.resolve(value)
  }

  return (
    <DialogContext value={dialogs}>
      {children}
      {/* A dialog that follows another can replace it within one render, and must not inherit its hidden state. */}
      {request && <DialogSheet key={request.id} request={request} onFinish={finishRequest} />}
    </DialogContext>
  )
}

function DialogSheet({ request, onFinish }: { request: DialogRequest; onFinish(value: unknown): void }) {
  const { t } = useTranslation()
  const [isVisible, setIsVisible] = useState(true)
  const chosenValue = useRef<unknown>(undefined)
  const defaultVariant = request.options.length === 1 ? 'primary' : 'secondary'

  function closeSheet(value?: unknown): void {
    if (isVisible) chosenValue.current = value
    setIsVisible(false)
  }

  function selectOption({ value, isDestructive }: DialogOption<unknown>): void {
    if (isDestructive) void impactAsync(ImpactFeedbackStyle.Medium)
    closeSheet(value)
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={request.title}
      onClose={() => closeSheet()}
      onHidden={() => onFinish(chosenValue.current)}
    >
      {request.message ? <Text>{request.message}</Text> : null}
      {request.options.map((option) => (
        <Button
          key={option.label}
          label={option.label}
          icon={option.icon}
          variant={option.isDestructive ? 'danger' : defaultVariant}
          onPress={() => selectOption(option)}
        />
      ))}
      <Button
        label={request.cancelLabel ?? t('common.cancel')}
        variant="plain"
        isCompact
        onPress={() => closeSheet()}
      />
    </Sheet>
  )
}
