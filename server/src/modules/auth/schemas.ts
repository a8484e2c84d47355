import { z } from 'zod';

import { createTextSchema } from '../../lib/schemas.js';
import { departmentSchema } from '../departments/schemas.js';
import { memberSchema } from '../members/schemas.js';

const MAX_PASSWORD_LENGTH = 200;

export const newPasswordSchema = z.string().min(8).max(MAX_PASSWORD_LENGTH);

const deviceSchema = z.object({
  deviceId: createTextSchema(100)
    .min(1)
    .optional()
    .describe("Random and private. Lets one member upload another's entries from the same device."),
  deviceName: createTextSchema(100).optional(),
});

export const signInRequestSchema = z
  .object({
    email: createTextSchema(254).min(1).toLowerCase(),
    password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
    ...deviceSchema.shape,
  })
  .meta({ id: 'SignInRequest' });

export const acceptInvitationRequestSchema = z
  .object({ code: z.string().min(1).max(64), password: newPasswordSchema, ...deviceSchema.shape })
  .meta({ id: 'AcceptInvitationRequest' });

const sessionProfileShape = {
  member: memberSchema,
  department: departmentSchema,
  mapboxAccessToken: z.string().nullable(),
};

export const sessionProfileSchema = z.object(sessionProfileShape).meta({ id: 'SessionProfile' });

export const newSessionSchema = z
  .object({ token: z.string(), ...sessionProfileShape })
  .meta({ id: 'NewSession' });

export type Device = z.infer<typeof deviceSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type AcceptInvitationRequest = z.infer<typeof acceptInvitationRequestSchema>;
export type SessionProfile = z.infer<typeof sessionProfileSchema>;
export type NewSession = z.infer<typeof newSessionSchema>;
