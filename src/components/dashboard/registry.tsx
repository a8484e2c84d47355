import Camera from 'lucide-react-native/icons/camera';
import Flag from 'lucide-react-native/icons/flag';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import Network from 'lucide-react-native/icons/network';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';

import { BackgroundAlertsBanner } from '@/components/alerts/background-alerts-banner';
import { OpenIncidentTracker } from '@/components/alerts/open-incident-tracker';
import { BenchmarkChips } from '@/components/benchmarks/benchmark-chips';
import { BenchmarksTab } from '@/components/benchmarks/benchmarks-tab';
import { TasksTab } from '@/components/board/tasks-tab';
import { ChecklistPrompt } from '@/components/checklists/checklist-prompt';
import { ChecklistsTab, getChecklistsBadge } from '@/components/checklists/checklists-tab';
import { TemplatePrompt } from '@/components/dispatch/template-prompt';
import { DivisionsTab } from '@/components/divisions/divisions-tab';
import { EmergencyAlerts, ReadOnlyEmergencyAlerts } from '@/components/emergency/emergency-alerts';
import { EmergencyPanel } from '@/components/emergency/emergency-panel';
import { EOC_REQUESTS_ITEM } from '@/components/eoc/menu-item';
import { RequestsPrompt } from '@/components/eoc/requests-prompt';
import { StrategyButton } from '@/components/evacuation/strategy-button';
import { AfterActionBar } from '@/components/export/after-action-bar';
import { EXPORT_ITEM } from '@/components/export/menu-item';
import {
  ADD_TASK_ITEM,
  CLOSE_INCIDENT_ITEM,
  DELETE_INCIDENT_ITEM,
  INCIDENT_DETAILS_ITEM,
} from '@/components/incidents/menu-items';
import { LogTab } from '@/components/log/log-tab';
import { MapTab } from '@/components/map/map-tab';
import { MaydayButton } from '@/components/mayday/mayday-button';
import { IncidentTileCache } from '@/components/offline-map/incident-tile-cache';
import { NextParReadout } from '@/components/par/next-par-readout';
import { ParPrompt } from '@/components/par/par-prompt';
import { getParBadge } from '@/components/par/par-status';
import { ParTab } from '@/components/par/par-tab';
import { PhotosTab } from '@/components/photos/photos-tab';
import { NearbyPlanPrompt } from '@/components/preplans/nearby-plan-prompt';
import { ShareToggle } from '@/components/sharing/share-toggle';
import { END_SIMULATION_ITEM } from '@/components/simulator/menu-item';
import { SimulationBanner } from '@/components/simulator/simulation-banner';
import { OfflineBanner } from '@/components/sync/offline-banner';
import { SyncStatus } from '@/components/sync/sync-status';
import { TransferPrompt } from '@/components/transfer/transfer-prompt';
import { TRANSFER_COMMAND_ITEM } from '@/components/transfer/transfer-sheet';
import { VictimsTab } from '@/components/victims/victims-tab';
import { listVictims } from '@/domain/victims/victims';

import type { DashboardMode, DashboardRegistry } from './types';

const ALL_MODES: DashboardMode[] = ['live', 'replay', 'shared'];
const MEMBER_MODES: DashboardMode[] = ['live', 'replay'];

/** What each feature contributes to the dashboard, in display order. */
export const DASHBOARD_REGISTRY: DashboardRegistry = {
  tabs: [
    { id: 'tasks', icon: LayoutGrid, Component: TasksTab, modes: ALL_MODES },
    { id: 'map', icon: MapIcon, Component: MapTab, modes: MEMBER_MODES },
    { id: 'par', icon: Users, Component: ParTab, getBadge: getParBadge, modes: ALL_MODES },
    { id: 'divisions', icon: Network, Component: DivisionsTab, modes: ALL_MODES },
    { id: 'benchmarks', icon: Flag, Component: BenchmarksTab, modes: ALL_MODES },
    {
      id: 'victims',
      icon: HeartPulse,
      Component: VictimsTab,
      getBadge: (state) => ({ count: listVictims(state).length, tone: 'primary' }),
      modes: MEMBER_MODES,
    },
    {
      id: 'checklists',
      icon: ListChecks,
      Component: ChecklistsTab,
      getBadge: getChecklistsBadge,
      modes: MEMBER_MODES,
    },
    { id: 'photos', icon: Camera, Component: PhotosTab, modes: MEMBER_MODES },
    { id: 'log', icon: ScrollText, Component: LogTab, modes: MEMBER_MODES },
  ],
  headerReadouts: [{ id: 'nextPar', Component: NextParReadout, modes: ALL_MODES }],
  headerToggles: [{ id: 'share', Component: ShareToggle }],
  headerActions: [{ id: 'mayday', Component: MaydayButton }],
  statusLeading: [{ id: 'strategy', Component: StrategyButton, modes: ALL_MODES }],
  statusTrailing: [
    { id: 'benchmarks', Component: BenchmarkChips, modes: ALL_MODES },
    { id: 'sync', Component: SyncStatus },
  ],
  alerts: [
    { id: 'emergencies', Component: EmergencyAlerts },
    { id: 'readOnlyEmergencies', Component: ReadOnlyEmergencyAlerts, modes: ['replay', 'shared'] },
    { id: 'openIncidentTracker', Component: OpenIncidentTracker },
  ],
  banners: [
    { id: 'offline', Component: OfflineBanner },
    { id: 'backgroundAlerts', Component: BackgroundAlertsBanner },
    { id: 'simulation', Component: SimulationBanner, modes: MEMBER_MODES },
    { id: 'incidentTileCache', Component: IncidentTileCache },
  ],
  prompts: [
    { id: 'transfer', Component: TransferPrompt },
    { id: 'par', Component: ParPrompt },
    { id: 'eoc', Component: RequestsPrompt },
    { id: 'template', Component: TemplatePrompt },
    { id: 'nearbyPlan', Component: NearbyPlanPrompt },
    { id: 'checklist', Component: ChecklistPrompt },
  ],
  sidePanels: [{ id: 'emergency', Component: EmergencyPanel }],
  footers: [{ id: 'afterAction', Component: AfterActionBar }],
  menuItems: [
    INCIDENT_DETAILS_ITEM,
    ADD_TASK_ITEM,
    TRANSFER_COMMAND_ITEM,
    EOC_REQUESTS_ITEM,
    EXPORT_ITEM,
    END_SIMULATION_ITEM,
    CLOSE_INCIDENT_ITEM,
    { ...DELETE_INCIDENT_ITEM, tone: 'danger' },
  ],
};
