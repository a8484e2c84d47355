import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ListFilter from 'lucide-react-native/icons/list-filter';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { useDashboard } from '@/components/dashboard/dashboard-context';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { SectionLabel } from '@/components/ui/section-label';
import type { EntryGroup } from '@/domain/log/entry-kinds';
import { ENTRY_GROUPS, listLogItems, type LogItem } from '@/domain/notes/log-items';
import { deleteNote } from '@/domain/notes/notes';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useLayout } from '@/hooks/use-layout';
import { useRunCommand } from '@/hooks/use-run-command';
import { useSession } from '@/hooks/use-session';
import { formatDate } from '@/lib/time';

import { AddNoteSheet } from './add-note-sheet';
import { LogFilter } from './log-filter';
import { LogRow } from './log-row';

const TOP_THRESHOLD = 24;

export function LogTab(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { mode } = useDashboard();
  const { member, department } = useSession();
  const runCommand = useRunCommand();
  const isReadOnly = useIsReadOnly();
  const isClosed = useIncidentState(({ incident }) => incident.status === 'closed');
  const items = useIncidentState(listLogItems);
  const [selectedGroup, setSelectedGroup] = useState<EntryGroup | null>(null);
  const [isAddingNote, setIsAddingNote] = useState(false);
  const [deletingEntryId, setDeletingEntryId] = useState<string | null>(null);

  // New entries appear while the list is at its top, and never move a list that is being read.
  const [isAtTop, setIsAtTop] = useState(true);
  const listRef = useRef<FlashListRef<LogItem>>(null);

  // A replay can rewind to before the selected group's first entry, so that group stays listed.
  const groups = useMemo(
    () =>
      ENTRY_GROUPS.filter(
        (group) => group === selectedGroup || items.some((item) => item.group === group),
      ),
    [items, selectedGroup],
  );
  const visibleItems = useMemo(
    () => (selectedGroup ? items.filter(({ group }) => group === selectedGroup) : items),
    [items, selectedGroup],
  );
  const AddNoteButton = isTablet ? Button : IconButton;
  const canDeleteNotes = mode === 'live' && (!isReadOnly || isClosed);

  function showGroup(group: EntryGroup | null): void {
    setSelectedGroup(group);
    setIsAtTop(true);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function startNote(): void {
    showGroup(selectedGroup === 'notes' ? 'notes' : null);
    setIsAddingNote(true);
  }

  function renderItem({ item, index }: { item: LogItem; index: number }): ReactElement {
    const { entry, withdrawal } = item;
    const date = formatDate(entry.at, department.timezone);
    const newerItem = visibleItems[index - 1];
    const isNewDate = !newerItem || formatDate(newerItem.entry.at, department.timezone) !== date;
    const isOwnNote = entry.kind === 'note' && entry.memberId === member.id && !withdrawal;
    return (
      <View className={index > 0 ? 'border-t border-outline' : undefined}>
        {isNewDate && (
          <SectionLabel
            className={`border-b border-outline bg-surface-raised py-2 ${isTablet ? 'px-4' : 'px-3'}`}
          >
            {date}
          </SectionLabel>
        )}
        <LogRow
          item={item}
          onDelete={canDeleteNotes && isOwnNote ? () => setDeletingEntryId(entry.id) : undefined}
        />
      </View>
    );
  }

  return (
    <View className={isTablet ? 'flex-1 gap-3 p-4' : 'flex-1 gap-3 p-3'}>
      <View className="flex-row items-center gap-3">
        <LogFilter groups={groups} selectedGroup={selectedGroup} onSelect={showGroup} />
        {!isReadOnly && (
          <AddNoteButton
            variant="primary"
            icon={MessageSquarePlus}
            label={t('log.addNote')}
            onPress={startNote}
          />
        )}
      </View>
      <Card className="flex-1 p-0">
        <FlashList
          ref={listRef}
          data={visibleItems}
          keyExtractor={({ entry }) => entry.id}
          renderItem={renderItem}
          contentContainerStyle={{ flexGrow: 1 }}
          ListEmptyComponent={<EmptyState icon={ListFilter} title={t('log.filter.empty')} />}
          maintainVisibleContentPosition={{ disabled: isAtTop }}
          onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y < TOP_THRESHOLD)}
        />
      </Card>
      {isAddingNote && <AddNoteSheet onClose={() => setIsAddingNote(false)} />}
      {deletingEntryId !== null && (
        <ConfirmSheet
          isDestructive
          title={t('log.deleteNote.title')}
          message={t('log.deleteNote.message')}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            runCommand(deleteNote, { entryId: deletingEntryId }, { isAllowedWhenClosed: true });
            setDeletingEntryId(null);
          }}
          onClose={() => setDeletingEntryId(null)}
        />
      )}
    </View>
  );
}
