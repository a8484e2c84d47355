import { deriveId } from '../../lib/derive-id.js';
import { initializeRecord, updateRecord } from '../log/build-change.js';
import type { Change, RecordFields, RecordType } from '../log/changes.js';
import { getRecord, type IncidentSummary } from '../log/summary.js';
import type { Template } from '../templates/schemas.js';
import { normalizeCallType } from './call-types.js';
import type { Dispatch } from './schemas.js';
import type { DispatchUpdate } from './update.js';

type IncidentFields = RecordFields<'incident'>;

/** Feeds send 0, 0 for a call that they could not locate. */
function getCoordinates({ lat, lon }: Dispatch): { lat: number; lon: number } | undefined {
  if (typeof lat !== 'number' || typeof lon !== 'number') return undefined;
  return lat === 0 && lon === 0 ? undefined : { lat, lon };
}

function buildTypeFields(callType: string, template: Template | undefined): IncidentFields {
  if (!template) return { type: callType };
  const { category, parIntervalMin, unitTimerWarnMin, unitTimerAlarmMin, rehabMin } = template;
  const limits = { parIntervalMin, unitTimerWarnMin, unitTimerAlarmMin, rehabMin };
  return { type: template.incidentType, templateId: template.id, category, ...limits };
}

/** Copies the template's content with the ids that a device derives, so no item appears twice. */
function buildTemplateRecords(summary: IncidentSummary, template: Template | undefined): Change[] {
  const { incidentId, records } = summary;
  const getId = (recordType: RecordType, name: string): string =>
    deriveId(incidentId, recordType, name.trim().toLowerCase());
  const getPosition = (recordType: RecordType, index: number): number =>
    (records[recordType]?.size ?? 0) + index;
  if (!template) return [];
  return [
    ...template.tasks.map(({ id, ...task }, index) =>
      initializeRecord('task', getId('task', task.name), {
        ...task,
        position: getPosition('task', index),
      }),
    ),
    ...template.benchmarks.map(({ name, nerisCode }, index) =>
      initializeRecord('benchmark', getId('benchmark', name), {
        kind: name,
        nerisCode,
        position: getPosition('benchmark', index),
      }),
    ),
    ...template.checklists.map(({ id, ...checklist }, index) =>
      initializeRecord('checklist', getId('checklist', checklist.name), {
        ...checklist,
        position: getPosition('checklist', index),
      }),
    ),
  ];
}

export function buildIncidentStart(
  summary: IncidentSummary,
  dispatch: Dispatch,
  template: Template | undefined,
  startedAt: string,
): DispatchUpdate {
  const { incidentId } = summary;
  const location = { address: dispatch.address, ...getCoordinates(dispatch) };
  const call = { dispatchId: String(dispatch.dispatchId), callType: dispatch.type };
  return {
    changes: [
      updateRecord('incident', incidentId, {
        ...buildTypeFields(dispatch.type, template),
        ...location,
        startedAt,
        status: 'active',
        source: 'cad',
        isSimulation: false,
      }),
      updateRecord('dispatch', incidentId, { ...call, ...location }),
      ...buildTemplateRecords(summary, template),
    ],
    descriptions: [],
  };
}

function wasEditedByMember(summary: IncidentSummary, fields: (keyof IncidentFields)[]): boolean {
  return summary.entries.some(
    ({ memberId, changes }) =>
      memberId !== null &&
      changes.some(
        (change) =>
          change.recordType === 'incident' && fields.some((field) => field in change.fields),
      ),
  );
}

/** Logs what CAD has changed about the call, and applies it unless a member has edited that part. */
export function buildIncidentUpdate(
  summary: IncidentSummary,
  dispatch: Dispatch,
  template: Template | undefined,
): DispatchUpdate {
  const { incidentId } = summary;
  const previous = getRecord(summary, 'dispatch', incidentId);
  const changes: Change[] = [];
  const descriptions: string[] = [];

  if (normalizeCallType(dispatch.type) !== normalizeCallType(previous?.callType ?? '')) {
    changes.push(updateRecord('dispatch', incidentId, { callType: dispatch.type }));
    descriptions.push(`call type is now ${dispatch.type}`);
    if (!wasEditedByMember(summary, ['type', 'templateId'])) {
      const { templateId } = summary.incident;
      const typeFields = buildTypeFields(dispatch.type, template);
      // As on a device, only the first template sets the limits that running timers use.
      const fields = templateId
        ? { type: typeFields.type, category: typeFields.category }
        : typeFields;
      changes.push(
        updateRecord('incident', incidentId, fields),
        ...buildTemplateRecords(summary, template),
      );
    }
  }

  const { address } = dispatch;
  const hasNewAddress = address !== '' && address !== previous?.address;
  if (hasNewAddress) {
    changes.push(updateRecord('dispatch', incidentId, { address }));
    descriptions.push(`address is now ${address}`);
    if (!wasEditedByMember(summary, ['address'])) {
      changes.push(updateRecord('incident', incidentId, { address }));
    }
  }

  const coordinates = getCoordinates(dispatch);
  const hasMoved =
    coordinates && (coordinates.lat !== previous?.lat || coordinates.lon !== previous.lon);
  // A pin that CAD gave with the old address would point to the wrong building.
  const hasStalePin = !coordinates && hasNewAddress && typeof previous?.lat === 'number';
  if (hasMoved === true || hasStalePin) {
    const pin = coordinates ?? { lat: null, lon: null };
    changes.push(updateRecord('dispatch', incidentId, pin));
    descriptions.push(coordinates ? 'location updated' : 'location withdrawn');
    if (!wasEditedByMember(summary, ['lat', 'lon']))
      changes.push(updateRecord('incident', incidentId, pin));
  }
  return { changes, descriptions };
}
