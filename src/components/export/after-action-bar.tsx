import { useRouter } from 'expo-router';
import FileOutput from 'lucide-react-native/icons/file-output';
import History from 'lucide-react-native/icons/history';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useLayout } from '@/hooks/use-layout';

import { ExportSheet } from './export-sheet';

/** Puts the two things that people open a closed incident for one tap away. */
export function AfterActionBar(): ReactElement | null {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const router = useRouter();
  const { id, status } = useIncidentState(({ incident }) => incident);
  const [isExportOpen, setIsExportOpen] = useState(false);
  if (status !== 'closed') return null;

  const buttonClassName = isTablet ? 'min-w-48' : 'flex-1';
  return (
    <View className="flex-row justify-end gap-3 border-t border-outline bg-surface px-4 py-2.5">
      <Button
        label={t('replay.title')}
        icon={History}
        variant="secondary"
        className={buttonClassName}
        onPress={() => router.push(`/incidents/${id}/replay`)}
      />
      <Button
        label={t('export.title')}
        icon={FileOutput}
        className={buttonClassName}
        onPress={() => setIsExportOpen(true)}
      />
      {isExportOpen && <ExportSheet onClose={() => setIsExportOpen(false)} />}
    </View>
  );
}
