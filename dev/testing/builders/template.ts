import { v4 } from 'uuid';

import type { Template } from '@/api/generated/types.gen';

/** Builds a short structure-fire template. */
export function buildTemplate(overrides: Partial<Template> = {}): Template {
  return {
    id: v4(),
    incidentType: 'Structure fire',
    category: 'fire',
    parIntervalMin: 12,
    unitTimerWarnMin: 8,
    unitTimerAlarmMin: 16,
    rehabMin: 25,
    tasks: [
      { id: v4(), name: 'Fire attack', riskLevel: 'high', isRit: false },
      { id: v4(), name: 'RIT', riskLevel: 'normal', isRit: true },
    ],
    benchmarks: [{ id: v4(), name: 'Water on fire', nerisCode: 'water_on_fire' }],
    checklists: [
      {
        id: v4(),
        name: 'Ten minutes',
        items: ['Fire shrinking'],
        trigger: { kind: 'elapsed', value: '10' },
      },
    ],
    isRetired: false,
    ...overrides,
  };
}
