import { type ReactElement, useState } from 'react';

import type { PickedDocument } from '@/adapters/document-picker/types';
import type { Preplan, PreplanKind } from '@/api/generated/types.gen';
import { HydrantImportSheet } from '@/components/hydrants/hydrant-import-sheet';
import { useAdapters } from '@/hooks/use-adapters';

import { PreplanUploadSheet } from './preplan-upload-sheet';
import { usePickDocument } from './use-pick-document';

interface PendingUpload {
  /** Differs for every picked file, even one with the same name. */
  id: string;
  kind: PreplanKind;
  document: PickedDocument;
  replacedPreplan?: Preplan;
}

interface UploadFlow {
  /** Opens the document picker, and resolves when it has closed. */
  startUpload: (kind: PreplanKind, replacedPreplan?: Preplan) => Promise<void>;
  /** The sheet for the picked file; the screen renders it. */
  uploadSheet: ReactElement | null;
}

export function useUploadFlow(): UploadFlow {
  const { ids } = useAdapters();
  const pickDocument = usePickDocument();
  const [pendingUpload, setPendingUpload] = useState<PendingUpload | null>(null);

  async function startUpload(kind: PreplanKind, replacedPreplan?: Preplan): Promise<void> {
    const document = await pickDocument(kind);
    if (document) setPendingUpload({ id: ids.createId(), kind, document, replacedPreplan });
  }

  if (!pendingUpload) return { startUpload, uploadSheet: null };

  const { id, kind, document, replacedPreplan } = pendingUpload;
  const sheetProps = {
    document,
    replacedPreplan,
    onChooseFile: () => void startUpload(kind, replacedPreplan),
    onClose: () => setPendingUpload(null),
  };
  const uploadSheet =
    kind === 'hydrants' ? (
      <HydrantImportSheet key={id} uploadId={id} {...sheetProps} />
    ) : (
      <PreplanUploadSheet kind={kind} {...sheetProps} />
    );
  return { startUpload, uploadSheet };
}
