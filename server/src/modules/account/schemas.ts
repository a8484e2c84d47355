import { z } from 'zod';

import { newPasswordSchema, signInRequestSchema } from '../auth/schemas.js';

export const passwordChangeSchema = z
  .object({ currentPassword: signInRequestSchema.shape.password, newPassword: newPasswordSchema })
  .meta({ id: 'PasswordChange' });

const signedInDeviceSchema = z
  .object({
    id: z.uuid().describe('The id of the session.'),
    name: z.string().nullable(),
    signedInAt: z.iso.datetime(),
    lastUsedAt: z.iso.datetime(),
    isCurrent: z.boolean(),
  })
  .meta({ id: 'SignedInDevice' });

export const deviceListSchema = z
  .object({ devices: z.array(signedInDeviceSchema) })
  .meta({ id: 'DeviceList' });

export type PasswordChange = z.infer<typeof passwordChangeSchema>;
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;
