import type { Feature } from 'geojson';

import { createFileError } from './errors.js';
import { assertJsonContainerCount, assertRowCount } from './import-limits.js';

const MAX_PROPERTY_COUNT = 500;

/** A feature as found in a file: nothing below its top level has been validated. */
export type UncheckedFeature = { [Key in keyof Feature]?: unknown };

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isArray(value: unknown): value is unknown[] {
  return Array.isArray(value);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw createFileError('fileNotGeoJson', `file is not GeoJSON: invalid JSON (${reason})`);
  }
}

/** An array element may be a bare record such as `{ "lat": 40.7, "lon": -74, "gpm": 1200 }`. */
export function toFeature(item: unknown): UncheckedFeature {
  if (!isObject(item)) return {};
  return 'geometry' in item || 'properties' in item ? item : { properties: item };
}

function getFeatureItems(root: unknown): unknown[] {
  if (Array.isArray(root)) return root;
  if (isObject(root) && root.type === 'Feature') return [root];
  if (isObject(root) && root.type === 'FeatureCollection' && Array.isArray(root.features)) {
    return root.features;
  }
  throw createFileError(
    'fileNotGeoJson',
    'file is JSON but not GeoJSON: expected "type": "FeatureCollection" and a "features" array',
  );
}

/** Returns the elements of a FeatureCollection or an array, or a lone Feature. */
export function readFeatureItems(text: string): unknown[] {
  assertJsonContainerCount(text);
  const items = getFeatureItems(parseJson(text));
  assertRowCount(items.length);
  return items;
}

export function getProperties(feature: UncheckedFeature): Record<string, unknown> {
  return isObject(feature.properties) ? feature.properties : {};
}

/** Returns a scalar as trimmed text, and anything else as an empty string. */
export function toText(value: unknown): string {
  if (typeof value === 'string') return value.trim();
  return typeof value === 'number' || typeof value === 'boolean' ? String(value) : '';
}

/** Features omit null properties, so every feature contributes names. */
export function listPropertyNames(items: unknown[]): string[] {
  const names = new Set<string>();
  for (const item of items) {
    for (const name of Object.keys(getProperties(toFeature(item)))) {
      if (names.size < MAX_PROPERTY_COUNT) names.add(name);
    }
  }
  return [...names];
}
