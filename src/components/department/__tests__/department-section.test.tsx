import { ADMIN, OFFICER } from '@dev/testing/builders/department';
import { buildRosterUnit } from '@dev/testing/builders/settings';
import { fillField, pressControl } from '@dev/testing/form-actions';
import { renderApp, type RenderAppOptions, type RenderedApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

import { DepartmentSection } from '../department-section';

function renderDepartment(options: RenderAppOptions = {}): Promise<RenderedApp> {
  return renderApp({ routes: { index: DepartmentSection }, ...options });
}

it('marks the set-up steps that are done', async () => {
  await renderDepartment({ settings: { members: [ADMIN], units: [buildRosterUnit()] } });

  expect(screen.getByText('1 of 3 done')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Add your units/ })).toHaveTextContent(/Done/);
});

it('hides the set-up list from other roles', async () => {
  await renderDepartment({ member: OFFICER });

  expect(screen.queryByText(/^Set up/)).toBeNull();
});

it('changes the time zone with one tap', async () => {
  const { server } = await renderDepartment();

  await pressControl(/Time zone/);
  await pressControl('Mountain', 'radio');
  await pressControl('Save');

  expect(server.database.settings.department.timezone).toBe('America/Denver');
});

it('refuses an unknown time zone', async () => {
  await renderDepartment();

  await pressControl(/Time zone/);
  await fillField('Time zone', 'Eastern Time');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Choose a time zone/);
});
