import { useTranslation } from 'react-i18next';

import type { ShiftAssignment } from '@/api/generated';
import { useFindActiveMembers } from '@/components/roster/use-roster';

/** Returns a function that words assignments as "12 members on duty". */
export function useStaffingSummary(): (assignments: readonly ShiftAssignment[]) => string {
  const { t } = useTranslation();
  const findActiveMembers = useFindActiveMembers();
  return (assignments) => {
    const count = findActiveMembers(assignments.map(({ memberId }) => memberId)).length;
    return count === 0
      ? t('shifts.staffing.defaultCrews')
      : t('shifts.staffing.memberCount', { count });
  };
}
