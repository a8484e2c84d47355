import { FIREFIGHTER } from '@dev/testing/builders/department';
import { buildEditableTemplate } from '@dev/testing/builders/settings';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceApp } from '@dev/testing/render-app';
import { renderScreen } from '@dev/testing/render-screen';
import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import type { Template } from '@/api/generated';

import { TemplateScreen } from '../template-screen';

const TEMPLATE = buildEditableTemplate();

function TestTemplateScreen(): ReactElement {
  return <TemplateScreen templateId={TEMPLATE.id} />;
}

/** Returns a function that lists the templates that the server holds. */
async function renderTemplate(): Promise<() => Template[]> {
  const { server } = await renderScreen(TestTemplateScreen, {
    routes: {
      'settings/templates/[templateId]': () => null,
    },
    settings: { templates: [TEMPLATE] },
  });
  return () => server.database.settings.templates;
}

it('appends a high-risk task', async () => {
  const listTemplates = await renderTemplate();

  await pressControl('Add task');
  await enterText('Name', 'Standpipe');
  await pressControl('High risk', 'radio');
  await pressControl('Save');

  expect(listTemplates()[0]?.tasks[2]).toMatchObject({ name: 'Standpipe', riskLevel: 'high' });
});

it('moves a task up', async () => {
  const listTemplates = await renderTemplate();

  await pressControl('Reorder');
  await pressControl('Move Water supply up');

  expect(listTemplates()[0]?.tasks).toMatchObject([
    { name: 'Water supply' },
    { name: 'Fire attack' },
  ]);
});

it('restores a removed task on Undo', async () => {
  const { server, runtime } = await renderScreen(TestTemplateScreen, {
    settings: { templates: [TEMPLATE] },
  });
  await pressControl(/Fire attack/);
  await pressControl('Remove');
  expect(screen.queryByText('Fire attack')).toBeNull();

  await advanceApp(0, runtime.toastStore.getState().toast?.action?.onPress);

  expect(server.database.settings.templates).toEqual([TEMPLATE]);
});

it('tells the server which elements the admin saw', async () => {
  const app = await renderScreen(TestTemplateScreen, { settings: { templates: [TEMPLATE] } });
  await app.setConnected(false);

  await pressControl('Reorder');
  await pressControl('Move Water supply up');

  const { departmentServices } = app.runtime.services.session.store.getState();
  expect(departmentServices?.queue.store.getState().requests[0]?.body).toMatchObject({
    knownElementIds: expect.arrayContaining(TEMPLATE.tasks.map(({ id }) => id)),
  });
});

it('shows 20 minutes of rehab for a template that has no rehab time', async () => {
  await renderTemplate();

  await pressControl('Name and limits');

  expect(screen.getByLabelText('Rehab')).toHaveDisplayValue('20');
});

it('saves the rehab time', async () => {
  const listTemplates = await renderTemplate();

  await pressControl('Name and limits');
  await enterText('Rehab', '30');
  await pressControl('Save');

  expect(listTemplates()[0]?.rehabMin).toBe(30);
});

it.each([
  ['Rehab', '', 'Enter a whole number from 1 to 240.'],
  ['Timer warning', '20', 'Set the alarm later than the warning.'],
  ['PAR every', '0', 'Enter a whole number from 1 to 240.'],
  ['PAR every', '', 'Enter a whole number from 1 to 240.'],
])('refuses "%s" set to "%s"', async (label, text, expectedError) => {
  await renderTemplate();

  await pressControl('Name and limits');
  await enterText(label, text);
  await pressControl('Save');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

it('keeps a checklist attached to its renamed benchmark', async () => {
  const listTemplates = await renderTemplate();

  await pressControl('Under control');
  await enterText('Name', 'Fire controlled');
  await pressControl('Save');

  expect(listTemplates()[0]?.checklists[0]?.trigger.value).toBe('Fire controlled');
});

it('offers no removal of a benchmark that opens a checklist', async () => {
  await renderTemplate();

  await pressControl('Under control');

  expect(screen.getByText(/Opens the “After control” checklist/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();
});

it('makes one checklist item of each line that has text', async () => {
  const listTemplates = await renderTemplate();

  await pressControl('Add checklist');
  await enterText('Name', 'Second alarm');
  await enterText('Items', 'Staging\n\n  Rehab \n');
  await pressControl('Unit count', 'radio');
  await enterText('Units on scene', '8');
  await pressControl('Save');

  expect(listTemplates()[0]?.checklists[1]).toMatchObject({
    items: ['Staging', 'Rehab'],
    trigger: { kind: 'unitCount', value: '8' },
  });
});

it('duplicates the template under a new name', async () => {
  const listTemplates = await renderTemplate();

  await pressControl('Duplicate');
  await pressControl('Save');

  expect(listTemplates()).toMatchObject([
    TEMPLATE,
    { incidentType: 'Structure fire copy', tasks: TEMPLATE.tasks },
  ]);
});

it('cannot retire the only template', async () => {
  await renderTemplate();

  expect(screen.getByRole('button', { name: /^Retire/ })).toBeDisabled();
});

it("lets a member read a checklist's items but not edit them", async () => {
  await renderScreen(TestTemplateScreen, {
    member: FIREFIGHTER,
    settings: { templates: [TEMPLATE] },
  });

  await pressControl(/After control/);

  expect(screen.getByText('Run a PAR')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
