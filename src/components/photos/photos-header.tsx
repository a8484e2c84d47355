import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useAdapters } from '@/hooks/use-adapters';
import { useFeatureStores } from '@/hooks/use-feature-stores';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useLayout } from '@/hooks/use-layout';
import { useStoreSelector } from '@/hooks/use-store-selector';

interface PhotosHeaderProps {
  photoCount: number;
}

export function PhotosHeader({ photoCount }: PhotosHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { appState } = useAdapters();
  const { isTablet } = useLayout();
  const isReadOnly = useIsReadOnly();
  const incidentId = useIncidentState((state) => state.incidentId);
  const { addPhotos, isBusy, isCameraDenied, savingIncidentId } = useStoreSelector(
    useFeatureStores().photoCapture,
    (state) => state,
  );
  const LibraryButton = isTablet || isCameraDenied ? Button : IconButton;

  return (
    <View className="gap-3 p-1.5">
      <View className="min-h-13 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
        <View className="shrink">
          <Text role="heading" variant="heading">
            {t('photos.title')}
          </Text>
          <Text variant="detail" tone="muted" aria-live="polite">
            {savingIncidentId === incidentId
              ? t('photos.saving')
              : t('photos.count', { count: photoCount })}
          </Text>
        </View>
        {!isReadOnly && (
          <View className="flex-row gap-2">
            <LibraryButton
              isDisabled={isBusy}
              label={t('photos.library')}
              icon={Images}
              variant={isCameraDenied ? 'primary' : 'outline'}
              onPress={() => addPhotos(incidentId, 'library')}
            />
            {!isCameraDenied && (
              <Button
                isDisabled={isBusy}
                label={t('photos.camera')}
                icon={Camera}
                onPress={() => addPhotos(incidentId, 'camera')}
              />
            )}
          </View>
        )}
      </View>
      {isCameraDenied && !isReadOnly && (
        <Banner
          icon={CameraOff}
          title={t('photos.cameraDenied.title')}
          description={t('photos.cameraDenied.description')}
          action={{
            label: t('photos.cameraDenied.action'),
            onPress: () => appState.openSettings(),
          }}
        />
      )}
    </View>
  );
}
