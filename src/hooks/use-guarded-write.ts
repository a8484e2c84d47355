import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { StorageWriteError } from '@/services/storage/versioned-storage';

import { useAdapters } from './use-adapters';
import { useToastStore } from './use-toast-store';

type RunWrite = <Result>(write: () => Result) => Result | null;

/** Returns a function that runs `write`, or tells the user that nothing was saved and gives null. */
export function useGuardedWrite(): RunWrite {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const showToast = useToastStore((state) => state.showToast);

  return useCallback<RunWrite>(
    (write) => {
      try {
        return write();
      } catch (error) {
        const isStorageError = error instanceof StorageWriteError;
        // An exception that escapes a press handler ends the app in a release build.
        if (!isStorageError) console.error('Write failed', error);
        haptics.play('error');
        const message = t(isStorageError ? 'sync.toast.storageFull' : 'sync.toast.writeFailed');
        showToast({ message, tone: 'danger' });
        return null;
      }
    },
    [haptics, showToast, t],
  );
}
