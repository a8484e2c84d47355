import { readFileSync } from 'node:fs';

import type { Access } from '../../http/route.js';

export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  minimum?: number;
  required?: string[];
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
}

interface DocumentedOperation {
  operationId: string;
  description: string;
  parameters?: { name: string; in: 'path' | 'query'; required?: boolean; schema: JsonSchema }[];
  requestBody?: { content: Partial<Record<string, { schema: JsonSchema }>> };
}

export interface Operation extends DocumentedOperation {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  /** "PATCH /units/{id}" */
  title: string;
  access: Access;
}

interface OpenApiDocument {
  paths: Record<string, Partial<Record<Operation['method'], DocumentedOperation>>>;
  components: { schemas: Partial<Record<string, JsonSchema>> };
}

const METHODS = ['get', 'post', 'put', 'patch', 'delete'] as const;
const ROLES = ['member', 'officer', 'admin'] as const;

// The drift check keeps this file equal to what the server's own routes generate.
const document = JSON.parse(
  readFileSync(new URL('../../../openapi.json', import.meta.url), 'utf8'),
) as OpenApiDocument;

export const OPERATIONS: Operation[] = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  METHODS.flatMap((method) => {
    const operation = pathItem[method];
    if (!operation) return [];
    const access =
      ROLES.find((role) => operation.description.includes(`Lowest role: ${role}`)) ?? 'public';
    return { ...operation, method, path, title: `${method.toUpperCase()} ${path}`, access };
  }),
);

export function resolveSchema(schema: JsonSchema): JsonSchema {
  return document.components.schemas[schema.$ref?.split('/').at(-1) ?? ''] ?? schema;
}
