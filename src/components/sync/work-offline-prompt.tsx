import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useDepartmentServices } from '@/hooks/use-department-services';

interface WorkOfflinePromptProps {
  /** Wraps the tap, for a sheet that puts another control in this one's place. */
  guardTap?: (action: () => void) => void;
}

/** Replaces a sheet's start control while the app is read-only, because the sheet covers the banner. */
export function WorkOfflinePrompt({ guardTap }: WorkOfflinePromptProps): ReactElement {
  const { t } = useTranslation();
  const { writeAccess } = useDepartmentServices();
  return (
    <View className="gap-3">
      <Banner
        tone="warning"
        icon={CloudOff}
        title={t('sync.prompt.title')}
        description={t('sync.prompt.description')}
      />
      <Button
        label={t('sync.banner.workOffline')}
        onPress={() => (guardTap ? guardTap(writeAccess.unlock) : writeAccess.unlock())}
      />
    </View>
  );
}
