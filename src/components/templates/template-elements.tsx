import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Template, TemplateBenchmark, TemplateChecklist, TemplateTask } from '@/api/generated';
import { zTemplate } from '@/api/generated/zod.gen';
import { getMaxLength } from '@/components/settings/form-validation';
import { Badge } from '@/components/ui/badge';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

import { BenchmarkSheet } from './benchmark-sheet';
import { ChecklistSheet } from './checklist-sheet';
import { ElementList } from './element-list';
import { TaskSheet } from './task-sheet';
import { useUpdateTemplate } from './use-update-template';

const MAX_COUNTS = {
  tasks: getMaxLength(zTemplate.shape.tasks),
  benchmarks: getMaxLength(zTemplate.shape.benchmarks),
  checklists: getMaxLength(zTemplate.shape.checklists),
};

type Editor =
  | { kind: 'task'; task?: TemplateTask }
  | { kind: 'benchmark'; benchmark?: TemplateBenchmark }
  | { kind: 'checklist'; checklist?: TemplateChecklist }
  | { kind: 'checklistItems'; checklist: TemplateChecklist };

interface TemplateElementsProps {
  template: Template;
}

export function TemplateElements({ template }: TemplateElementsProps): ReactElement {
  const { t } = useTranslation();
  const updateTemplate = useUpdateTemplate(template);
  const [editor, setEditor] = useState<Editor | null>(null);
  const sheetProps = { template, onClose: () => setEditor(null) };

  function describeChecklist({ trigger, items }: TemplateChecklist): { subtitle: string } {
    const isAtStart = trigger.kind === 'elapsed' && Number(trigger.value) === 0;
    const triggerText = t(`templates.checklists.opens.${isAtStart ? 'start' : trigger.kind}`, {
      value: trigger.value,
    });
    const itemText = t('templates.checklists.itemCount', { count: items.length });
    return { subtitle: `${triggerText} · ${itemText}` };
  }

  return (
    <>
      <ElementList
        kind="tasks"
        elements={template.tasks}
        maxCount={MAX_COUNTS.tasks}
        describeElement={({ riskLevel, isRit }) => ({
          subtitle: isRit ? t('templates.tasks.rit') : undefined,
          trailing: riskLevel === 'high' && (
            <Badge label={t('templates.tasks.highRisk')} tone="danger" icon={TriangleAlert} />
          ),
        })}
        onEdit={(task) => setEditor({ kind: 'task', task })}
        onReorder={(tasks) => updateTemplate({ tasks })}
      />
      <ElementList
        kind="benchmarks"
        elements={template.benchmarks}
        maxCount={MAX_COUNTS.benchmarks}
        describeElement={({ nerisCode }) => ({
          trailing: nerisCode && <Badge label={t('templates.benchmarks.neris')} />,
        })}
        onEdit={(benchmark) => setEditor({ kind: 'benchmark', benchmark })}
        onReorder={(benchmarks) => updateTemplate({ benchmarks })}
      />
      <ElementList
        kind="checklists"
        elements={template.checklists}
        maxCount={MAX_COUNTS.checklists}
        describeElement={describeChecklist}
        onEdit={(checklist) => setEditor({ kind: 'checklist', checklist })}
        onView={(checklist) => setEditor({ kind: 'checklistItems', checklist })}
        onReorder={(checklists) => updateTemplate({ checklists })}
      />
      {editor?.kind === 'task' && <TaskSheet task={editor.task} {...sheetProps} />}
      {editor?.kind === 'benchmark' && (
        <BenchmarkSheet benchmark={editor.benchmark} {...sheetProps} />
      )}
      {editor?.kind === 'checklist' && (
        <ChecklistSheet checklist={editor.checklist} {...sheetProps} />
      )}
      {editor?.kind === 'checklistItems' && (
        <Sheet
          title={editor.checklist.name}
          {...describeChecklist(editor.checklist)}
          onClose={sheetProps.onClose}
        >
          {editor.checklist.items.map((item, index) => (
            <Text key={index}>{item}</Text>
          ))}
        </Sheet>
      )}
    </>
  );
}
