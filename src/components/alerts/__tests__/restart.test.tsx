import { buildIncident, INCIDENT_ID } from '@dev/testing/builders/incident';
import { buildHouseFire, withMayday } from '@dev/testing/builders/safety';
import { pressControl } from '@dev/testing/interactions';
import { advanceApp, renderApp, type RenderedApp } from '@dev/testing/render-app';

describe('after a restart, a silenced Mayday', () => {
  const declared = withMayday(buildHouseFire(), 'Engine 1');

  async function silenceAndRestart(): Promise<RenderedApp> {
    const app = await renderApp({ route: `/incidents/${INCIDENT_ID}`, incidents: [declared] });
    await pressControl('Silence');
    return app.restart();
  }

  it('stays silent', async () => {
    const { adapters } = await silenceAndRestart();

    expect(adapters.sound.loopingTone).toBeNull();
  });

  it('does not silence a new one', async () => {
    const { adapters, server } = await silenceAndRestart();

    await advanceApp(0, () => server.addIncident(withMayday(declared, 'Ladder 1')));

    expect(adapters.sound.loopingTone).toBe('emergency');
  });
});

it('sounds a dispatch once, although the app restarts while it is new', async () => {
  const dispatch = buildIncident({ source: 'cad', icMemberId: null, icName: null });
  const app = await renderApp({ incidents: [dispatch] });

  await app.restart();

  expect(app.adapters.sound.playedTones).toHaveLength(1);
});
