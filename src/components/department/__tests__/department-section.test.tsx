import { ADMIN, OFFICER } from '@dev/testing/builders/department';
import { buildRosterUnit } from '@dev/testing/builders/settings';
import { enterText, pressControl } from '@dev/testing/interactions';
import { renderScreen } from '@dev/testing/render-screen';
import { screen } from '@testing-library/react-native';

import { DepartmentSection } from '../department-section';

it('marks the set-up steps that are done', async () => {
  await renderScreen(DepartmentSection, {
    settings: { members: [ADMIN], units: [buildRosterUnit()] },
  });

  expect(screen.getByText('1 of 3 done')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Add your units/ })).toHaveTextContent(/Done/);
});

it('hides the set-up list from other roles', async () => {
  await renderScreen(DepartmentSection, { member: OFFICER });

  expect(screen.queryByText(/^Set up/)).toBeNull();
});

it('changes the time zone with one tap', async () => {
  const { server } = await renderScreen(DepartmentSection);

  await pressControl(/Time zone/);
  await pressControl('Mountain', 'radio');
  await pressControl('Save');

  expect(server.database.settings.department.timezone).toBe('America/Denver');
});

it('refuses an unknown time zone', async () => {
  await renderScreen(DepartmentSection);

  await pressControl(/Time zone/);
  await enterText('Time zone', 'Eastern Time');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Choose a time zone/);
});
