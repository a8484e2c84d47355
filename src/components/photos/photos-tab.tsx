import { FlashList } from '@shopify/flash-list';
import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { listPhotos } from '@/domain/photos/photos';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useLayout } from '@/hooks/use-layout';

import { PhotoTile } from './photo-tile';
import { PhotoViewer } from './photo-viewer';
import { PhotosHeader } from './photos-header';

export function PhotosTab(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const isReadOnly = useIsReadOnly();
  const photos = useIncidentState(listPhotos);
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const openPhoto = photos.find(({ id }) => id === openPhotoId);

  return (
    <View className="flex-1">
      <FlashList
        data={photos}
        numColumns={isTablet ? 3 : 2}
        keyExtractor={({ id }) => id}
        // New photos go first, and FlashList would otherwise scroll to keep the old ones in place.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ flexGrow: 1, padding: isTablet ? 10 : 6 }}
        ListHeaderComponent={<PhotosHeader photoCount={photos.length} />}
        ListEmptyComponent={
          <EmptyState
            icon={Camera}
            title={t('photos.empty.title')}
            description={t(isReadOnly ? 'photos.empty.readOnly' : 'photos.empty.description')}
          />
        }
        renderItem={({ item }) => <PhotoTile photo={item} onOpen={() => setOpenPhotoId(item.id)} />}
      />
      {openPhoto && <PhotoViewer photos={photos} photo={openPhoto} onSelect={setOpenPhotoId} />}
    </View>
  );
}
