import { zChange } from '@/api/generated/zod.gen';
import { reduceLogEntries } from '@/domain/log/reduce-log-entries';

import fixture from '../../server/src/modules/log/__tests__/merge-fixture.json';
import { buildEntry } from '../testing/builders/incident';

// The server's buildIncidentSummary is tested against the same fixture.
const { incidentId, cases } = fixture;
const changesSchema = zChange.array();

test.each(cases)('$title', ({ entries, expectedRecords }) => {
  const incidentEntries = entries.map((entry) =>
    buildEntry({ ...entry, incidentId, changes: changesSchema.parse(entry.changes) }),
  );

  const { records } = reduceLogEntries(incidentId, incidentEntries);

  for (const { recordType, recordId, fields } of changesSchema.parse(expectedRecords)) {
    expect(records[recordType].get(recordId)).toMatchObject(fields);
  }
});
