import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Shift } from '@/api/generated';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { getShiftAssignments, listShiftsOnDuty } from '@/domain/shifts/crew-on-duty';
import { useNow } from '@/hooks/use-now';
import { useSettings } from '@/hooks/use-settings';
import { formatDateTime, formatDuration, formatTime } from '@/lib/time';

import { useStaffingSummary } from './use-staffing-summary';

const NO_BREAK_SPACE = '\u00A0';

interface ShiftRowProps {
  shift: Shift;
  hasDivider: boolean;
  onEdit?: () => void;
  onShowCrews: () => void;
}

export function ShiftRow({ shift, hasDivider, onEdit, onShowCrews }: ShiftRowProps): ReactElement {
  const { t } = useTranslation();
  const { platoons, department } = useSettings((settings) => settings);
  const summarizeStaffing = useStaffingSummary();
  const isOnDuty = useNow((now) => listShiftsOnDuty([shift], now).length > 0);
  const { label, start, end, platoonId, assignments } = shift;
  const duration = formatDuration(Date.parse(end) - Date.parse(start)).replace(' 00 min', '');

  return (
    <>
      <ListRow
        icon={CalendarClock}
        title={label}
        subtitle={t('shifts.period', {
          start: formatTime(start, department.timezone),
          end: formatDateTime(end, department.timezone),
          duration: duration.replaceAll(' ', NO_BREAK_SPACE),
        })}
        trailing={isOnDuty ? <Badge label={t('shifts.onDuty')} tone="success" /> : undefined}
        hasDivider={hasDivider}
        onPress={onEdit}
      />
      <ListRow
        icon={Users}
        title={t(
          platoonId && assignments ? 'shifts.staffing.changedCrews' : 'shifts.staffing.crews',
        )}
        subtitle={summarizeStaffing(getShiftAssignments(shift, platoons))}
        onPress={onShowCrews}
      />
    </>
  );
}
