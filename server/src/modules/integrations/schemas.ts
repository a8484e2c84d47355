import { z } from 'zod';

import { integrationErrorCode, integrationKind } from '../../db/schema/integrations.js';
import { createTextSchema, idSchema, timeSchema } from '../../lib/schemas.js';

export const integrationKindSchema = z
  .enum(integrationKind.enumValues)
  .meta({ id: 'IntegrationKind' });

export const departmentParamsSchema = z.object({ departmentId: idSchema });

const keySchema = z
  .string()
  .min(16)
  .max(500)
  .regex(/^[\x21-\x7e]*$/, 'must hold only printable ASCII characters, without spaces')
  .describe('Write-only. Never logged or returned.');

export const cadLinkSchema = z.object({ key: keySchema }).meta({ id: 'CadLink' });

export const eocLinkSchema = z
  .object({ url: createTextSchema(500).check(z.url({ protocol: /^https?$/ })), key: keySchema })
  .meta({ id: 'EocLink' });

const integrationFailureSchema = z
  .object({
    code: z.enum(integrationErrorCode.enumValues).meta({ id: 'IntegrationErrorCode' }),
    detail: z.string().describe("Technical text for the other system's vendor; may be empty."),
  })
  .meta({ id: 'IntegrationFailure' });

const integrationSchema = z
  .object({
    keySetAt: timeSchema,
    url: z.string().nullable().describe('Where the server sends requests. Null for CAD.'),
    lastMessage: z.object({ at: timeSchema, text: z.string() }).nullable(),
    lastError: z.object({ at: timeSchema, ...integrationFailureSchema.shape }).nullable(),
  })
  .meta({ id: 'Integration' });

export const callTypeSchema = createTextSchema(200).min(1);

export const callTypeMappingSchema = z
  .object({ callType: callTypeSchema, templateId: idSchema.nullable() })
  .meta({ id: 'CallTypeMapping' });

export const integrationsSchema = z
  .object({
    cad: z.union([integrationSchema, z.null()]),
    eoc: z.union([integrationSchema, z.null()]),
    dispatchUrl: z.string().describe('Where CAD posts dispatches.'),
    eocStatusUrl: z.string().describe('Where the EOC posts the status of a request.'),
    callTypes: z.array(callTypeMappingSchema),
  })
  .meta({ id: 'Integrations' });

export const eocTestResultSchema = z
  .object({ failure: z.union([integrationFailureSchema, z.null()]) })
  .meta({ id: 'EocTestResult' });

export type IntegrationKind = z.infer<typeof integrationKindSchema>;
export type IntegrationFailure = z.infer<typeof integrationFailureSchema>;
export type Integration = z.infer<typeof integrationSchema>;
export type CallTypeMapping = z.infer<typeof callTypeMappingSchema>;
export type EocLink = z.infer<typeof eocLinkSchema>;
