import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

import type { IconComponent } from '@/components/ui/icon';

export const SETTINGS_GROUPS = ['general', 'staffing', 'response', 'administration'] as const;

export interface SettingsSection {
  /** The path segment after `/settings/`. */
  id: string;
  labelKey: ParseKeys;
  icon: IconComponent;
  group: (typeof SETTINGS_GROUPS)[number];
  /** Renders a `SettingsScreen`. */
  Component: ComponentType;
  isAdminOnly?: boolean;
}
