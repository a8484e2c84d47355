import { useCallback } from 'react';

import type { SettingsEdit } from '@/domain/settings/settings-edit';

import { useDepartmentServices } from './use-department-services';
import { useGuardedWrite } from './use-guarded-write';

/** The returned function gives false, after telling the user, when the edit was not stored. */
export function useQueueSettingsEdit(): (edit: SettingsEdit) => boolean {
  const { settings } = useDepartmentServices();
  const runWrite = useGuardedWrite();
  return useCallback(
    (edit) => runWrite(() => settings.queueEdit(edit)) !== null,
    [runWrite, settings],
  );
}
