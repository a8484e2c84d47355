import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { getOnlyRow } from '../../../db/database.js';
import { createTestDepartment, type TestUser } from '../../../testing/test-department.js';
import { useTestServer } from '../../../testing/test-server.js';
import { fetchSettings } from '../../../testing/test-settings.js';
import { buildBuiltInTemplates } from '../built-in/index.js';
import { type Template, templateSchema, type TemplateTask } from '../schemas.js';
import { assertValidTemplate } from '../validation.js';

const server = useTestServer();

async function fetchStructureFire(admin: TestUser): Promise<Template> {
  const { templates } = await fetchSettings(admin);
  return getOnlyRow(templates.filter(({ incidentType }) => incidentType === 'Structure fire'));
}

function buildChecklists(kind: string, value: string): object {
  return {
    checklists: [{ id: randomUUID(), name: 'Check', items: ['PAR'], trigger: { kind, value } }],
  };
}

describe('built-in templates', () => {
  it('are given to a new department with their limits', async () => {
    const { templates } = await fetchSettings((await createTestDepartment(server)).admin);

    expect(
      templates.map((template) => [
        template.incidentType,
        template.parIntervalMin,
        template.unitTimerWarnMin,
        template.unitTimerAlarmMin,
      ]),
    ).toEqual([
      ['Structure fire', 15, 10, 20],
      ['Commercial fire', 10, 10, 20],
      ['Rural fire', 15, 10, 15],
      ['Vehicle crash', 30, 20, 30],
      ['Brush fire', 30, 45, 60],
      ['Hazmat or gas leak', 10, 15, 20],
      ['Other incident', 20, 10, 20],
    ]);
  });

  it.each(buildBuiltInTemplates())('$incidentType passes validation', (template) => {
    expect(() => assertValidTemplate(templateSchema.parse(template))).not.toThrow();
  });

  it.each(buildBuiltInTemplates().filter(({ tasks }) => tasks.length > 0))(
    '$incidentType uses every kind of trigger',
    ({ checklists }) => {
      expect(new Set(checklists.map(({ trigger }) => trigger.kind))).toEqual(
        new Set(['elapsed', 'benchmark', 'unitCount', 'mayday']),
      );
    },
  );
});

describe('templates', () => {
  it('stores a copy with its own id and the same elements', async () => {
    const { admin } = await createTestDepartment(server);
    const copy = {
      ...(await fetchStructureFire(admin)),
      id: randomUUID(),
      incidentType: 'High-rise',
    };

    await admin.api.post('/templates').send(copy).expect(204);

    expect((await fetchSettings(admin)).templates.at(-1)).toEqual(copy);
  });

  it('gives 20 minutes of rehab to a template that is sent without rehabMin', async () => {
    const { admin } = await createTestDepartment(server);
    const template = await fetchStructureFire(admin);
    const copy = { ...template, id: randomUUID(), incidentType: 'Barn', rehabMin: undefined };

    await admin.api.post('/templates').send(copy).expect(204);

    expect((await fetchSettings(admin)).templates.at(-1)?.rehabMin).toBe(20);
  });

  it('keeps an edited rehabMin through a patch of another field', async () => {
    const { admin } = await createTestDepartment(server);
    const { id } = await fetchStructureFire(admin);

    await admin.api.patch(`/templates/${id}`).send({ rehabMin: 30 }).expect(204);
    await admin.api.patch(`/templates/${id}`).send({ parIntervalMin: 12 }).expect(204);

    expect((await fetchStructureFire(admin)).rehabMin).toBe(30);
  });

  it('reorders tasks and leaves the rest unchanged', async () => {
    const { admin } = await createTestDepartment(server);
    const template = await fetchStructureFire(admin);
    const tasks = [...template.tasks].reverse();

    await admin.api.patch(`/templates/${template.id}`).send({ tasks }).expect(204);

    expect((await fetchSettings(admin)).templates[0]).toEqual({ ...template, tasks });
  });

  it.each([
    ['a warning at the stored alarm limit', { unitTimerWarnMin: 20 }],
    ['removing a benchmark that a checklist needs', { benchmarks: [] }],
    ['an elapsed trigger that is not a number', buildChecklists('elapsed', 'soon')],
    ['a unit count of 0', buildChecklists('unitCount', '0')],
  ])('refuses %s', async (_description, patch) => {
    const { admin } = await createTestDepartment(server);
    const { id } = await fetchStructureFire(admin);

    const response = await admin.api.patch(`/templates/${id}`).send(patch);

    expect(response).toMatchObject({ status: 422, body: { code: 'invalidTemplate' } });
  });

  it('refuses to retire the last template in use', async () => {
    const { admin } = await createTestDepartment(server);
    const statuses: number[] = [];

    for (const { id } of (await fetchSettings(admin)).templates) {
      statuses.push((await admin.api.patch(`/templates/${id}`).send({ isRetired: true })).status);
    }

    expect(statuses).toEqual([204, 204, 204, 204, 204, 204, 409]);
  });
});

describe('a task list from an editor who has not seen an added task', () => {
  function buildTask(name: string): TemplateTask {
    return { id: randomUUID(), name, riskLevel: 'normal', isRit: false };
  }

  const lighting = buildTask('Lighting');

  /** Both editors start from a list that holds only `lighting`. The first adds Drone. */
  async function sendSecondEdit(tasks: TemplateTask[]): Promise<[number, string[]]> {
    const { admin } = await createTestDepartment(server);
    const path = `/templates/${(await fetchStructureFire(admin)).id}`;
    await admin.api
      .patch(path)
      .send({ tasks: [lighting, buildTask('Drone')] })
      .expect(204);

    const { status } = await admin.api.patch(path).send({ tasks, knownElementIds: [lighting.id] });
    return [status, (await fetchStructureFire(admin)).tasks.map(({ name }) => name)];
  }

  it('keeps both additions', async () => {
    expect(await sendSecondEdit([lighting, buildTask('Foam')])).toEqual([
      204,
      ['Lighting', 'Foam', 'Drone'],
    ]);
  });

  it('removes only the task that this editor removed', async () => {
    expect(await sendSecondEdit([])).toEqual([204, ['Drone']]);
  });

  it('holds a name that both added once', async () => {
    expect(await sendSecondEdit([lighting, buildTask('drone')])).toEqual([
      204,
      ['Lighting', 'drone'],
    ]);
  });

  it('is refused when the two together exceed 60 tasks', async () => {
    const tasks = Array.from({ length: 60 }, (_, index) => buildTask(`Task ${index}`));

    expect(await sendSecondEdit(tasks)).toEqual([422, ['Lighting', 'Drone']]);
  });
});
