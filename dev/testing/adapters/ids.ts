import { randomUUID } from 'node:crypto';

import type { IdsAdapter } from '@/adapters/ids/types';

export const testIds: IdsAdapter = { createId: () => randomUUID() };
