import type { TFunction } from 'i18next';
import { z } from 'zod';

export const PASSWORD_MIN_LENGTH = 8;
const PASSWORD_MAX_LENGTH = 200;

export function createNewPasswordSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .min(PASSWORD_MIN_LENGTH, t('auth.invitation.passwordTooShort', { count: PASSWORD_MIN_LENGTH }))
    .max(PASSWORD_MAX_LENGTH, t('auth.invitation.passwordTooLong', { count: PASSWORD_MAX_LENGTH }));
}
