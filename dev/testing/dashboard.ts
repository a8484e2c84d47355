import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import type { IncidentState } from '@/domain/log/types';

import { advanceApp, renderApp, type RenderAppOptions, type RenderedApp } from './render-app';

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

// Long enough for an upload, and for one sheet to replace another on iOS.
const SETTLE_DURATION_MS = 200;

export async function pressElement(element: ReactTestInstance): Promise<void> {
  await advanceApp(0, () => fireEvent.press(element));
  await advanceApp(SETTLE_DURATION_MS);
}

export function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  return pressElement(screen.getByRole(role, { name }));
}

export function enterText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
