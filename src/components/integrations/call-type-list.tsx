import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CallTypeMapping } from '@/api/generated/types.gen';
import { CATEGORY_ICONS } from '@/components/incidents/category-icons';
import { useActiveTemplates } from '@/components/incidents/use-active-templates';
import { SettingsGroup } from '@/components/settings/settings-group';
import { Badge } from '@/components/ui/badge';
import { SearchInput } from '@/components/ui/input/search-input';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-is-online';

import { CallTypeSheet } from './call-type-sheet';

/** A CAD can have hundreds of call types. Past this many, the list is searched. */
const MAX_VISIBLE_ROWS = 12;

interface CallTypeListProps {
  callTypes: CallTypeMapping[];
}

export function CallTypeList({ callTypes }: CallTypeListProps): ReactElement {
  const { t } = useTranslation();
  const isDisabled = !useIsOnline();
  const templates = useActiveTemplates();
  const [search, setSearch] = useState('');
  const [form, setForm] = useState<{ mapping?: CallTypeMapping } | null>(null);

  const rows = callTypes
    .filter(({ callType }) => callType.includes(search.trim().toUpperCase()))
    .map((mapping) => ({
      mapping,
      template: templates.find(({ id }) => id === mapping.templateId),
    }));
  // Call types with no template come first, because they are the ones to act on.
  const sortedRows = [
    ...rows.filter(({ template }) => !template),
    ...rows.filter(({ template }) => template),
  ];
  const hiddenCount = rows.length - MAX_VISIBLE_ROWS;

  return (
    <SettingsGroup
      title={t('integrations.callTypes.title')}
      hint={t('integrations.callTypes.hint')}
    >
      <ListRow
        icon={Plus}
        tone="accent"
        title={t('integrations.callTypes.add')}
        trailing={null}
        isDisabled={isDisabled}
        onPress={() => setForm({})}
      />
      {(callTypes.length > MAX_VISIBLE_ROWS || search !== '') && (
        <View className="border-t border-outline p-3">
          <SearchInput
            label={t('integrations.callTypes.search')}
            value={search}
            onChangeText={setSearch}
          />
        </View>
      )}
      {sortedRows.slice(0, MAX_VISIBLE_ROWS).map(({ mapping, template }) => (
        <ListRow
          key={mapping.callType}
          title={mapping.callType}
          trailing={
            <Badge
              label={template?.incidentType ?? t('integrations.callTypes.askCommander')}
              icon={template && CATEGORY_ICONS[template.category]}
              tone={template ? 'neutral' : 'warning'}
              className="max-w-[50%]"
            />
          }
          hasDivider
          isDisabled={isDisabled}
          onPress={() => setForm({ mapping })}
        />
      ))}
      {hiddenCount > 0 && (
        <Text variant="detail" tone="muted" className="border-t border-outline px-4 py-3">
          {t('integrations.callTypes.more', { count: hiddenCount })}
        </Text>
      )}
      {form && <CallTypeSheet mapping={form.mapping} onClose={() => setForm(null)} />}
    </SettingsGroup>
  );
}
