import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/hooks/use-adapters';
import { useToastStore } from '@/hooks/use-toast-store';

export function useShareText(): (text: string) => void {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const showToast = useToastStore((state) => state.showToast);
  return (text) => {
    sharing
      .shareText(text)
      .catch(() => showToast({ message: t('integrations.form.shareError'), tone: 'danger' }));
  };
}
