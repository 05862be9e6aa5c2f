import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'

import { ApiError, getErrorMessage } from '@/api/errors'
import { useDialogs } from '@/components/Dialog'
import { PermissionDeniedError } from '@/services/devicePermissions'

/** Returns the function that explains why picking failed. For a denied permission it links to Settings. */
export function useDeviceErrorHandler(): (error: unknown) => Promise<void> {
  const { t } = useTranslation()
  const { confirmAction, chooseOption } = useDialogs()

  return async (error) => {
    if (!(error instanceof PermissionDeniedError)) {
      const message = error instanceof ApiError ? getErrorMessage(error) : t('files.pickFailedMessage')
      await chooseOption({ title: t('files.pickFailedTitle'), message, options: [], cancelLabel: t('common.close') })
      return
    }
    const opensSettings = await confirmAction({
      title: t(`files.denied.${error.permission}.title`),
      message: t(`files.denied.${error.permission}.message`),
      confirmLabel: t('files.openSettings'),
      cancelLabel: t(`files.denied.${error.permission}.alternative`),
    })
    if (opensSettings) await Linking.openSettings()
  }
}
