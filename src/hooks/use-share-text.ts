import { useTranslation } from 'react-i18next';

import { useAdapters } from './use-adapters';
import { useToastStore } from './use-toast-store';

/** Returns a function that opens the system's share sheet, and tells the user if it fails. */
export function useShareText(): (text: string) => void {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const showToast = useToastStore((state) => state.showToast);
  return (text) => {
    sharing
      .shareText(text)
      .catch(() => showToast({ message: t('common.errors.share'), tone: 'danger' }));
  };
}
