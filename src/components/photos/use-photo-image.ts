import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDepartmentServices } from '@/hooks/use-department-services';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsOnline } from '@/hooks/use-is-online';
import { useStoreSelector } from '@/hooks/use-store-selector';

export interface PhotoImage {
  uri: string | null;
  /** Why `uri` is null. */
  absence: 'loading' | 'notUploaded' | 'unavailable';
  /** Null once the server has the image, and for another device's photo. */
  uploadState: 'uploading' | 'waiting' | 'refused' | null;
  retry: () => void;
}

export function usePhotoImage(photoId: string): PhotoImage {
  const { photos, sync } = useDepartmentServices();
  const isOnline = useIsOnline();
  const incidentId = useIncidentState((state) => state.incidentId);
  const status = useStoreSelector(photos.files.store, ({ files }) => files.get(photoId)?.status);
  const version = useStoreSelector(sync.store, ({ resourceVersions }) => resourceVersions.photos);
  const { data, isError, refetch } = useQuery({
    queryKey: ['photoUri', photoId],
    queryFn: ({ signal }) => photos.loadUri({ incidentId, photoId }, signal),
  });

  const isNotUploaded = data === null;
  useEffect(() => {
    if (isNotUploaded) void refetch();
  }, [isNotUploaded, refetch, version]);

  const pendingState = isOnline ? 'uploading' : 'waiting';
  const loadState = isNotUploaded ? 'notUploaded' : 'loading';
  const uploadStates = {
    pending: pendingState,
    refused: 'refused',
    uploaded: null,
    downloaded: null,
  } as const;
  return {
    uri: data ?? null,
    absence: isError ? 'unavailable' : loadState,
    uploadState: status ? uploadStates[status] : null,
    retry: () =>
      status === 'refused' ? photos.files.setStatus(photoId, 'pending') : void refetch(),
  };
}
