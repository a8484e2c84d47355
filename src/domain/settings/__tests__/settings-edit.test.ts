import { buildSettings } from '@dev/testing/builders/department';
import { buildRosterUnit, buildShift } from '@dev/testing/builders/settings';

import { pickChangedFields } from '../changed-fields';
import { applySettingsEdit } from '../settings-edit';

const summary = 'Edit';

describe('applySettingsEdit', () => {
  it("keeps the server's record when a create has already been applied", () => {
    const record = buildRosterUnit();
    const settings = buildSettings({ units: [{ ...record, capacity: 6 }] });

    const { units } = applySettingsEdit(settings, {
      action: 'create',
      collection: 'units',
      record,
      summary,
    });

    expect(units).toMatchObject([{ capacity: 6 }]);
  });

  it('ignores an update to a record that no longer exists', () => {
    const edit = {
      action: 'update',
      collection: 'shifts',
      id: 'deleted',
      fields: { label: 'B' },
      summary,
    } as const;

    expect(applySettingsEdit(buildSettings(), edit).shifts).toEqual([]);
  });

  it('replaces only the listed shifts', () => {
    const [retainedShift, deletedShift, newShift] = [buildShift(), buildShift(), buildShift()];
    const batch = { shifts: [newShift], deletedShiftIds: [deletedShift.id] };
    const settings = buildSettings({ shifts: [retainedShift, deletedShift] });

    const { shifts } = applySettingsEdit(settings, { action: 'replaceShifts', batch, summary });

    expect(shifts).toEqual([retainedShift, newShift]);
  });
});

describe('pickChangedFields', () => {
  it('compares lists by value', () => {
    const previous = { name: 'Engine 1', crew: ['a'] };

    expect(pickChangedFields(previous, { name: 'Engine 2', crew: ['a'] })).toEqual({
      name: 'Engine 2',
    });
  });
});
