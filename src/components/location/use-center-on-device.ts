import { useTranslation } from 'react-i18next';

import type { CameraControls } from '@/components/map/canvas/use-map-camera';
import { useAdapters } from '@/hooks/use-adapters';
import { useToastStore } from '@/hooks/use-toast-store';

/** Returns a function that moves the map to the device, or says why it cannot. */
export function useCenterOnDevice(controls: CameraControls): () => void {
  const { t } = useTranslation();
  const { location } = useAdapters();
  const showToast = useToastStore((state) => state.showToast);

  return () =>
    void location.getCurrentPosition().then((result) => {
      if (result.status === 'granted') controls.centerOn(result.position);
      else showToast({ message: t(`map.location.${result.status}`), tone: 'danger' });
    });
}
