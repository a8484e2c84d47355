import fc from 'fast-check';

import {
  ID_NAMES_BY_KIND,
  type PopulatedDepartment,
  type RecordKind,
} from '../route-access/department-records.js';
import type { Operation } from '../route-access/operations.js';
import { buildValue, type GetKnownValues, invalidValue } from './values.js';

export interface GeneratedRequest {
  url: string;
  json: string | undefined;
}

/** Adds the department's ids to `knownValues`, under every name by which a request holds them. */
export function collectKnownValues(
  { id, ids }: PopulatedDepartment,
  knownValues: Record<string, unknown[]>,
): GetKnownValues {
  const idValues = Object.entries(ID_NAMES_BY_KIND).flatMap(([kind, names]) =>
    // Object.entries widens the keys to string.
    names.map((name): [string, unknown[]] => [name, [ids[kind as RecordKind]]]),
  );
  const valuesByName = new Map([
    ...idValues,
    ['departmentId', [id]],
    ...Object.entries(knownValues),
  ]);
  return (name) => valuesByName.get(name);
}

function encodeValue(value: unknown): string {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return new URLSearchParams({ v: text }).toString().slice('v='.length);
}

export function buildRequest(
  { path, parameters = [], requestBody }: Operation,
  getKnownValues: GetKnownValues,
): fc.Arbitrary<GeneratedRequest> {
  const segments = path.split('/');
  const parameterValues = parameters.map(({ name, schema, required }) => {
    // `/units/{id}` holds a unit's id, so the segment before a parameter also names it.
    const knownName = getKnownValues(name)
      ? name
      : (segments[segments.indexOf(`{${name}}`) - 1] ?? name);
    const value = buildValue(schema, knownName, getKnownValues);
    return required ? value : fc.option(value, { nil: undefined, freq: 2 });
  });
  const bodySchema = requestBody?.content['application/json']?.schema;
  const body = bodySchema
    ? buildValue(bodySchema, 'body', getKnownValues)
    : fc.option(invalidValue, { nil: undefined });

  return fc.tuple(fc.tuple(...parameterValues), body).map(([values, bodyValue]) => {
    let pathname = path;
    const queryParts: string[] = [];
    parameters.forEach((parameter, index) => {
      if (values[index] === undefined) return;
      const text = encodeValue(values[index]);
      if (parameter.in === 'path') pathname = pathname.replace(`{${parameter.name}}`, text);
      else queryParts.push(`${parameter.name}=${text}`);
    });
    const json = requestBody && bodyValue !== undefined ? JSON.stringify(bodyValue) : undefined;
    return { url: `${pathname}?${queryParts.join('&')}`, json };
  });
}
