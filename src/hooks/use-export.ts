import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getResponseBytes } from '@/api/download';
import { exportIncident } from '@/api/generated/sdk.gen';
import type { ExportFormat } from '@/api/generated/types.gen';

import { useAdapters } from './use-adapters';
import { useServices } from './use-services';

/** A report with many photos is large, and the connection on scene is often slow. */
const EXPORT_TIMEOUT_MS = 180_000;

/** Downloads the incident in the format given to `mutate`, then opens the share sheet. */
export function useExport(incidentId: string): UseMutationResult<void, Error, ExportFormat> {
  const { apiClient } = useServices();
  const { sharing } = useAdapters();

  return useMutation({
    mutationFn: async (format: ExportFormat) => {
      const response = await exportIncident({
        client: apiClient,
        path: { incidentId },
        query: { format },
        responseType: 'arraybuffer',
        timeout: EXPORT_TIMEOUT_MS,
      });
      const disposition = String(response.headers['content-disposition']);
      const [, fileName] = /filename="?([^";]+)/.exec(disposition) ?? [];
      if (!fileName)
        throw new Error(`Content-Disposition must hold a filename, received ${disposition}`);
      const [mimeType = ''] = String(response.headers['content-type']).split(';');
      await sharing.shareFile({ fileName, mimeType, bytes: getResponseBytes(response) });
    },
  });
}
