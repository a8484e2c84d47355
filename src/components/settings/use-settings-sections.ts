import { useIsAdmin } from '@/hooks/use-is-admin';

import { SETTINGS_SECTIONS } from './registry';
import type { SettingsSection } from './types';

/** The sections that the signed-in member may open. */
export function useSettingsSections(): SettingsSection[] {
  const isAdmin = useIsAdmin();
  return SETTINGS_SECTIONS.filter(({ isAdminOnly }) => isAdmin || !isAdminOnly);
}
