import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Template } from '@/api/generated';
import { removeElement } from '@/domain/settings/template-edits';
import { useAdapters } from '@/hooks/use-adapters';
import { useToastStore } from '@/hooks/use-toast-store';

import { useUpdateTemplate } from './use-update-template';

interface ElementEditor {
  /** The edited element's id, or a new one. */
  id: string;
  /** Saves `fields` on the template and closes the sheet. */
  saveFields: (fields: Partial<Template>) => void;
  /** Absent while adding. */
  removeAction?: { label: string; onPress: () => void };
}

export function useElementEditor(
  template: Template,
  kind: 'tasks' | 'benchmarks' | 'checklists',
  element: { id: string; name: string } | undefined,
  onClose: () => void,
): ElementEditor {
  const { t } = useTranslation();
  const { ids } = useAdapters();
  const updateTemplate = useUpdateTemplate(template);
  const showToast = useToastStore((store) => store.showToast);
  const [id] = useState(() => element?.id ?? ids.createId());

  function removeWithUndo(): void {
    const elements: { id: string }[] = template[kind];
    if (!updateTemplate({ [kind]: removeElement(elements, id) })) return;
    onClose();
    showToast({
      message: t('templates.removed', { name: element?.name }),
      action: { label: t('common.undo'), onPress: () => updateTemplate({ [kind]: elements }) },
    });
  }

  return {
    id,
    saveFields: (fields) => {
      if (updateTemplate(fields)) onClose();
    },
    removeAction: element && { label: t('common.remove'), onPress: removeWithUndo },
  };
}
