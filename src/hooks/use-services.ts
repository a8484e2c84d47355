import type { Services } from '@/services/create-services';

import { useAppRuntime } from './app-provider';

export function useServices(): Services {
  return useAppRuntime().services;
}
