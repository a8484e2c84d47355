import fc from 'fast-check';

import { type JsonSchema, resolveSchema } from '../route-access/operations.js';

/** The keywords that value generation reads, beyond those that example requests need. */
interface FullSchema extends JsonSchema {
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  maximum?: number;
  minLength?: number;
  maxLength?: number;
  pattern?: string;
}

/** Gives values that reach past validation for a field, such as a real id; or undefined. */
export type GetKnownValues = (fieldName: string) => unknown[] | undefined;

const EDGE_CASE_TEXTS = [
  'Engine 1',
  'Structure fire',
  '',
  ' ',
  '0',
  '-1',
  '=1+1',
  '%_\\',
  `'"`,
  '(?[*',
  '<b>&amp;</b>',
  '__proto__',
  'constructor',
  'a\r\nb',
  '../..',
  'Ñandú 消防 🔥',
  '\u202e\u0001\ufffe',
  'W'.repeat(4000),
];

const EDGE_CASE_TIMES = [
  '2026-03-14T13:00:00.000Z',
  '2026-03-15T14:00:00.000Z',
  '2026-03-08T02:30:00-05:00',
  '1970-01-01T00:00:00Z',
  '9998-12-31T23:59:59.999999999Z',
];

/** Values that break most rules, whatever the field's type. */
export const invalidValue: fc.Arbitrary<unknown> = fc.oneof(
  fc.constantFrom<unknown[]>(
    ...[null, true, [], {}, [[]], [null], { length: 1e9 }, -1, 0.5, 2 ** 31, 2 ** 53, 1e308],
    ...['', 'a\0b', '\ud83d', 'x'.repeat(5000), 'NaN', '2026-02-30T00:00:00Z'],
    ...[
      '0000-01-01T00:00:00+23:59',
      '9999-12-31T23:59:59-23:59',
      '00000000-0000-0000-0000-000000000000',
    ],
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

function buildText({ format, minLength = 0, maxLength = 200 }: FullSchema): fc.Arbitrary<string> {
  if (format === 'uuid') return fc.uuid({ version: 4 });
  if (format === 'date-time') return fc.constantFrom(...EDGE_CASE_TIMES);
  if (format === 'email') return fc.uuid().map((id) => `${id}@example.org`);
  return fc
    .oneof(fc.constantFrom(...EDGE_CASE_TEXTS), fc.string({ unit: 'grapheme' }))
    .map((text) => Array.from(text.padEnd(minLength, 'x')).slice(0, maxLength).join(''));
}

function buildValidValue(
  schema: FullSchema,
  name: string,
  getKnownValues: GetKnownValues,
): fc.Arbitrary<unknown> {
  const buildChild = (child: JsonSchema, childName = name): fc.Arbitrary<unknown> =>
    buildValue(child, childName, getKnownValues);
  const variants =
    schema.anyOf ??
    schema.oneOf ??
    (Array.isArray(schema.type) ? schema.type.map((type) => ({ ...schema, type })) : undefined);
  if (variants) return fc.oneof(...variants.map((variant) => buildChild(variant)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.items) return fc.array(buildChild(schema.items), { maxLength: 4 });
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(
      ([field, child]) => [field, buildChild(child, field)] as const,
    );
    return fc.record(Object.fromEntries(fields), {
      requiredKeys: schema.required ?? [],
      noNullPrototype: true,
    });
  }

  const { type, minimum: min = -1e9, maximum: max = 1e9 } = schema;
  if (type === 'null') return fc.constant(null);
  if (type === 'boolean') return fc.boolean();
  if (type === 'integer') return fc.integer({ min: Math.ceil(min), max });
  if (type === 'number') return fc.double({ min, max, noNaN: true });
  const knownValues = getKnownValues(name);
  return knownValues ? fc.constantFrom(...knownValues) : buildText(schema);
}

/** Generates values that mostly fit the schema, so that a fault can be nested at any depth. */
export function buildValue(
  reference: JsonSchema,
  name: string,
  getKnownValues: GetKnownValues,
): fc.Arbitrary<unknown> {
  const validValue = buildValidValue(resolveSchema(reference), name, getKnownValues);
  return fc.oneof({ arbitrary: validValue, weight: 30 }, { arbitrary: invalidValue, weight: 1 });
}

/** FUZZ_RUN_COUNT makes a longer run with a new seed, which fast-check prints on a failure. */
export function getRunParameters(defaultRunCount: number): fc.Parameters<unknown> {
  const runCount = process.env.FUZZ_RUN_COUNT;
  const run = runCount ? { numRuns: Number(runCount) } : { numRuns: defaultRunCount, seed: 1 };
  return { ...run, endOnFailure: true };
}

/** A request that takes this long counts as a hang. */
export const HANG_TIMEOUT_MS = 60_000;
