import { buildIncidentWithTasks, withUnit } from '@dev/testing/builders/units';
import { getUnitCard, pressUnitCard, renderDashboard } from '@dev/testing/dashboard';
import { enterText, pressControl } from '@dev/testing/interactions';
import { screen } from '@testing-library/react-native';

const incident = withUnit(
  withUnit(buildIncidentWithTasks(), 'Engine 1', {
    crew: ['Ana Ortiz', 'Jo Kim'],
    task: 'Fire attack',
  }),
  'Ladder 1',
  { crew: ['Max Reyes'] },
);

async function checkInShaw(): Promise<void> {
  await pressControl('Check in a person');
  await pressControl(/Lee Shaw/);
}

async function openMutualAidForm(): Promise<void> {
  await pressControl('Add unit or person');
  await pressControl('Mutual aid');
}

it('moves a person to another unit from the crew list', async () => {
  const app = await renderDashboard(incident);

  await pressUnitCard('Engine 1');
  await pressControl(/Jo Kim/);
  await pressControl('Ladder 1');

  expect(screen.getByText('Crew of 1')).toBeOnTheScreen();
  expect(app.listWrittenText()).toEqual(['FF Kim moved from Engine 1 to Ladder 1']);
});

it('checks a person out', async () => {
  const app = await renderDashboard(incident);

  await pressUnitCard('Engine 1');
  await pressControl(/Jo Kim/);
  await pressControl('Check out');

  expect(app.listWrittenText()).toEqual(['FF Kim checked out from Engine 1']);
});

it('splits a crew', async () => {
  const app = await renderDashboard(incident);

  await pressUnitCard('Engine 1');
  await pressControl('Split crew');
  await pressControl('FF Kim', 'checkbox');
  await pressControl('Form crew');

  expect(app.listWrittenText()).toEqual(['Crew 1 formed with FF Kim, split from Engine 1']);
});

describe('a member in their own vehicle', () => {
  it('is counted on scene with no unit', async () => {
    await renderDashboard(incident);

    await checkInShaw();

    expect(screen.getByLabelText('No unit, 1 person')).toBeOnTheScreen();
    expect(screen.getByLabelText('4 on scene')).toBeOnTheScreen();
  });

  it('is shown as already there when their name is typed again', async () => {
    await renderDashboard(incident);
    await pressControl('Add unit or person');
    await pressControl('Check in');

    await enterText('Search or type a name', 'Kim');

    expect(screen.getByText('Jo Kim')).toBeOnTheScreen();
  });

  it('can then join a unit', async () => {
    const app = await renderDashboard(incident);
    await checkInShaw();

    await pressUnitCard('Ladder 1');
    await pressControl('Add person');
    await pressControl(/Lee Shaw/);

    expect(app.listWrittenText()).toEqual(['Capt Shaw checked in', 'Capt Shaw moved to Ladder 1']);
  });

  it('can then form a crew with no apparatus', async () => {
    await renderDashboard(incident);
    await checkInShaw();

    await pressControl('No unit, 1 person');
    await pressControl('New crew');
    await pressControl('Capt Shaw', 'checkbox');
    await pressControl('Form crew');

    expect(getUnitCard('Crew 1')).toHaveAccessibleName('Crew 1, Available, 1 person');
  });

  it('returns to the board after forming a crew that leaves someone out', async () => {
    await renderDashboard(incident);
    await checkInShaw();
    await pressControl('Add unit or person');
    await pressControl('Check in');
    await pressControl(/Sam Bell/);

    await pressControl('No unit, 2 people');
    await pressControl('New crew');
    await pressControl('Capt Shaw', 'checkbox');
    await pressControl('Form crew');

    expect(screen.queryByRole('button', { name: 'New crew' })).not.toBeOnTheScreen();
  });
});

describe('a mutual-aid unit', () => {
  it('is added with a head count and only some names', async () => {
    await renderDashboard(incident);
    await openMutualAidForm();

    await enterText('Call sign', 'Engine 71');
    await enterText('Agency', 'Fairview Fire');
    await enterText('Names', 'Reed, Stone');
    await pressControl('Add unit');

    expect(getUnitCard('Engine 71')).toHaveTextContent(/4Fairview Fire · Reed, Stone/);
  });

  it('cannot take a call sign that is on the incident', async () => {
    await renderDashboard(incident);
    await openMutualAidForm();

    await enterText('Call sign', 'engine-1');
    await pressControl('Add unit');

    expect(screen.getByText(/^That call sign is in use/)).toBeOnTheScreen();
  });

  it('cannot have more names than people', async () => {
    await renderDashboard(incident);
    await openMutualAidForm();

    await enterText('Call sign', 'Engine 71');
    await enterText('Names', 'A, B, C, D, E');
    await pressControl('Add unit');

    expect(screen.getByText('There are more names than the head count.')).toBeOnTheScreen();
  });
});
