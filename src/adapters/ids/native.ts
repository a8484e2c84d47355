import { randomUUID } from 'expo-crypto';

import type { IdsAdapter } from './types';

export const nativeIds: IdsAdapter = { createId: () => randomUUID() };
