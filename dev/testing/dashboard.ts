import { screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import type { IncidentState } from '@/domain/log/types';

import { pressControl } from './interactions';
import { renderApp, type RenderAppOptions, type RenderedApp } from './render-app';

interface DashboardOptions extends RenderAppOptions {
  tab?: string;
}

export interface RenderedDashboard extends RenderedApp {
  /** The text of the entries that the app has uploaded, leaving out those that time triggers. */
  listWrittenText: () => string[];
}

const AUTOMATIC_KINDS = ['timerWarning', 'timerAlarm', 'parStarted', 'checklistTriggered'];

export async function renderDashboard(
  incident: IncidentState,
  { tab = 'tasks', ...options }: DashboardOptions = {},
): Promise<RenderedDashboard> {
  const route = `/incidents/${incident.incidentId}?tab=${tab}`;
  const app = await renderApp({ route, incidents: [incident], ...options });
  return {
    ...app,
    listWrittenText: () =>
      app.server.database.entries
        .slice(incident.entries.length)
        .filter(({ kind }) => !AUTOMATIC_KINDS.includes(kind))
        .map(({ text }) => text),
  };
}

export function getUnitCard(callSign: string): ReactTestInstance {
  return screen.getByLabelText(new RegExp(`^${callSign}, `));
}

export function pressUnitCard(callSign: string): Promise<void> {
  return pressControl(new RegExp(`^${callSign}, `));
}
