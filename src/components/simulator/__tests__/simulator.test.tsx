import { createFakeServer } from '@dev/fake-server';
import { FIREFIGHTER } from '@dev/testing/builders/department';
import { getScenario, SCENARIOS } from '@dev/testing/builders/scenarios';
import { pressControl } from '@dev/testing/interactions';
import {
  advanceApp,
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from '@dev/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

import type { Scenario } from '@/api/generated/types.gen';

const HOUSE_FIRE = getScenario('House fire');
const SKIP_LABEL = 'Skip to the next event';

async function startScenario({ summary }: Scenario): Promise<void> {
  await advanceApp(0, () => fireEvent.press(screen.getByText(summary)));
  await pressControl('Start simulation');
}

async function renderSimulation(
  scenario = HOUSE_FIRE,
  options: RenderAppOptions = {},
): Promise<RenderedApp> {
  const app = await renderApp({ route: '/simulator', member: FIREFIGHTER, ...options });
  await startScenario(scenario);
  return app;
}

async function endSimulation(): Promise<void> {
  await pressControl('End');
  await pressControl('End and debrief');
}

/** Moves the clock without running the ticks in between, then lets the ticker catch up. */
function jumpSeconds(secondCount: number): Promise<void> {
  return advanceApp(1000, () => jest.setSystemTime(Date.now() + secondCount * 1000));
}

describe('a running simulation', () => {
  it('opens the dashboard with the dispatch under a Simulation banner', async () => {
    await renderSimulation();

    expect(screen.getByText('Simulation')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Engine 1, En route/)).toBeOnTheScreen();
  });

  it('delivers an event at its time and not before', async () => {
    await renderSimulation();

    await advanceApp(18_000);
    expect(screen.getByLabelText(/^Engine 1, En route/)).toBeOnTheScreen();
    await advanceApp(3000);

    expect(screen.getByLabelText(/^Engine 1, On scene/)).toBeOnTheScreen();
  });

  it('skips to the next event without moving the clock', async () => {
    await renderSimulation();

    await pressControl(SKIP_LABEL);

    expect(screen.getByLabelText(/^Engine 1, On scene/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/clock.*00:00/i)).toBeOnTheScreen();
  });

  it('waits while the trainee is away, and resumes with the next event only', async () => {
    await renderSimulation();
    await pressControl('Back');
    await jumpSeconds(200);
    expect(screen.getByText('1 of 15 events')).toBeOnTheScreen();

    await pressControl('Resume');

    expect(screen.getByLabelText(/^Engine 1, On scene/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Engine 2, En route/)).toBeOnTheScreen();
  });

  it('starts offline from the cached scenarios', async () => {
    const app = await renderApp({ route: '/simulator' });
    await app.setConnected(false);
    await app.restart();
    await pressControl('Work offline');

    await startScenario(HOUSE_FIRE);

    expect(screen.getByLabelText(/^Engine 1, En route/)).toBeOnTheScreen();
  });

  it('cannot be shared', async () => {
    await renderSimulation();

    expect(screen.queryByRole('switch', { name: 'Share' })).not.toBeOnTheScreen();
  });

  it('shows the radio traffic that the trainee missed', async () => {
    await renderSimulation();
    await pressControl(SKIP_LABEL);

    await pressControl(/Car in the driveway/);

    expect(screen.getByText(HOUSE_FIRE.script[0]?.event.message ?? '')).toBeOnTheScreen();
  });
});

describe.each(['tablet', 'phone'] as const)('the guided scenario on a %s', (layout) => {
  it('outlines each control that it names', async () => {
    const scenario = getScenario('Your first incident');
    await renderSimulation(scenario, { layout });

    for (const { event } of scenario.script.slice(1)) {
      await pressControl(SKIP_LABEL);
      if (event.type !== 'guide' || !event.control) continue;
      expect(
        screen.getByTestId(`guide-highlight-${event.control}`, { includeHiddenElements: true }),
      ).toBeOnTheScreen();
    }
  });
});

describe('the debrief', () => {
  it.each(SCENARIOS)('follows the last event of $title', async (scenario) => {
    await renderSimulation(scenario);
    const times = scenario.script.map(({ atSec }) => atSec);
    for (const [index, atSec] of times.slice(1).entries())
      await jumpSeconds(atSec - (times[index] ?? 0));

    await pressControl('Debrief');

    expect(screen.getByText(`0 of ${scenario.objectives.length} objectives met`)).toBeOnTheScreen();
  });

  it('gives advice for a missed objective', async () => {
    await renderSimulation();
    await pressControl(SKIP_LABEL);

    await endSimulation();

    expect(screen.getByText(/Give the first unit a task as it arrives/)).toBeOnTheScreen();
  });

  it("replays an objective's moment, still marked as a simulation", async () => {
    await renderSimulation();
    await pressControl(SKIP_LABEL);
    await endSimulation();

    await pressControl(/First assignment/);

    expect(screen.getByLabelText(/^Engine 1, On scene/)).toBeOnTheScreen();
    expect(screen.getByText('Not a real incident')).toBeOnTheScreen();
  });

  it('keeps its score across a restart', async () => {
    const app = await renderSimulation();
    await endSimulation();

    await app.restart({ route: '/simulator' });

    expect(screen.getByText('Best 0%')).toBeOnTheScreen();
  });
});

describe('the scenario list', () => {
  it('asks for one connection when nothing is cached', async () => {
    const server = createFakeServer();
    server.setRunning(false);

    await renderApp({ route: '/simulator', server });

    expect(screen.getByText('Connect once to get the scenarios')).toBeOnTheScreen();
  });
});
