import { useTranslation } from 'react-i18next';

import type { ResourceRequestInput } from '@/api/generated/types.gen';
import type { ResourceRequestItem } from '@/domain/eoc/resource-requests';
import { useAdapters } from '@/hooks/use-adapters';
import { useDepartmentServices } from '@/hooks/use-department-services';
import { useGuardedWrite } from '@/hooks/use-guarded-write';
import { useIncidentState } from '@/hooks/use-incident-state';
import { queueCancellation, queueResourceRequest } from '@/services/eoc/request-writes';

interface RequestActions {
  /** Gives false, after telling the user, when the request was not stored. */
  saveRequest: (input: Omit<ResourceRequestInput, 'incidentId'> & { id: string }) => boolean;
  cancelRequest: (request: ResourceRequestItem) => void;
}

export function useRequestActions(): RequestActions {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { queue } = useDepartmentServices();
  const incidentId = useIncidentState((state) => state.incidentId);
  const runWrite = useGuardedWrite();

  return {
    saveRequest(input) {
      const description = t('eoc.queueDescription', { summary: t('eoc.summary', input) });
      const isStored =
        runWrite(() => queueResourceRequest(queue, { ...input, incidentId }, description)) !== null;
      if (isStored) haptics.play('success');
      return isStored;
    },
    cancelRequest({ id, qty, resourceType }) {
      const description = t('eoc.cancelDescription', {
        summary: t('eoc.summary', { qty, resourceType }),
      });
      runWrite(() => queueCancellation(queue, id, description));
    },
  };
}
