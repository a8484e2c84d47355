import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import type { FieldValues, Resolver } from 'react-hook-form';
import { z } from 'zod';

/** The server trims before it checks a length, which the generated schemas cannot express. */
export function withTrim<Schema extends z.ZodType<string, string>>(
  schema: Schema,
): z.ZodPipe<z.ZodString, Schema> {
  return z.string().trim().pipe(schema);
}

export function formatRangeError(t: TFunction, schema: z.ZodNumber): string {
  return t('settings.form.range', { min: schema.minValue, max: schema.maxValue });
}

/**
 * Validates with rules from the generated schemas and reports `messages` in place of zod's own.
 * A refinement that has its own message keeps it.
 */
export function createFormResolver<Input extends FieldValues, Output extends FieldValues>(
  t: TFunction,
  schema: z.ZodType<Output, Input>,
  messages: Partial<Record<keyof Input, string>>,
): Resolver<Input, unknown, Output> {
  return zodResolver(schema, {
    error: (issue) =>
      issue.code === 'too_big' && issue.origin === 'string'
        ? t('settings.form.tooLong', { max: issue.maximum })
        : messages[String(issue.path?.[0])],
  });
}

export function getMaxLength(schema: z.ZodArray): number {
  return z.toJSONSchema(schema).maxItems ?? Infinity;
}
