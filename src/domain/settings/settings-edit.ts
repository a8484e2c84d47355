import type { Department, Platoon, Settings, ShiftBatch } from '@/api/generated';

const COLLECTION_PATHS = {
  members: '/members',
  units: '/units',
  templates: '/templates',
  platoons: '/platoons',
  shifts: '/shifts',
  inventoryItems: '/inventory-items',
} as const;

type Collection = keyof typeof COLLECTION_PATHS;
type RecordOf<Name extends Collection> = Settings[Name][number];

type CollectionEdit = {
  [Name in Collection]:
    | { action: 'create'; collection: Name; record: RecordOf<Name> }
    | {
        action: 'update';
        collection: Name;
        id: string;
        fields: Partial<RecordOf<Name>>;
        /** For a template: the elements that the user saw. The server keeps any others. */
        knownElementIds?: string[];
      };
}[Collection];

/** One queued change to department settings. `summary` names it on the review screen. */
export type SettingsEdit = { summary: string } & (
  | CollectionEdit
  | { action: 'delete'; collection: 'shifts' | 'inventoryItems'; id: string }
  | { action: 'updateDepartment'; fields: Partial<Pick<Department, 'name' | 'timezone'>> }
  | { action: 'replaceShifts'; batch: ShiftBatch }
);

export interface SettingsRequest {
  method: 'POST' | 'PATCH' | 'DELETE';
  url: string;
  body?: object;
}

export function buildSettingsRequest(edit: SettingsEdit): SettingsRequest {
  switch (edit.action) {
    case 'create':
      return { method: 'POST', url: COLLECTION_PATHS[edit.collection], body: edit.record };
    case 'update':
      return {
        method: 'PATCH',
        url: `${COLLECTION_PATHS[edit.collection]}/${edit.id}`,
        body: { ...edit.fields, knownElementIds: edit.knownElementIds },
      };
    case 'delete':
      return { method: 'DELETE', url: `${COLLECTION_PATHS[edit.collection]}/${edit.id}` };
    case 'updateDepartment':
      return { method: 'PATCH', url: '/department', body: edit.fields };
    case 'replaceShifts':
      return { method: 'POST', url: '/shifts/batch', body: edit.batch };
  }
}

function appendAbsent<Item extends { id: string }>(items: Item[], additions: Item[]): Item[] {
  const ids = new Set(items.map(({ id }) => id));
  return [...items, ...additions.filter(({ id }) => !ids.has(id))];
}

/** Shifts that are named after the platoon take its new label, as they do on the server. */
function updatePlatoon(settings: Settings, id: string, fields: Partial<Platoon>): Settings {
  const previous = settings.platoons.find((platoon) => platoon.id === id);
  if (!previous) return settings;
  const updated = { ...previous, ...fields };
  return {
    ...settings,
    platoons: settings.platoons.map((platoon) => (platoon === previous ? updated : platoon)),
    shifts: settings.shifts.map((shift) =>
      shift.platoonId === id && shift.label === previous.label
        ? { ...shift, label: updated.label }
        : shift,
    ),
  };
}

/** Idempotent, so an edit that the server has already applied can be applied again. */
export function applySettingsEdit(settings: Settings, edit: SettingsEdit): Settings {
  if (edit.action === 'updateDepartment') {
    return { ...settings, department: { ...settings.department, ...edit.fields } };
  }
  if (edit.action === 'replaceShifts') {
    const deletedIds = new Set(edit.batch.deletedShiftIds);
    const retainedShifts = settings.shifts.filter(({ id }) => !deletedIds.has(id));
    return { ...settings, shifts: appendAbsent(retainedShifts, edit.batch.shifts) };
  }
  if (edit.action === 'update' && edit.collection === 'platoons') {
    return updatePlatoon(settings, edit.id, edit.fields);
  }
  return { ...settings, [edit.collection]: editRecords(settings[edit.collection], edit) };
}

function editRecords(
  records: { id: string }[],
  edit: Extract<SettingsEdit, { collection: Collection }>,
): { id: string }[] {
  switch (edit.action) {
    case 'create':
      return appendAbsent(records, [edit.record]);
    case 'update':
      return records.map((record) =>
        record.id === edit.id ? { ...record, ...edit.fields } : record,
      );
    case 'delete':
      return records.filter(({ id }) => id !== edit.id);
  }
}

/** What a device shows before its first `GET /settings` succeeds. */
export function createEmptySettings(department: Department): Settings {
  return {
    department,
    members: [],
    units: [],
    templates: [],
    platoons: [],
    shifts: [],
    inventoryItems: [],
    partners: [],
    partnerItems: [],
    linkedIntegrations: [],
  };
}
