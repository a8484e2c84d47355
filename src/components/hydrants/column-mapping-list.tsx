import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ColumnMapping, HydrantPreview } from '@/api/generated/types.gen';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Pressable } from '@/components/ui/pressable';
import { SectionLabel } from '@/components/ui/section-label';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

type MappedField = keyof ColumnMapping;

const FIELDS: MappedField[] = ['lat', 'lon', 'gpm', 'label', 'address', 'status', 'comments'];
const REQUIRED_FIELDS: MappedField[] = ['lat', 'lon', 'gpm'];

function listColumnNames(mapping: ColumnMapping, field: MappedField): string[] {
  return [mapping[field] ?? []].flat();
}

interface ColumnMappingListProps {
  columns: HydrantPreview['columns'];
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

/** Shows which column of the file fills each hydrant field, and lets the admin change it. */
export function ColumnMappingList({
  columns,
  mapping,
  onChange,
}: ColumnMappingListProps): ReactElement {
  const { t } = useTranslation();
  const [editedField, setEditedField] = useState<MappedField | null>(null);

  function selectColumn(field: MappedField, name: string | null): void {
    onChange({ ...mapping, [field]: field === 'comments' ? [name ?? []].flat() : name });
    setEditedField(null);
  }

  function renderField(field: MappedField, index: number): ReactElement {
    const names = listColumnNames(mapping, field);
    const label = t(`hydrants.fields.${field}`);
    const value = names.join(', ') || t('hydrants.import.noColumn');
    const emptyTone = REQUIRED_FIELDS.includes(field) ? 'danger' : 'muted';
    return (
      <Pressable
        key={field}
        aria-label={`${label}: ${value}`}
        className={`min-h-13 flex-row items-center gap-3 px-4 py-1 ${index > 0 ? 'border-t border-outline' : ''}`}
        onPress={() => setEditedField(field)}
      >
        <Text className="min-w-[30%] font-semibold">{label}</Text>
        <View className="flex-1">
          <Text tone={names.length > 0 ? 'default' : emptyTone} numberOfLines={1}>
            {value}
          </Text>
          {columns
            .filter(({ name, example }) => name === names[0] && example)
            .map(({ name, example }) => (
              <Text key={name} variant="caption" tone="muted" numberOfLines={1}>
                {example}
              </Text>
            ))}
        </View>
        <Icon as={ChevronRight} tone="muted" />
      </Pressable>
    );
  }

  return (
    <View className="gap-2">
      <SectionLabel>{t('hydrants.import.columns')}</SectionLabel>
      <Card className="p-0">{FIELDS.map(renderField)}</Card>
      {editedField && (
        <Sheet
          size="sm"
          title={t(`hydrants.fields.${editedField}`)}
          subtitle={t('hydrants.import.chooseColumn')}
          onClose={() => setEditedField(null)}
        >
          <Card className="p-0">
            <ListRow
              title={t('hydrants.import.noColumn')}
              tone="muted"
              trailing={null}
              onPress={() => selectColumn(editedField, null)}
            />
            {columns.map(({ name, example }) => {
              const isSelected = listColumnNames(mapping, editedField).includes(name);
              return (
                <ListRow
                  key={name}
                  hasDivider
                  title={name}
                  subtitle={example}
                  isSelected={isSelected}
                  trailing={isSelected ? <Icon as={Check} tone="accent" /> : null}
                  onPress={() => selectColumn(editedField, name)}
                />
              );
            })}
          </Card>
        </Sheet>
      )}
    </View>
  );
}
