import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useDepartmentServices } from '@/hooks/use-department-services';

/** Replaces a sheet's start control while the app is read-only, because the sheet covers the banner. */
export function WorkOfflinePrompt(): ReactElement {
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
      <Button label={t('sync.banner.workOffline')} onPress={writeAccess.unlock} />
    </View>
  );
}
