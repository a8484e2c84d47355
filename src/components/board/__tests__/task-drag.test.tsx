import { buildIncidentWithTasks, withUnit } from '@dev/testing/builders/units';
import { getUnitCard, renderDashboard, type RenderedDashboard } from '@dev/testing/dashboard';
import { layOutDropTargets, PANE, startDrag, TARGET_HEIGHT } from '@dev/testing/drag';
import { pressControl } from '@dev/testing/interactions';
import { advanceApp } from '@dev/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import type { IncidentState } from '@/domain/log/types';
import { listActiveUnits } from '@/domain/units/unit-summary';

function buildFire(unitCount: number): IncidentState {
  const callSigns = Array.from({ length: unitCount }, (_, index) => `Engine ${index + 1}`);
  return callSigns.reduce((state, callSign) => withUnit(state, callSign), buildIncidentWithTasks());
}

function renderBoard(incident: IncidentState): Promise<RenderedDashboard> {
  layOutDropTargets(listActiveUnits(incident).map(({ id }) => id));
  return renderDashboard(incident);
}

async function dragTask(name: string, offset: number): Promise<void> {
  const drag = await startDrag(name);
  await drag.moveTo(offset);
  await drag.release();
}

/** A render gives a card's host view a new props object. */
function trackCardRenders(): () => string[] {
  const listCards = (): ReturnType<typeof screen.getAllByLabelText> =>
    screen.getAllByLabelText(/^Engine \d+, /);
  const initialProps = listCards().map((card) => card.props);
  return () =>
    listCards().flatMap((card, index) =>
      card.props === initialProps[index] ? [] : [`Engine ${index + 1}`],
    );
}

describe('dragging a task', () => {
  it('assigns it to the unit under the finger', async () => {
    const app = await renderBoard(buildFire(2));

    await dragTask('Primary search', TARGET_HEIGHT + 50);

    expect(getUnitCard('Engine 2')).toHaveTextContent(/Primary search/);
    expect(app.listWrittenText()).toEqual(['Engine 2 assigned Primary search']);
  });

  it('assigns nothing when it is dropped beside the units', async () => {
    const app = await renderBoard(buildFire(2));

    await dragTask('Primary search', 3 * TARGET_HEIGHT);

    expect(app.listWrittenText()).toEqual([]);
  });

  it('assigns nothing when the system cancels the gesture', async () => {
    const app = await renderBoard(buildFire(1));
    const drag = await startDrag('Primary search');
    await drag.moveTo(50);

    await drag.cancel();

    expect(app.listWrittenText()).toEqual([]);
  });

  it('ignores a second finger on another task', async () => {
    const app = await renderBoard(buildFire(2));
    const drag = await startDrag('Primary search');
    await drag.moveTo(50);

    await dragTask('RIT', TARGET_HEIGHT + 50);
    await drag.release();

    expect(app.listWrittenText()).toEqual(['Engine 1 assigned Primary search']);
  });

  it('asks first when another unit holds it', async () => {
    const app = await renderBoard(withUnit(buildFire(1), 'Ladder 1', { task: 'Primary search' }));

    await dragTask('Primary search', 50);
    await pressControl('Relieve Ladder 1');

    expect(app.listWrittenText()).toEqual(['Engine 1 assigned Primary search, relieving Ladder 1']);
  });

  it('never changes the tab', async () => {
    const app = await renderBoard(buildFire(1));
    await startDrag('Primary search');

    await advanceApp(0, () => app.adapters.pager.swipe(1));

    expect(screen.getByRole('tab', { name: 'Tasks' })).toBeSelected();
  });
});

describe('with 40 units', () => {
  it('drops on the 30th unit after the pane has scrolled', async () => {
    const app = await renderBoard(buildFire(40));
    const nativeEvent = { contentOffset: { x: 0, y: 27 * TARGET_HEIGHT } };
    fireEvent.scroll(screen.getByTestId('drop-scroll-view'), { nativeEvent });

    await dragTask('Water supply', 2 * TARGET_HEIGHT + 50);

    expect(app.listWrittenText()).toEqual(['Engine 30 assigned Water supply']);
  });

  it('does not drop on a unit that is scrolled out of view', async () => {
    const app = await renderBoard(buildFire(40));

    await dragTask('Water supply', PANE.height + 50);

    expect(app.listWrittenText()).toEqual([]);
  });

  it('scrolls only once the finger has rested at the bottom edge', async () => {
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
    await renderBoard(buildFire(40));
    const drag = await startDrag('Water supply');
    await drag.moveTo(PANE.height - 10);

    await advanceApp(200);
    expect(scrollTo).not.toHaveBeenCalled();
    await advanceApp(200);

    expect(scrollTo).toHaveBeenCalledWith({ y: 12, animated: false });
  });

  it('re-renders no card but the target during a drag', async () => {
    await renderBoard(buildFire(40));
    const listRenderedCards = trackCardRenders();

    const drag = await startDrag('Water supply');
    await drag.moveTo(2 * TARGET_HEIGHT + 20);
    await drag.moveTo(2 * TARGET_HEIGHT + 60);
    expect(listRenderedCards()).toEqual(['Engine 3']);
    await drag.release();

    expect(listRenderedCards()).toEqual(['Engine 3']);
  });

  it('re-renders timer text but no card on a clock tick', async () => {
    await renderBoard(buildFire(40));
    await advanceApp(5000);
    const listRenderedCards = trackCardRenders();
    expect(getUnitCard('Engine 40')).toHaveTextContent(/01:04/);

    await advanceApp(1000);

    expect(getUnitCard('Engine 40')).toHaveTextContent(/01:05/);
    expect(listRenderedCards()).toEqual([]);
  });
});
