import {
  defineHighRiskTasks,
  defineNormalTasks,
  MAYDAY_CHECKLIST,
  type TemplateDefinition,
} from './definitions.js';

export const VEHICLE_CRASH: TemplateDefinition = {
  incidentType: 'Vehicle crash',
  category: 'crash',
  parIntervalMin: 30,
  unitTimerWarnMin: 20,
  unitTimerAlarmMin: 30,
  tasks: [
    ...defineHighRiskTasks('Extrication', 'Traffic control', 'In-vehicle care'),
    ...defineNormalTasks(
      'Blocking',
      'Stabilization',
      'Triage',
      'Treatment',
      'Transport',
      'Landing zone',
    ),
  ],
  benchmarks: [
    { name: 'Scene blocked' },
    { name: 'Triage complete' },
    { name: 'Extrication complete', nerisCode: 'extrication_complete' },
    { name: 'Last patient transported' },
    { name: 'Road open' },
  ],
  checklists: [
    {
      name: 'Size-up',
      trigger: { kind: 'elapsed', value: '0' },
      items: [
        'Block upstream traffic',
        'Count vehicles and patients',
        'Anyone trapped or ejected?',
        'Fuel, wires and high-voltage batteries',
        'Enough ambulances coming',
      ],
    },
    {
      name: '15-minute check',
      trigger: { kind: 'elapsed', value: '15' },
      items: [
        'Extrication plan is working',
        'Hospitals notified',
        'Advance warning covers the queue',
      ],
    },
    {
      name: 'Span of control',
      trigger: { kind: 'unitCount', value: '5' },
      items: [
        'Name a safety officer',
        'Set up a medical group',
        'Keep an exit lane for ambulances',
      ],
    },
    {
      name: 'Clearing the road',
      trigger: { kind: 'benchmark', value: 'Last patient transported' },
      items: ['Fluids contained', 'Scene handed to police', 'Blocking unit leaves last'],
    },
    MAYDAY_CHECKLIST,
  ],
};

export const BRUSH_FIRE: TemplateDefinition = {
  incidentType: 'Brush fire',
  category: 'brush',
  parIntervalMin: 30,
  unitTimerWarnMin: 45,
  unitTimerAlarmMin: 60,
  tasks: [
    ...defineHighRiskTasks('Flank attack', 'Hand line', 'Structure defense'),
    ...defineNormalTasks('Lookout', 'Water supply', 'Evacuation', 'Mop-up'),
  ],
  benchmarks: [
    { name: 'Size-up', nerisCode: 'completed_sizeup' },
    { name: 'Anchor point' },
    { name: 'Forward spread stopped' },
    { name: 'Contained' },
    { name: 'Controlled', nerisCode: 'fire_under_control' },
  ],
  checklists: [
    {
      name: 'Size-up',
      trigger: { kind: 'elapsed', value: '0' },
      items: [
        'Size, fuel and rate of spread',
        'Wind and slope',
        'Structures threatened',
        'Lookouts posted and radios checked',
        'Escape routes and safety zones known',
      ],
    },
    {
      name: '30-minute check',
      trigger: { kind: 'elapsed', value: '30' },
      items: [
        'Weather update',
        'Spot fires checked',
        'Escape routes still open',
        'Water for crews',
      ],
    },
    {
      name: 'Span of control',
      trigger: { kind: 'unitCount', value: '6' },
      items: ['Name a safety officer', 'Set a division on each flank', 'Set up staging'],
    },
    {
      name: 'After containment',
      trigger: { kind: 'benchmark', value: 'Contained' },
      items: ['Run a PAR', 'Flag hazard trees', 'Protect the point of origin', 'Schedule a patrol'],
    },
    MAYDAY_CHECKLIST,
  ],
};

export const HAZMAT: TemplateDefinition = {
  incidentType: 'Hazmat or gas leak',
  category: 'hazmat',
  parIntervalMin: 10,
  unitTimerWarnMin: 15,
  unitTimerAlarmMin: 20,
  tasks: [
    ...defineHighRiskTasks('Reconnaissance', 'Leak control', 'Rescue'),
    ...defineNormalTasks('Isolation', 'Metering'),
    { name: 'Backup team', riskLevel: 'normal', isRit: true },
    ...defineNormalTasks('Decontamination', 'Evacuation'),
  ],
  benchmarks: [
    { name: 'Isolated' },
    { name: 'Product identified' },
    { name: 'Zones set' },
    { name: 'Decontamination ready' },
    { name: 'Source controlled' },
  ],
  checklists: [
    {
      name: 'Size-up',
      trigger: { kind: 'elapsed', value: '0' },
      items: [
        'Stay upwind and uphill',
        'Isolate and deny entry',
        'Remove ignition sources',
        'Anyone exposed?',
        'Call the utility or hazmat team',
      ],
    },
    {
      name: '15-minute check',
      trigger: { kind: 'elapsed', value: '15' },
      items: ['Meter readings recorded', 'Wind has not shifted', 'Evacuation distance is enough'],
    },
    {
      name: 'Span of control',
      trigger: { kind: 'unitCount', value: '5' },
      items: ['Name a safety officer', 'Stage outside the warm zone', 'Medic standing by'],
    },
    {
      name: 'After control',
      trigger: { kind: 'benchmark', value: 'Source controlled' },
      items: ['Run a PAR', 'Meter before anyone returns', 'Record exposures', 'Hand over the site'],
    },
    MAYDAY_CHECKLIST,
  ],
};

export const BLANK: TemplateDefinition = {
  incidentType: 'Other incident',
  category: 'other',
  parIntervalMin: 20,
  unitTimerWarnMin: 10,
  unitTimerAlarmMin: 20,
  tasks: [],
  benchmarks: [],
  checklists: [MAYDAY_CHECKLIST],
};
