import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { IncidentState } from '@/domain/log/types';
import { normalizeCallSign } from '@/domain/units/call-sign';
import { findActiveUnit } from '@/domain/units/unit-summary';

export const MAX_CALL_SIGN_LENGTH = 40;

/** Two units with one call sign could not be told apart on the radio. */
export function createCallSignSchema(state: IncidentState, t: TFunction): z.ZodString {
  return z
    .string()
    .trim()
    .refine((callSign) => normalizeCallSign(callSign) !== '', t('staffing.callSignRequired'))
    .refine((callSign) => !findActiveUnit(state, callSign), t('staffing.callSignTaken'));
}
