import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { useScreenPadding } from '@/components/common/screen';
import { SectionLabel } from '@/components/ui/section-label';

import { useScrollReset } from './use-scroll-reset';

const rowStyle = tva({
  base: 'overflow-hidden border-x border-b border-outline bg-surface',
  variants: {
    isFirst: { true: 'rounded-t-card border-t' },
    isLast: { true: 'mb-4 rounded-b-card' },
  },
});

export interface RecordGroup<Item> {
  title: string;
  records: readonly Item[];
}

type Row<Item> =
  | { type: 'title'; key: string; title: string }
  | { type: 'record'; key: string; record: Item; isFirst: boolean; isLast: boolean };

function buildRows<Item extends { id: string | number }>(
  groups: readonly RecordGroup<Item>[],
): Row<Item>[] {
  return groups
    .filter(({ records }) => records.length > 0)
    .flatMap(({ title, records }): Row<Item>[] => [
      { type: 'title', key: `title-${records[0]?.id}`, title },
      ...records.map((record, index) => ({
        type: 'record' as const,
        key: String(record.id),
        record,
        isFirst: index === 0,
        isLast: index === records.length - 1,
      })),
    ]);
}

/**
 * FlashList estimates a height per type and keeps an estimate that is within 1 pt, so the first
 * row's top border would leave a 1 pt gap under every other row of its type.
 */
function getRowType<Item>(row: Row<Item>): string {
  if (row.type === 'title') return 'title';
  if (row.isLast) return 'last';
  return row.isFirst ? 'first' : 'middle';
}

interface RecordListProps<Item> {
  groups: readonly RecordGroup<Item>[];
  renderRecord: (record: Item) => ReactElement;
  /** Stays above the list, such as a search field. */
  toolbar?: ReactElement | false;
  /** The current search or filter. The list returns to the top when it changes. */
  filter?: string;
  emptyState: ReactElement;
  footer?: ReactElement | null;
}

/** A virtualized list drawn as one titled card a group. Empty groups are omitted. */
export function RecordList<Item extends { id: string | number }>({
  groups,
  renderRecord,
  toolbar,
  filter,
  emptyState,
  footer,
}: RecordListProps<Item>): ReactElement {
  const paddingHorizontal = useScreenPadding();
  const listRef = useScrollReset<Row<Item>>(filter);
  return (
    <>
      {toolbar && (
        <View className="gap-3 pb-3" style={{ paddingHorizontal }}>
          {toolbar}
        </View>
      )}
      <FlashList
        ref={listRef}
        data={buildRows(groups)}
        keyExtractor={(row) => row.key}
        getItemType={getRowType}
        renderItem={({ item: row }) =>
          row.type === 'title' ? (
            <SectionLabel className="pb-2 pt-1">{row.title}</SectionLabel>
          ) : (
            <View className={rowStyle({ isFirst: row.isFirst, isLast: row.isLast })}>
              {renderRecord(row.record)}
            </View>
          )
        }
        ListEmptyComponent={emptyState}
        ListFooterComponent={footer}
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal, paddingBottom: 8 }}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
      />
    </>
  );
}
