import { useTranslation } from 'react-i18next';

import type { Template } from '@/api/generated';
import { useQueueSettingsEdit } from '@/hooks/use-queue-settings-edit';

/** The returned function gives false when the edit was not stored. */
export function useUpdateTemplate(template: Template): (fields: Partial<Template>) => boolean {
  const { t } = useTranslation();
  const queueEdit = useQueueSettingsEdit();
  const { id, incidentType, tasks, benchmarks, checklists } = template;
  const summary = t('templates.editSummary', { incidentType });
  const knownElementIds = [...tasks, ...benchmarks, ...checklists].map((element) => element.id);
  return (fields) =>
    queueEdit({ action: 'update', collection: 'templates', id, fields, knownElementIds, summary });
}
