import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogEntry } from '@/api/generated/types.gen';
import type { Command } from '@/domain/log/types';
import { isUndoable, undoEntry } from '@/domain/log/undo-entry';

import type { RunCommand } from './incident-context';
import { useAdapters } from './use-adapters';
import { useDepartmentServices } from './use-department-services';
import { useGuardedWrite } from './use-guarded-write';
import { useToastStore } from './use-toast-store';

/** The write path with its feedback. Under an `IncidentProvider`, use `useRunCommand`. */
export function useCommandRunner(incidentId: string): RunCommand {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { incidents, writeAccess, writer } = useDepartmentServices();
  const showToast = useToastStore((state) => state.showToast);
  const runWrite = useGuardedWrite();

  return useMemo(() => {
    function getReadOnlyMessage(isAllowedWhenClosed: boolean): string | null {
      const incident = incidents.loadState(incidentId)?.incident;
      if (!incident) return t('sync.toast.incidentDeleted');
      if (incident.status === 'closed' && !isAllowedWhenClosed) return t('sync.toast.closed');
      return writeAccess.canWrite(incidentId) ? null : t('sync.toast.readOnly');
    }

    function showEntryToast(entry: LogEntry): void {
      const undo = { label: t('common.undo'), onPress: () => runCommand(undoOrExplain, entry.id) };
      const canUndo = isUndoable(entry) && getReadOnlyMessage(false) === null;
      showToast({ message: entry.text, action: canUndo ? undo : undefined });
    }

    const undoOrExplain: Command<string> = (state, entryId, context) => {
      const draft = undoEntry(state, { entryId }, context);
      if (!draft) showToast({ message: t('sync.toast.changedSince'), tone: 'danger' });
      return draft;
    };

    const runCommand: RunCommand = (command, input, options = {}) => {
      const { hasToast = true, isAllowedWhenClosed = false } = options;
      const readOnlyMessage = getReadOnlyMessage(isAllowedWhenClosed);
      if (readOnlyMessage) {
        showToast({ message: readOnlyMessage, tone: 'danger' });
        return null;
      }
      const entry = runWrite(() => writer.runCommand(incidentId, command, input));
      if (entry) haptics.play('success');
      if (entry && hasToast) showEntryToast(entry);
      return entry;
    };

    return runCommand;
  }, [haptics, incidentId, incidents, runWrite, showToast, t, writeAccess, writer]);
}
