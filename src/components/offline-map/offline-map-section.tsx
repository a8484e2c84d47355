import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '@/components/settings/settings-group';
import { SettingsScreen } from '@/components/settings/settings-screen';

import { DistrictDownload } from './district-download';
import { OfflineItemList } from './offline-item-list';

export function OfflineMapSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingsScreen isPersonal title={t('map.offline.title')} subtitle={t('map.offline.subtitle')}>
      <SettingsGroup isPadded title={t('map.offline.ready')} hint={t('map.offline.readyHint')}>
        <OfflineItemList />
      </SettingsGroup>
      <SettingsGroup isPadded title={t('map.offline.baseMap')} hint={t('map.offline.baseMapHint')}>
        <DistrictDownload />
      </SettingsGroup>
    </SettingsScreen>
  );
}
