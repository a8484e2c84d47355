import {
  type BenchmarkDefinition,
  type ChecklistDefinition,
  defineHighRiskTasks,
  defineNormalTasks,
  MAYDAY_CHECKLIST,
  RIT_TASK,
  type TemplateDefinition,
} from './definitions.js';

const INTERIOR_TASKS = defineHighRiskTasks(
  'Fire attack',
  'Backup line',
  'Primary search',
  'Secondary search',
  'Rescue',
  'Roof ventilation',
  'Extension check',
  'Overhaul',
);

const EXTERIOR_TASKS = [
  ...defineNormalTasks('Water supply'),
  RIT_TASK,
  ...defineNormalTasks('Utilities', 'Ground ladders', 'Exposure line', 'Salvage', 'Patient care'),
];

const STRUCTURE_BENCHMARKS: BenchmarkDefinition[] = [
  { name: '360 complete', nerisCode: 'completed_sizeup' },
  { name: 'Water supply' },
  { name: 'RIT ready', nerisCode: 'rapid_intervention_established' },
  { name: 'Water on fire', nerisCode: 'water_on_fire' },
  { name: 'Primary search', nerisCode: 'primary_search_complete' },
  { name: 'Knockdown', nerisCode: 'fire_knocked_down' },
  { name: 'Secondary search' },
  { name: 'Fire under control', nerisCode: 'fire_under_control' },
  { name: 'Loss stopped', nerisCode: 'suppression_complete' },
];

const SIZE_UP_CHECKLIST: ChecklistDefinition = {
  name: 'Size-up',
  trigger: { kind: 'elapsed', value: '0' },
  items: [
    'Anyone unaccounted for?',
    'Is there a basement?',
    'Fire location and wind',
    'Wires and solar panels',
    'Strategy declared',
    'Two out in place',
  ],
};

const PROGRESS_CHECKLISTS: ChecklistDefinition[] = [
  {
    name: '10-minute check',
    trigger: { kind: 'elapsed', value: '10' },
    items: ['Fire is shrinking', 'Attic and floor checked', 'Water is holding', 'Relief is ready'],
  },
  {
    name: '20-minute check',
    trigger: { kind: 'elapsed', value: '20' },
    items: ['Confirm or change strategy', 'Rotate first crews', 'Open rehab'],
  },
];

const SPAN_OF_CONTROL_CHECKLIST: ChecklistDefinition = {
  name: 'Span of control',
  trigger: { kind: 'unitCount', value: '6' },
  items: ['Name a safety officer', 'Set up divisions', 'Set up staging'],
};

const UNDER_CONTROL_CHECKLIST: ChecklistDefinition = {
  name: 'After control',
  trigger: { kind: 'benchmark', value: 'Fire under control' },
  items: [
    'Run a PAR',
    'Second search by a fresh crew',
    'CO check before masks come off',
    'Request an investigator',
    'Arrange help for occupants',
  ],
};

export const STRUCTURE_FIRE: TemplateDefinition = {
  incidentType: 'Structure fire',
  category: 'fire',
  parIntervalMin: 15,
  unitTimerWarnMin: 10,
  unitTimerAlarmMin: 20,
  tasks: [...INTERIOR_TASKS, ...EXTERIOR_TASKS],
  benchmarks: STRUCTURE_BENCHMARKS,
  checklists: [
    SIZE_UP_CHECKLIST,
    ...PROGRESS_CHECKLISTS,
    SPAN_OF_CONTROL_CHECKLIST,
    UNDER_CONTROL_CHECKLIST,
    MAYDAY_CHECKLIST,
  ],
};

export const COMMERCIAL_FIRE: TemplateDefinition = {
  incidentType: 'Commercial fire',
  category: 'fire',
  parIntervalMin: 10,
  unitTimerWarnMin: 10,
  unitTimerAlarmMin: 20,
  tasks: [
    ...INTERIOR_TASKS,
    ...defineHighRiskTasks('Standpipe', 'Roof report'),
    ...EXTERIOR_TASKS,
    ...defineNormalTasks(
      'Sprinkler connection',
      'Forcible entry',
      'Occupant evacuation',
      'Lobby control',
      'Master stream',
    ),
  ],
  benchmarks: [
    ...STRUCTURE_BENCHMARKS,
    { name: 'Fire located' },
    { name: 'Sprinklers supplied' },
    { name: 'Occupants out' },
  ],
  checklists: [
    {
      ...SIZE_UP_CHECKLIST,
      items: [
        ...SIZE_UP_CHECKLIST.items,
        'Pre-plan and alarm panel checked',
        'Roof construction and load',
        'Sprinklers and standpipes',
      ],
    },
    ...PROGRESS_CHECKLISTS,
    SPAN_OF_CONTROL_CHECKLIST,
    UNDER_CONTROL_CHECKLIST,
    MAYDAY_CHECKLIST,
  ],
};

export const RURAL_FIRE: TemplateDefinition = {
  incidentType: 'Rural fire',
  category: 'fire',
  parIntervalMin: 15,
  unitTimerWarnMin: 10,
  unitTimerAlarmMin: 15,
  tasks: [
    ...defineHighRiskTasks('Interior attack', 'Primary search', 'Overhaul'),
    ...defineNormalTasks('Exterior attack'),
    RIT_TASK,
    ...defineNormalTasks('Dump site', 'Fill site', 'Tender shuttle', 'Road control'),
  ],
  benchmarks: [
    { name: '360 complete', nerisCode: 'completed_sizeup' },
    { name: 'Water on fire', nerisCode: 'water_on_fire' },
    { name: 'Steady supply' },
    { name: 'Primary search', nerisCode: 'primary_search_complete' },
    { name: 'Fire under control', nerisCode: 'fire_under_control' },
  ],
  checklists: [
    {
      ...SIZE_UP_CHECKLIST,
      items: [...SIZE_UP_CHECKLIST.items, 'Propane and fuel tanks', 'Enough tenders coming'],
    },
    ...PROGRESS_CHECKLISTS,
    {
      name: 'Water shuttle',
      trigger: { kind: 'unitCount', value: '4' },
      items: [
        'Name a water supply officer',
        'Keep the driveway clear',
        'Set a one-way shuttle route',
        'Name a safety officer',
      ],
    },
    UNDER_CONTROL_CHECKLIST,
    MAYDAY_CHECKLIST,
  ],
};
