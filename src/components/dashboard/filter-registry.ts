import type { DashboardMode, DashboardRegistry } from './types';

/** Keeps the registrations that `mode` shows. */
export function filterRegistry(
  registry: DashboardRegistry,
  mode: DashboardMode,
): DashboardRegistry {
  const isShown = ({ modes = ['live'] }: { modes?: readonly DashboardMode[] }): boolean =>
    modes.includes(mode);
  return {
    tabs: registry.tabs.filter(isShown),
    headerReadouts: registry.headerReadouts.filter(isShown),
    headerToggles: registry.headerToggles.filter(isShown),
    headerActions: registry.headerActions.filter(isShown),
    statusLeading: registry.statusLeading.filter(isShown),
    statusTrailing: registry.statusTrailing.filter(isShown),
    alerts: registry.alerts.filter(isShown),
    banners: registry.banners.filter(isShown),
    prompts: registry.prompts.filter(isShown),
    sidePanels: registry.sidePanels.filter(isShown),
    footers: registry.footers.filter(isShown),

    menuItems: registry.menuItems.filter(isShown),
  };
}
