import { v4 } from 'uuid';

import type {
  InventoryItem,
  Partner,
  Platoon,
  Shift,
  Template,
  Unit,
} from '@/api/generated/types.gen';

export function buildRosterUnit(overrides: Partial<Unit> = {}): Unit {
  const fields = { callSign: 'Engine 1', type: 'engine', capacity: 4 } as const;
  return { id: v4(), ...fields, defaultCrewMemberIds: [], isRetired: false, ...overrides };
}

export function buildPlatoon(overrides: Partial<Platoon> = {}): Platoon {
  return { id: v4(), label: 'A shift', assignments: [], ...overrides };
}

export function buildShift(overrides: Partial<Shift> = {}): Shift {
  const period = { start: '2027-01-10T07:00:00.000Z', end: '2027-01-11T07:00:00.000Z' };
  return {
    id: v4(),
    label: 'A shift',
    ...period,
    platoonId: null,
    assignments: null,
    ...overrides,
  };
}

export function buildInventoryItem(overrides: Partial<InventoryItem> = {}): InventoryItem {
  return { id: v4(), name: 'Class A foam', qty: 12, sharedWithDepartmentIds: [], ...overrides };
}

export function buildPartner(overrides: Partial<Partner> = {}): Partner {
  return { id: v4(), departmentId: v4(), name: 'Fairview Fire', status: 'active', ...overrides };
}

/** Two tasks, and a benchmark that opens a checklist. */
export function buildEditableTemplate(overrides: Partial<Template> = {}): Template {
  return {
    id: v4(),
    incidentType: 'Structure fire',
    category: 'fire',
    parIntervalMin: 15,
    unitTimerWarnMin: 10,
    unitTimerAlarmMin: 20,
    isRetired: false,
    tasks: [
      { id: v4(), name: 'Fire attack', riskLevel: 'high', isRit: false },
      { id: v4(), name: 'Water supply', riskLevel: 'normal', isRit: false },
    ],
    benchmarks: [{ id: v4(), name: 'Under control', nerisCode: null }],
    checklists: [
      {
        id: v4(),
        name: 'After control',
        items: ['Run a PAR'],
        trigger: { kind: 'benchmark', value: 'Under control' },
      },
    ],
    ...overrides,
  };
}
