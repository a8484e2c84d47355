import { INCIDENT_ID } from '@dev/testing/builders/incident';
import { buildHouseFire } from '@dev/testing/builders/safety';
import { pressControl } from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

const route = `/incidents/${INCIDENT_ID}`;
const fire = buildHouseFire({ strategy: 'offensive' });

describe('an evacuation', () => {
  it.each(['tablet', 'phone'] as const)('takes two taps on a %s', async (layout) => {
    await renderApp({ route, layout, incidents: [fire] });

    await pressControl('Strategy: Offensive');
    await pressControl('Evacuate now');

    expect(screen.getByText('0 of 2 crews out')).toBeOnTheScreen();
  });

  it('follows from going defensive', async () => {
    await renderApp({ route, incidents: [fire] });

    await pressControl('Strategy: Offensive');
    await pressControl('Defensive', 'radio');

    expect(
      screen.getByRole('button', { name: /^EVACUATE, .*Inside: Engine 1, Ladder 1$/ }),
    ).toBeOnTheScreen();
  });

  it('stops sounding and points to the PAR when the last crew is out', async () => {
    const { adapters } = await renderApp({ route, incidents: [fire] });
    await pressControl('Strategy: Offensive');
    await pressControl('Evacuate now');

    await pressControl('Engine 1 is out');
    await pressControl('Ladder 1 is out');

    expect(adapters.sound.loopingTone).toBeNull();
    expect(screen.getByText('3 crews to answer')).toBeOnTheScreen();
  });
});
