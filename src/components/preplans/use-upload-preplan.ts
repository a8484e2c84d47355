import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { uploadPreplan } from '@/api/generated/sdk.gen';
import type { UploadPreplanData, UploadResult } from '@/api/generated/types.gen';
import { buildUploadOptions } from '@/api/upload';
import { useFeatureStores } from '@/hooks/use-feature-stores';
import { useServices } from '@/hooks/use-services';

interface PreplanUpload {
  upload: UseMutationResult<UploadResult, Error, UploadPreplanData['body']>;
  /** The fraction of the file that has been sent. */
  progress: number;
}

export function useUploadPreplan(): PreplanUpload {
  const { apiClient } = useServices();
  const { hydrants, preplans } = useFeatureStores().map;
  const [progress, setProgress] = useState(0);

  const upload = useMutation({
    mutationFn: async (body: UploadPreplanData['body']) => {
      setProgress(0);
      return (await uploadPreplan({ client: apiClient, body, ...buildUploadOptions(setProgress) }))
        .data;
    },
    onSuccess: () => {
      preplans.refresh();
      hydrants.refresh();
    },
  });
  return { upload, progress };
}
