import { z } from 'zod';

import { createTextSchema } from '../../lib/schemas.js';
import { MAX_ADDRESS_LENGTH } from '../preplans/schemas.js';

const knownAddressSchema = z
  .object({
    address: z.string(),
    lat: z.number(),
    lon: z.number(),
    source: z.enum(['plan', 'overlay', 'hydrant']),
  })
  .meta({ id: 'KnownAddress' });

export const addressQuerySchema = z.object({ query: createTextSchema(MAX_ADDRESS_LENGTH) });

export const addressLookupSchema = z
  .object({
    match: z
      .union([knownAddressSchema, z.null()])
      .describe('Null unless exactly one place has this address.'),
    suggestions: z.array(knownAddressSchema),
  })
  .meta({ id: 'AddressLookup' });

export type KnownAddress = z.infer<typeof knownAddressSchema>;
export type AddressLookup = z.infer<typeof addressLookupSchema>;
