import Handshake from 'lucide-react-native/icons/handshake';
import Package from 'lucide-react-native/icons/package';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { InventoryItem, PartnerItem } from '@/api/generated';
import { EmptyState } from '@/components/common/empty-state';
import { NoMatches } from '@/components/settings/no-matches';
import { RecordList } from '@/components/settings/record-list';
import { SettingsScreen } from '@/components/settings/settings-screen';
import { IconTile } from '@/components/ui/icon-tile';
import { SearchInput } from '@/components/ui/input/search-input';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { filterBySearch, sortByName } from '@/domain/settings/search-records';
import { useIsAdmin } from '@/hooks/use-is-admin';
import { useSettings } from '@/hooks/use-settings';

import { InventoryItemSheet } from './inventory-item-sheet';

type ListedItem = InventoryItem | PartnerItem;

export function InventorySection(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const { inventoryItems, partners, partnerItems } = useSettings((settings) => settings);
  const [search, setSearch] = useState('');
  const [editor, setEditor] = useState<{ item?: InventoryItem } | null>(null);
  const hasItems = inventoryItems.length + partnerItems.length > 0;

  const selectItems = (items: readonly ListedItem[]): ListedItem[] =>
    sortByName(
      filterBySearch(items, search, ({ name }) => name),
      ({ name }) => name,
    );

  function renderItem(item: ListedItem): ReactElement {
    const ownItem = 'sharedWithDepartmentIds' in item ? item : undefined;
    const partnerNames = partners
      .filter(({ departmentId }) => ownItem?.sharedWithDepartmentIds.includes(departmentId))
      .map(({ name }) => name);
    return (
      <ListRow
        title={item.name}
        subtitle={
          partnerNames.length > 0
            ? t('inventory.sharedWith', { names: partnerNames.join(', ') })
            : undefined
        }
        leading={
          <IconTile
            icon={ownItem ? Package : Handshake}
            tone={partnerNames.length > 0 ? 'accent' : 'neutral'}
          />
        }
        trailing={
          <Text variant="heading" isTabular tone={item.qty === 0 ? 'muted' : 'default'}>
            {t('inventory.quantity', { qty: item.qty })}
          </Text>
        }
        onPress={isAdmin && ownItem ? () => setEditor({ item: ownItem }) : undefined}
      />
    );
  }

  return (
    <SettingsScreen
      title={t('inventory.title')}
      action={{ label: t('inventory.add'), onPress: () => setEditor({}) }}
      isScrollable={false}
    >
      <RecordList
        filter={search}
        toolbar={
          hasItems && (
            <SearchInput label={t('inventory.search')} value={search} onChangeText={setSearch} />
          )
        }
        groups={[
          { title: t('inventory.ownGroup'), records: selectItems(inventoryItems) },
          ...partners.map(({ name, departmentId }) => ({
            title: t('inventory.partnerGroup', { name }),
            records: selectItems(partnerItems.filter((item) => item.departmentId === departmentId)),
          })),
        ]}
        renderRecord={renderItem}
        emptyState={
          hasItems ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon={Package}
              title={t('inventory.empty.title')}
              description={t('inventory.empty.description')}
            />
          )
        }
      />
      {editor && <InventoryItemSheet item={editor.item} onClose={() => setEditor(null)} />}
    </SettingsScreen>
  );
}
