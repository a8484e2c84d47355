import Building2 from 'lucide-react-native/icons/building-2';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Droplet from 'lucide-react-native/icons/droplet';
import FileText from 'lucide-react-native/icons/file-text';
import Handshake from 'lucide-react-native/icons/handshake';
import History from 'lucide-react-native/icons/history';
import MapIcon from 'lucide-react-native/icons/map';
import Package from 'lucide-react-native/icons/package';
import Plug from 'lucide-react-native/icons/plug';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';

import { AccountSection } from '@/components/account/account-section';
import { AuditSection } from '@/components/audit/audit-section';
import { DepartmentSection } from '@/components/department/department-section';
import { HydrantsSection } from '@/components/hydrants/hydrants-section';
import { IntegrationsSection } from '@/components/integrations/integrations-section';
import { InventorySection } from '@/components/inventory/inventory-section';
import { OfflineMapSection } from '@/components/offline-map/offline-map-section';
import { PartnersSection } from '@/components/partners/partners-section';
import { PreplansSection } from '@/components/preplans/preplans-section';
import { RosterSection } from '@/components/roster/roster-section';
import { ShiftsSection } from '@/components/shifts/shifts-section';
import { TemplatesSection } from '@/components/templates/templates-section';
import { UnitsSection } from '@/components/units/units-section';

import type { SettingsSection } from './types';

/** The section that a tablet shows before one is chosen. */
export const DEFAULT_SECTION_ID = 'department';

export const SETTINGS_SECTIONS: readonly SettingsSection[] = [
  {
    id: 'account',
    group: 'general',
    icon: CircleUser,
    labelKey: 'settings.account.title',
    Component: AccountSection,
  },
  {
    id: 'department',
    group: 'general',
    icon: Building2,
    labelKey: 'settings.department.title',
    Component: DepartmentSection,
  },
  {
    id: 'units',
    group: 'staffing',
    icon: Truck,
    labelKey: 'settings.units.title',
    Component: UnitsSection,
  },
  {
    id: 'roster',
    group: 'staffing',
    icon: Users,
    labelKey: 'roster.title',
    Component: RosterSection,
  },
  {
    id: 'shifts',
    group: 'staffing',
    icon: CalendarDays,
    labelKey: 'shifts.title',
    Component: ShiftsSection,
  },
  {
    id: 'templates',
    group: 'response',
    icon: ClipboardList,
    labelKey: 'templates.title',
    Component: TemplatesSection,
  },
  {
    id: 'hydrants',
    group: 'response',
    icon: Droplet,
    labelKey: 'hydrants.title',
    Component: HydrantsSection,
  },
  {
    id: 'preplans',
    group: 'response',
    icon: FileText,
    labelKey: 'preplans.title',
    Component: PreplansSection,
  },
  {
    id: 'offline-map',
    group: 'response',
    icon: MapIcon,
    labelKey: 'map.offline.title',
    Component: OfflineMapSection,
  },
  {
    id: 'inventory',
    group: 'response',
    icon: Package,
    labelKey: 'inventory.title',
    Component: InventorySection,
  },
  {
    id: 'partners',
    group: 'administration',
    icon: Handshake,
    labelKey: 'inventory.partners.title',
    Component: PartnersSection,
  },
  {
    id: 'integrations',
    group: 'administration',
    icon: Plug,
    labelKey: 'integrations.title',
    Component: IntegrationsSection,
    isAdminOnly: true,
  },
  {
    id: 'audit',
    group: 'administration',
    icon: History,
    labelKey: 'settings.audit.title',
    Component: AuditSection,
    isAdminOnly: true,
  },
];
