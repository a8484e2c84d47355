import { describe, expect, it } from 'vitest';

import { createTestDepartment } from '../../../testing/test-department.js';
import { useTestServer } from '../../../testing/test-server.js';
import { SCENARIOS } from '../catalog.js';
import { scenarioListSchema } from '../schemas.js';

const server = useTestServer();

describe('GET /scenarios', () => {
  it('lists five scenarios, the guided one first', async () => {
    const { admin } = await createTestDepartment(server);

    const { scenarios } = scenarioListSchema.parse(
      (await admin.api.get('/scenarios').expect(200)).body,
    );

    expect(scenarios.map(({ title }) => title)).toEqual([
      'Your first incident',
      'House fire',
      'Crash with six patients',
      'Farmhouse fire',
      'House fire with a Mayday',
    ]);
  });

  it('answers 304 to a device that holds the current list', async () => {
    const { admin } = await createTestDepartment(server);
    const { headers } = await admin.api.get('/scenarios');

    await admin.api.get('/scenarios').set('If-None-Match', String(headers.etag)).expect(304);
  });

  it('requires a session', async () => {
    await server.api.get('/scenarios').expect(401);
  });
});

describe.each(SCENARIOS)('$title', ({ script, objectives, template }) => {
  const times = script.map(({ atSec }) => atSec);
  const events = script.map(({ event }) => event);
  const responses = objectives.filter((objective) => objective.type === 'response');

  it('lasts 5 to 12 minutes', () => {
    expect(times.at(-1)).toBeGreaterThanOrEqual(5 * 60);
    expect(times.at(-1)).toBeLessThanOrEqual(12 * 60);
  });

  it('is in time order', () => {
    expect(times).toEqual(times.toSorted((first, second) => first - second));
  });

  it('brings every dispatched unit on scene, and no other', () => {
    const dispatched = events.flatMap((event) => (event.type === 'dispatch' ? event.units : []));
    const arrivals = events.filter((event) => event.type === 'arrival');

    expect(new Set(arrivals.map(({ callSign }) => callSign))).toEqual(
      new Set(dispatched.map(({ callSign }) => callSign)),
    );
  });

  it('has an event for the cue of each objective', () => {
    const cues = events.map((event) => 'cue' in event && event.cue);

    expect(cues).toEqual(expect.arrayContaining(responses.map(({ cue }) => cue)));
  });

  it('names only the tasks and benchmarks of its template', () => {
    const references = [...events, ...responses.map(({ action }) => action)];
    const names = references.flatMap((reference) => [
      ...('taskName' in reference ? [reference.taskName] : []),
      ...('benchmarkName' in reference ? [reference.benchmarkName] : []),
    ]);

    expect([...template.highRiskTasks, ...template.normalTasks, ...template.benchmarks]).toEqual(
      expect.arrayContaining(names),
    );
  });
});
