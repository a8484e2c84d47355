import { Image } from 'expo-image';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDashboard } from '@/components/dashboard/dashboard-context';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Photo } from '@/domain/photos/photos';
import { formatTime } from '@/lib/time';

import { AbsentImage, UploadBadge } from './photo-status';
import { usePhotoAuthor } from './use-photo-author';
import { usePhotoImage } from './use-photo-image';

interface PhotoTileProps {
  photo: Photo;
  onOpen: () => void;
}

export function PhotoTile({ photo, onOpen }: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const { uri, absence, uploadState } = usePhotoImage(photo.id);
  const time = formatTime(photo.takenAt, useDashboard().timezone);
  const authorName = usePhotoAuthor(photo);
  const labelParts = [
    t('photos.photoAt', { time }),
    authorName,
    uploadState && t(`photos.upload.${uploadState}`),
  ];

  return (
    <Card className="m-1.5 p-0" aria-label={labelParts.filter(Boolean).join(', ')} onPress={onOpen}>
      <View className="aspect-[4/3]">
        {uri ? (
          <Image
            source={{ uri }}
            accessibilityLabel=""
            recyclingKey={photo.id}
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <AbsentImage absence={absence} />
        )}
        <UploadBadge uploadState={uploadState} className="absolute left-2 top-2 max-w-[92%]" />
      </View>
      <View className="flex-row items-center gap-1 px-2 py-2">
        <Text variant="detail" isTabular className="font-semibold">
          {time}
        </Text>
        <Text variant="detail" tone="muted" numberOfLines={1} className="flex-1">
          {authorName}
        </Text>
        {photo.lat !== null && <Icon as={MapPin} size={15} tone="muted" />}
      </View>
    </Card>
  );
}
