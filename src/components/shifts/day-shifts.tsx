import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Shift } from '@/api/generated';
import { SettingsGroup } from '@/components/settings/settings-group';
import { ListRow } from '@/components/ui/list-row';
import { getShiftAssignments } from '@/domain/shifts/crew-on-duty';
import { useIsAdmin } from '@/hooks/use-is-admin';
import { useQueueSettingsEdit } from '@/hooks/use-queue-settings-edit';
import { useSettings } from '@/hooks/use-settings';
import { formatCalendarDate } from '@/lib/calendar-date';

import { ShiftRow } from './shift-row';
import { ShiftSheet } from './shift-sheet';
import { StaffingSheet } from './staffing-sheet';

interface DayShiftsProps {
  date: string;
  shifts: readonly Shift[];
}

export function DayShifts({ date, shifts }: DayShiftsProps): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const queueEdit = useQueueSettingsEdit();
  const platoons = useSettings((settings) => settings.platoons);
  const [editor, setEditor] = useState<{ shift?: Shift } | null>(null);
  const [staffedShift, setStaffedShift] = useState<Shift | null>(null);
  const dateText = formatCalendarDate(date, 'EEEE, MMMM d');

  function saveAssignments({ id, label }: Shift, assignments: Shift['assignments']): void {
    const summary = t('shifts.editSummary', { label, date });
    if (
      queueEdit({ action: 'update', collection: 'shifts', id, fields: { assignments }, summary })
    ) {
      setStaffedShift(null);
    }
  }

  return (
    <SettingsGroup title={dateText}>
      {shifts.length === 0 && <ListRow title={t('shifts.noShift')} tone="muted" />}
      {shifts.map((shift, index) => (
        <ShiftRow
          key={shift.id}
          shift={shift}
          hasDivider={index > 0}
          onEdit={isAdmin ? () => setEditor({ shift }) : undefined}
          onShowCrews={() => setStaffedShift(shift)}
        />
      ))}
      {isAdmin && (
        <ListRow
          icon={Plus}
          title={t('shifts.add')}
          tone="accent"
          trailing={null}
          hasDivider
          onPress={() => setEditor({})}
        />
      )}
      {editor && <ShiftSheet shift={editor.shift} date={date} onClose={() => setEditor(null)} />}
      {staffedShift && (
        <StaffingSheet
          title={t('shifts.staffing.title', { label: staffedShift.label })}
          subtitle={t('shifts.staffing.shiftOnly', { date: dateText })}
          initialAssignments={getShiftAssignments(staffedShift, platoons)}
          onSave={(assignments) => saveAssignments(staffedShift, assignments)}
          onReset={
            staffedShift.platoonId && staffedShift.assignments
              ? () => saveAssignments(staffedShift, null)
              : undefined
          }
          onClose={() => setStaffedShift(null)}
        />
      )}
    </SettingsGroup>
  );
}
