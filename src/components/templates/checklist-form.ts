import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { TemplateChecklist } from '@/api/generated';
import { zChecklistTrigger, zTemplateChecklist } from '@/api/generated/zod.gen';
import { formatRangeError, getMaxLength, withTrim } from '@/components/settings/form-validation';

const { name: nameSchema, items: itemsSchema } = zTemplateChecklist.shape;
const minutesSchema = z.int().min(0).max(999);
const unitCountSchema = minutesSchema.min(1);

/** Holds a value for every trigger kind, so switching between kinds loses nothing that was typed. */
export interface ChecklistFormValues {
  name: string;
  itemText: string;
  kind: TemplateChecklist['trigger']['kind'];
  minutes: number | null;
  unitCount: number | null;
  benchmarkName: string | null;
}

export function toChecklistFormValues(
  checklist: TemplateChecklist | undefined,
): ChecklistFormValues {
  const { kind, value } = checklist?.trigger ?? { kind: 'elapsed', value: '0' };
  return {
    name: checklist?.name ?? '',
    itemText: checklist?.items.join('\n') ?? '',
    kind,
    minutes: kind === 'elapsed' ? Number(value) : 0,
    unitCount: kind === 'unitCount' ? Number(value) : null,
    benchmarkName: kind === 'benchmark' ? value : null,
  };
}

function parseItems(itemText: string): string[] {
  return itemText
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

export function toChecklist(id: string, values: ChecklistFormValues): TemplateChecklist {
  const { name, itemText, kind, minutes, unitCount, benchmarkName } = values;
  const valuesByKind = { elapsed: minutes, unitCount, benchmark: benchmarkName, mayday: '' };
  return {
    id,
    name,
    items: parseItems(itemText),
    trigger: { kind, value: String(valuesByKind[kind]) },
  };
}

export function createChecklistSchema(
  t: TFunction,
): z.ZodType<ChecklistFormValues, ChecklistFormValues> {
  const typedNumberSchema = z.union([z.number(), z.nan(), z.null()]);
  const itemRule = t('templates.checklists.itemRule', {
    maxCount: getMaxLength(itemsSchema),
    maxLength: itemsSchema.element.maxLength,
  });
  return z
    .object({
      name: withTrim(nameSchema),
      itemText: z
        .string()
        .refine((text) => itemsSchema.safeParse(parseItems(text)).success, itemRule),
      kind: zChecklistTrigger.shape.kind,
      minutes: typedNumberSchema,
      unitCount: typedNumberSchema,
      benchmarkName: z.string().nullable(),
    })
    .refine(({ kind, minutes }) => kind !== 'elapsed' || minutesSchema.safeParse(minutes).success, {
      path: ['minutes'],
      error: formatRangeError(t, minutesSchema),
    })
    .refine(
      ({ kind, unitCount }) => kind !== 'unitCount' || unitCountSchema.safeParse(unitCount).success,
      {
        path: ['unitCount'],
        error: formatRangeError(t, unitCountSchema),
      },
    )
    .refine(({ kind, benchmarkName }) => kind !== 'benchmark' || benchmarkName !== null, {
      path: ['benchmarkName'],
      error: t('templates.checklists.benchmarkRequired'),
    });
}
