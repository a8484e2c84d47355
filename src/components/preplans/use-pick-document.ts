import { useTranslation } from 'react-i18next';

import type { PickedDocument } from '@/adapters/document-picker/types';
import type { PreplanKind } from '@/api/generated/types.gen';
import { useAdapters } from '@/hooks/use-adapters';
import { useToastStore } from '@/hooks/use-toast-store';

const MAX_MEGABYTES: Record<PreplanKind, number> = { hydrants: 5, overlay: 5, plan: 25 };
const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Resolves to null when the user cancels, or after telling them why the file cannot be used. */
export function usePickDocument(): (kind: PreplanKind) => Promise<PickedDocument | null> {
  const { t } = useTranslation();
  const { documentPicker } = useAdapters();
  const showToast = useToastStore((state) => state.showToast);

  return async (kind) => {
    try {
      const document = await documentPicker.pickDocument();
      const megabytes = MAX_MEGABYTES[kind];
      if (!document || (document.byteCount ?? 0) <= megabytes * BYTES_PER_MEGABYTE) return document;
      showToast({
        message: t('preplans.tooLarge', { name: document.name, megabytes }),
        tone: 'danger',
      });
    } catch {
      showToast({ message: t('preplans.pickFailed'), tone: 'danger' });
    }
    return null;
  };
}
