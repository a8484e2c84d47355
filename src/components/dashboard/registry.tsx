import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Network from 'lucide-react-native/icons/network';
import ScrollText from 'lucide-react-native/icons/scroll-text';

import { TasksTab } from '@/components/board/tasks-tab';
import { DivisionsTab } from '@/components/divisions/divisions-tab';
import { LogTab } from '@/components/log/log-tab';

import type { DashboardRegistry } from './types';

/** What each feature contributes to the dashboard, in display order. */
export const DASHBOARD_REGISTRY: DashboardRegistry = {
  tabs: [
    { id: 'tasks', icon: LayoutGrid, Component: TasksTab, modes: ['live', 'replay', 'shared'] },
    {
      id: 'divisions',
      icon: Network,
      Component: DivisionsTab,
      modes: ['live', 'replay', 'shared'],
    },
    { id: 'log', icon: ScrollText, Component: LogTab, modes: ['live', 'replay'] },
  ],
  headerReadouts: [],
  headerToggles: [],
  headerActions: [],
  statusLeading: [],
  statusTrailing: [],
  alerts: [],
  banners: [],
  prompts: [],
  sidePanels: [],
  footers: [],
  unitSheetSections: [],
  menuItems: [],
};
