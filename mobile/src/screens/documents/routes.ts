import { DocumentFormScreen } from './DocumentFormScreen'
import { DocumentScreen } from './DocumentScreen'
import { DocumentsScreen } from './DocumentsScreen'
import type { DocumentCategory } from '@/api/schema'
import type { RecordFilter } from '@/components/ChildCategoryFilter'
import type { ScreenDefinition } from '@/navigation/screenDefinition'

export type DocumentRoutes = {
  Documents: { childId?: string } | undefined
  Document: { documentId: string }
  /** Without `documentId` the form adds a document, and starts from `defaults`. */
  DocumentForm: { documentId?: string; defaults?: RecordFilter<DocumentCategory> }
}

export const documentScreens: ScreenDefinition[] = [
  { name: 'Documents', component: DocumentsScreen, area: 'documents' },
  { name: 'Document', component: DocumentScreen, area: 'documents' },
  { name: 'DocumentForm', component: DocumentFormScreen, area: 'documents', requires: 'edit', isModal: true },
]
