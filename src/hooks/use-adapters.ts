import type { Adapters } from '@/adapters';

import { useAppRuntime } from './app-provider';

export function useAdapters(): Adapters {
  return useAppRuntime().adapters;
}
