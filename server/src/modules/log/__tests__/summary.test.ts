import { expect, test } from 'vitest';

import { changeSchema } from '../changes.js';
import { storedLogEntrySchema } from '../schemas.js';
import { buildIncidentSummary } from '../summary.js';
import fixture from './merge-fixture.json' with { type: 'json' };

// The app's reduceLogEntries is tested against the same fixture.
const { incidentId, cases } = fixture;
const author = { memberId: null, memberName: null, isLate: false, isRecovered: false };

test.each(cases)('$title', ({ entries, expectedRecords }) => {
  const storedEntries = entries.map((entry) =>
    storedLogEntrySchema.parse({
      ...entry,
      ...author,
      incidentId,
      deviceTime: entry.at,
      kind: 'test',
      text: '',
    }),
  );

  const { records } = buildIncidentSummary(incidentId, storedEntries);

  for (const { recordType, recordId, fields } of changeSchema.array().parse(expectedRecords)) {
    expect(records[recordType]?.get(recordId)).toMatchObject(fields);
  }
});
