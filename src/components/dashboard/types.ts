import type { Href } from 'expo-router';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

import type { IconComponent } from '@/components/ui/icon';
import type { IncidentState } from '@/domain/log/types';

/** `replay` and `shared` are read-only, and `shared` has neither entries nor a session. */
export type DashboardMode = 'live' | 'replay' | 'shared';

export type DashboardTabId =
  | 'tasks'
  | 'map'
  | 'par'
  | 'divisions'
  | 'benchmarks'
  | 'victims'
  | 'checklists'
  | 'photos'
  | 'log';

interface Registration {
  /** The modes that show it. Defaults to `live` alone. */
  modes?: readonly DashboardMode[];
}

export interface TabBadge {
  count: number;
  tone: 'primary' | 'warning' | 'danger';
}

export interface DashboardTab extends Registration {
  id: DashboardTabId;
  icon: IconComponent;
  Component: ComponentType;
  getBadge?: (state: IncidentState) => TabBadge | null;
}

export interface Slot extends Registration {
  id: string;
  Component: ComponentType;
}

export type MenuItem = Registration & {
  id: string;
  labelKey: ParseKeys;
  icon: IconComponent;
  tone?: 'danger';
  useIsVisible?: () => boolean;
} & ({ Sheet: ComponentType<{ onClose: () => void }> } | { getHref: (incidentId: string) => Href });

/** Everything that features add to the dashboard. A slot's component may render null. */
export interface DashboardRegistry {
  tabs: readonly DashboardTab[];
  /** Beside the incident clock. */
  headerReadouts: readonly Slot[];
  /** In the header on a tablet, and in the menu on a phone. */
  headerToggles: readonly Slot[];
  /** At the end of the header. */
  headerActions: readonly Slot[];
  /** Before the head counts in the status strip. */
  statusLeading: readonly Slot[];
  /** At the end of the status strip, on a tablet only. */
  statusTrailing: readonly Slot[];
  /** Full width, between the header and the status strip. */
  alerts: readonly Slot[];
  /** Full width, under the status strip. */
  banners: readonly Slot[];
  /** A row of cards under the tab's content, the most urgent first. */
  prompts: readonly Slot[];
  /** To the right of every tab, on a tablet only. Each sets its own width. */
  sidePanels: readonly Slot[];
  /** Full width, above the tab bar. */
  footers: readonly Slot[];

  menuItems: readonly MenuItem[];
}
