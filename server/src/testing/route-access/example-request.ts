import { randomUUID } from 'node:crypto';

import { TEST_START_TIME } from '../test-clock.js';
import { createUniqueEmail } from '../test-department.js';
import { ID_NAMES_BY_KIND, JPEG_IMAGE, type RecordKind } from './department-records.js';
import { type JsonSchema, type Operation, resolveSchema } from './operations.js';

/** `isNew` marks the id of a record that the request creates. */
export type GetId = (kind: RecordKind, isNew?: boolean) => string;

export interface ExampleRequest {
  url: string;
  contentType: string;
  body?: object;
}

/** Values for fields whose rules a JSON schema cannot express. */
const EXAMPLES_BY_FIELD: Partial<Record<string, () => unknown>> = {
  end: () => '2026-03-15T14:00:00.000Z',
  email: createUniqueEmail,
  unitTimerAlarmMin: () => 20,
  isDraft: () => true,
  tasks: () => [],
  benchmarks: () => [],
  checklists: () => [],
  knownElementIds: () => [],
};

const TRANSFER_ANSWER_PATTERN = /\/transfer\/(accept|decline|cancel)$/;

function getKind(idName: string): RecordKind {
  const entry = Object.entries(ID_NAMES_BY_KIND).find(([, names]) => names.includes(idName));
  if (!entry) throw new Error(`ID_NAMES_BY_KIND must list the id name "${idName}"`);
  return entry[0] as RecordKind; // Object.entries widens the keys to string.
}

function holdsId(reference: JsonSchema): boolean {
  const { format, items, properties = {} } = resolveSchema(reference);
  return (
    format === 'uuid' ||
    (items !== undefined && holdsId(items)) ||
    Object.values(properties).some(holdsId)
  );
}

function buildNewId(name: string, getId: GetId): string {
  // These ids are unique only within an incident, so another department's is simply a new id.
  return ['transfer', 'requests'].includes(name) ? randomUUID() : getId(getKind(name), true);
}

/** Builds the required properties, and every optional one that holds an id or has an example. */
function buildObject(schema: JsonSchema, name: string, getId: GetId): object {
  const entries = Object.entries(schema.properties ?? {})
    .filter(
      ([field, property]) =>
        schema.required?.includes(field) === true ||
        holdsId(property) ||
        field in EXAMPLES_BY_FIELD,
    )
    .map(([field, property]) => [
      field,
      field === 'id' ? buildNewId(name, getId) : buildValue(property, field, getId),
    ]);
  // `entries` is not typed as tuples, so Object.fromEntries returns `any`.
  return Object.fromEntries(entries) as object;
}

function buildValue(reference: JsonSchema, name: string, getId: GetId): unknown {
  const schema = resolveSchema(reference);
  const buildExample = EXAMPLES_BY_FIELD[name];
  if (buildExample) return buildExample();
  if (schema.enum) return schema.enum[0];
  if (schema.format === 'uuid') return getId(getKind(name));
  if (schema.format === 'date-time') return TEST_START_TIME;
  if (schema.items) return [buildValue(schema.items, name, getId)];
  if (schema.properties) return buildObject(schema, name, getId);
  const types = [schema.type].flat();
  if (types.includes('integer') || types.includes('number')) return schema.minimum ?? 1;
  return types.includes('boolean') ? false : 'example';
}

/** A log entry's schema admits any change, so these two bodies cannot be derived from it. */
function buildEntryBody(operationId: string, getId: GetId): object | undefined {
  if (operationId !== 'createIncident' && operationId !== 'appendLogEntries') return undefined;
  const incidentId = getId('incident', operationId === 'createIncident');
  const note = {
    id: randomUUID(),
    incidentId,
    memberId: null,
    at: TEST_START_TIME,
    deviceTime: TEST_START_TIME,
    kind: 'note',
    text: 'Smoke showing',
    changes: [],
  };
  if (operationId === 'appendLogEntries') return { entries: [note] };
  const fields = {
    type: 'Structure fire',
    startedAt: TEST_START_TIME,
    status: 'active',
    source: 'manual',
  };
  const changes = [{ recordType: 'incident', recordId: incidentId, fields }];
  return { entry: { ...note, kind: 'started', changes } };
}

/** Derives a valid request from the operation's schemas, taking every id from `getId`. */
export function buildExampleRequest(operation: Operation, getId: GetId): ExampleRequest {
  const { operationId, path, parameters = [], requestBody } = operation;
  const segments = path.split('/');
  const query = new URLSearchParams();
  let url = path;
  for (const parameter of parameters.filter(({ required }) => required)) {
    const placeholder = `{${parameter.name}}`;
    // A path parameter is named by the segment before it: `/units/{id}` holds a unit's id.
    const name = TRANSFER_ANSWER_PATTERN.test(path)
      ? 'offeredIncident'
      : (segments[segments.indexOf(placeholder) - 1] ?? parameter.name);
    const value = String(buildValue(parameter.schema, name, getId));
    if (parameter.in === 'path') url = url.replace(placeholder, value);
    else query.set(parameter.name, value);
  }

  if (requestBody?.content['image/jpeg'])
    return { url, contentType: 'image/jpeg', body: JPEG_IMAGE };
  const bodySchema = requestBody?.content['application/json']?.schema;
  const body =
    buildEntryBody(operationId, getId) ??
    (bodySchema && buildObject(resolveSchema(bodySchema), segments.at(-1) ?? '', getId));
  return { url: `${url}?${query.toString()}`, contentType: 'application/json', body };
}

export function listNamedKinds(operation: Operation): RecordKind[] {
  const kinds = new Set<RecordKind>();
  buildExampleRequest(operation, (kind) => {
    kinds.add(kind);
    return randomUUID();
  });
  return [...kinds];
}
