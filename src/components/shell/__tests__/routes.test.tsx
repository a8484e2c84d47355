import { INCIDENT_ID, runCommand } from '@dev/testing/builders/incident';
import { buildHouseFire } from '@dev/testing/builders/safety';
import { buildSimulation, getScenario } from '@dev/testing/builders/scenarios';
import { buildEditableTemplate } from '@dev/testing/builders/settings';
import { pressControl } from '@dev/testing/interactions';
import { enableNativeStyles, listUncoloredTexts } from '@dev/testing/native-styles';
import { advanceApp, renderApp, type RenderAppOptions } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

import { DASHBOARD_REGISTRY } from '@/components/dashboard/registry';
import { SETTINGS_SECTIONS } from '@/components/settings/registry';
import { closeIncident } from '@/domain/closing/close-incident';

const FIRE = buildHouseFire({ isShared: true });
const CLOSED_FIRE = runCommand(FIRE, closeIncident, undefined);
const SIMULATION = runCommand(buildSimulation(getScenario('House fire')), closeIncident, undefined);
const TEMPLATE = buildEditableTemplate();

type RouteCase = [name: string, options: RenderAppOptions];

const ROUTE_CASES: RouteCase[] = [
  ['sign-in', { route: '/sign-in', member: null }],
  ['invitation', { route: '/invitation', member: null }],
  ['incidents', { route: '/' }],
  ['shared dashboards', { route: '/shared' }],
  ['shared dashboard', { route: `/shared/${INCIDENT_ID}`, member: null }],
  ['simulator', { route: '/simulator' }],
  ['debrief', { route: `/incidents/${SIMULATION.incidentId}/debrief`, incidents: [SIMULATION] }],
  ['replay', { route: `/incidents/${INCIDENT_ID}/replay`, incidents: [CLOSED_FIRE] }],
  ['training', { route: '/training' }],
  ['lesson', { route: '/lessons/par-and-mayday' }],
  ['review', { route: '/review' }],
  ['not found', { route: '/unknown' }],
  ['settings', { route: '/settings' }],
  [
    'template',
    { route: `/settings/templates/${TEMPLATE.id}`, settings: { templates: [TEMPLATE] } },
  ],
  ...SETTINGS_SECTIONS.map(({ id }): RouteCase => [`${id} settings`, { route: `/settings/${id}` }]),
  ...DASHBOARD_REGISTRY.tabs.map(({ id }): RouteCase => [
    `${id} tab`,
    { route: `/incidents/${INCIDENT_ID}?tab=${id}` },
  ]),
];

beforeEach(enableNativeStyles);

describe.each(['tablet', 'phone'] as const)('with native styles on a %s', (layout) => {
  it.each(ROUTE_CASES)('renders %s in theme colors', async (_name, options) => {
    const app = await renderApp({ layout, incidents: [FIRE], ...options });
    await advanceApp(10);

    expect(app.getPathname()).toBe(options.route?.split('?')[0]);
    expect(screen.queryByText('This screen stopped working')).not.toBeOnTheScreen();
    expect(listUncoloredTexts()).toEqual([]);
  });

  it('renders a sheet in theme colors', async () => {
    await renderApp({ layout });

    await pressControl('New incident');

    expect(listUncoloredTexts()).toEqual([]);
  });
});

it('goes back from an incident on no swipe but one from the edge', async () => {
  await renderApp({ route: `/incidents/${INCIDENT_ID}`, incidents: [FIRE] });

  expect(screen.UNSAFE_getAllByProps({ fullScreenSwipeEnabled: false })).not.toHaveLength(0);
});
