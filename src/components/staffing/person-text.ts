import type { TFunction } from 'i18next';

import type { Person } from '@/domain/units/types';
import { formatMemberName } from '@/lib/member-name';

export const MAX_NAME_LENGTH = 80;

/** "Capt Ortiz", or "Unnamed" for a person who is only counted. */
export function getPersonLabel({ name, rank }: Person, t: TFunction): string {
  return name ? formatMemberName({ name, rank }) : t('staffing.unnamed');
}

export function matchesName(name: string | null, search: string): boolean {
  return (name ?? '').toLowerCase().includes(search.trim().toLowerCase());
}
