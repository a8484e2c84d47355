import { z } from 'zod';

/** Lowercased, as PostgreSQL returns it, so that ids compare equal as strings. */
export const idSchema = z.uuid().toLowerCase();

/** An ISO 8601 time with `Z` or an offset, within the years that every layer can represent. */
export const timeSchema = z.iso
  .datetime({ offset: true })
  .refine((time) => Date.parse(time) >= 0 && Date.parse(time) < Date.UTC(9999, 0), {
    error: 'must be a time from 1970 to 9998',
  });

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

/** Returns false for text that PostgreSQL cannot store: NUL or an unpaired surrogate. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/\p{Surrogate}/u.test(text);
}

/** Trimmed text of up to `maxLength` characters. Add `.min(1)` to require a value. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(isStorableText, 'must not contain NUL or unpaired surrogates');
}
