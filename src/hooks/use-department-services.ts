import type { DepartmentServices } from '@/services/create-department-services';

import { useSignedInContext } from './signed-in-provider';

export function useDepartmentServices(): DepartmentServices {
  return useSignedInContext().departmentServices;
}
