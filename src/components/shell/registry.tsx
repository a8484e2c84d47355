import type { ParseKeys } from 'i18next';
import Flame from 'lucide-react-native/icons/flame';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ComponentType } from 'react';

import { NotificationRouter } from '@/components/alerts/notification-router';
import { OffscreenAlertBar } from '@/components/alerts/offscreen-alert-bar';
import { DispatchOverlay } from '@/components/dispatch/dispatch-overlay';
import { ReadyForOffline } from '@/components/offline-map/ready-for-offline';
import { TransferOverlay } from '@/components/transfer/transfer-overlay';
import type { IconComponent } from '@/components/ui/icon';

export interface Destination {
  /** The file or directory in src/app/(app)/(tabs)/. */
  routeName: string;
  icon: IconComponent;
  labelKey: ParseKeys;
  /** Replaces `labelKey` in a phone's tab bar. */
  shortLabelKey?: ParseKeys;
}

export const DESTINATIONS: readonly Destination[] = [
  { routeName: 'index', icon: Flame, labelKey: 'shell.destinations.incidents' },
  {
    routeName: 'shared',
    icon: Share2,
    labelKey: 'shell.destinations.shared',
    shortLabelKey: 'shell.destinations.sharedShort',
  },
  { routeName: 'simulator', icon: Gamepad2, labelKey: 'shell.destinations.simulator' },
  { routeName: 'training', icon: GraduationCap, labelKey: 'shell.destinations.training' },
  { routeName: 'settings', icon: Settings, labelKey: 'shell.destinations.settings' },
];

/** Mounted over every signed-in screen. */
export const APP_OVERLAYS: readonly ComponentType[] = [
  NotificationRouter,
  OffscreenAlertBar,
  TransferOverlay,
  DispatchOverlay,
];

/** Shown at the foot of a tablet's sidebar, above the account. */
export const SIDEBAR_CARDS: readonly ComponentType[] = [ReadyForOffline];
