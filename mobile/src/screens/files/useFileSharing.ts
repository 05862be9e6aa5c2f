import type { Area } from '@/api/areas'
import type { MimeType } from '@/api/schema'
import { showErrorToast } from '@/components/Toast'
import { useAction, type Action } from '@/hooks/useAction'
import { useServices } from '@/services/context'
import { useMembership } from '@/sync/contexts'
import { buildFilename } from '@/utils/files'

export interface NamedFile {
  fileUrl: string
  title: string
  mimeType: MimeType
}

/** Opens the system's share sheet for a file, which the recipient sees under its title. */
export function useFileSharing(area: Area): Action<[NamedFile]> {
  const { files } = useMembership()
  const { sharing } = useServices()
  return useAction(({ fileUrl, title, mimeType }: NamedFile) =>
    files
      .loadNamedFile(area, fileUrl, buildFilename(title, mimeType))
      .then((uri) => sharing.shareFile(uri, mimeType))
      .catch(showErrorToast)
  )
}
