import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Droplet from 'lucide-react-native/icons/droplet';
import FileText from 'lucide-react-native/icons/file-text';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '@/components/settings/settings-group';
import { SettingsScreen } from '@/components/settings/settings-screen';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useSession } from '@/hooks/use-session';

import { DistrictDownload } from './district-download';
import { useOfflineItems } from './use-offline-items';

const ITEM_ICONS = { hydrants: Droplet, plans: FileText, districtMap: MapIcon };

export function OfflineMapSection(): ReactElement {
  const { t } = useTranslation();
  const { mapboxAccessToken } = useSession();
  const items = useOfflineItems();
  return (
    <SettingsScreen isPersonal title={t('map.offline.title')} subtitle={t('map.offline.subtitle')}>
      <SettingsGroup title={t('map.offline.ready')} hint={t('map.offline.readyHint')}>
        {items.map(({ id, label, isStored }, index) => (
          <ListRow
            key={id}
            title={label}
            subtitle={t(`map.offline.uses.${id}`)}
            leading={<IconTile icon={ITEM_ICONS[id]} tone={isStored ? 'accent' : 'neutral'} />}
            trailing={
              <Icon
                as={isStored ? CircleCheck : CircleDashed}
                size={22}
                tone={isStored ? 'success' : 'muted'}
              />
            }
            hasDivider={index > 0}
          />
        ))}
      </SettingsGroup>
      <SettingsGroup
        isPadded
        title={t('map.offline.baseMap')}
        hint={mapboxAccessToken ? t('map.offline.baseMapHint') : undefined}
      >
        <DistrictDownload />
      </SettingsGroup>
    </SettingsScreen>
  );
}
