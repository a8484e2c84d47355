import type { i18n } from 'i18next';

import type { Adapters } from '@/adapters';
import type { DepartmentServices } from '@/services/create-department-services';
import type { Services } from '@/services/create-services';

import type { ToastStore } from './toast-store';

/** What a feature's store factory receives at sign-in. */
export interface FeatureStoreContext {
  adapters: Adapters;
  services: Services;
  departmentServices: DepartmentServices;
  toastStore: ToastStore;
  translator: i18n;
  /** Aborts at sign-out, and when the subscription blocks the app. */
  signal: AbortSignal;
}
