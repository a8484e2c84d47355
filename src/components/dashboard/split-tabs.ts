import type { DashboardTab, DashboardTabId } from './types';

const PHONE_BAR_TAB_IDS: readonly DashboardTabId[] = ['tasks', 'map', 'par', 'log'];

interface SplitTabs {
  barTabs: readonly DashboardTab[];
  moreTabs: readonly DashboardTab[];
}

/** A phone's bar has five buttons: every tab if they fit, otherwise four tabs and More. */
export function splitTabs(tabs: readonly DashboardTab[], isTablet: boolean): SplitTabs {
  if (isTablet || tabs.length <= PHONE_BAR_TAB_IDS.length + 1) {
    return { barTabs: tabs, moreTabs: [] };
  }
  return {
    barTabs: tabs.filter(({ id }) => PHONE_BAR_TAB_IDS.includes(id)),
    moreTabs: tabs.filter(({ id }) => !PHONE_BAR_TAB_IDS.includes(id)),
  };
}
