import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDashboard } from '@/components/dashboard/dashboard-context';
import { Banner } from '@/components/ui/banner';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { deletePhoto, type Photo } from '@/domain/photos/photos';
import { useAdapters } from '@/hooks/use-adapters';
import { useDepartmentServices } from '@/hooks/use-department-services';
import { COMPACT_FONT_SCALE } from '@/hooks/use-font-scale';
import { useRunCommand } from '@/hooks/use-run-command';
import { useSession } from '@/hooks/use-session';
import { useToastStore } from '@/hooks/use-toast-store';
import { formatPosition, getPosition } from '@/lib/geo/position';
import { joinDetails } from '@/lib/join-details';
import { formatDate, formatTimeWithSeconds } from '@/lib/time';

import { AbsentImage, UploadBadge } from './photo-status';
import { usePhotoAuthor } from './use-photo-author';
import { usePhotoImage } from './use-photo-image';
import { ZoomableImage } from './zoomable-image';

interface PhotoViewerProps {
  photos: readonly Photo[];
  photo: Photo;
  onSelect: (photoId: string | null) => void;
}

export function PhotoViewer({ photos, photo, onSelect }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const { mode, timezone } = useDashboard();
  const { member } = useSession();
  const { sharing } = useAdapters();
  const { files } = useDepartmentServices().photos;
  const showToast = useToastStore((state) => state.showToast);
  const runCommand = useRunCommand();
  const { uri, absence, uploadState, retry } = usePhotoImage(photo.id);
  const authorName = usePhotoAuthor(photo);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const index = photos.indexOf(photo);
  const [previousPhoto, nextPhoto] = [photos[index - 1], photos[index + 1]];
  const time = formatTimeWithSeconds(photo.takenAt, timezone);
  const title = t('photos.photoAt', { time });
  const position = getPosition(photo);
  const origin = joinDetails(formatDate(photo.takenAt, timezone), authorName);
  const location = position ? formatPosition(position) : t('photos.noLocation');
  const canRetry = uploadState === 'refused' || (!uri && absence === 'unavailable');

  function showAdjacentPhoto(direction: 'previous' | 'next'): void {
    const adjacentPhoto = direction === 'next' ? nextPhoto : previousPhoto;
    if (adjacentPhoto) onSelect(adjacentPhoto.id);
  }

  async function sharePhoto(): Promise<void> {
    try {
      const bytes = await files.read(photo.id);
      const fileName = `photo-${time.replaceAll(':', '')}.jpg`;
      if (bytes) await sharing.shareFile({ bytes, fileName, mimeType: 'image/jpeg' });
    } catch {
      showToast({ message: t('common.errors.unexpected'), tone: 'danger' });
    }
  }

  function confirmDelete(): void {
    setIsConfirmingDelete(false);
    if (runCommand(deletePhoto, { photoId: photo.id }, { isAllowedWhenClosed: true }))
      onSelect(null);
  }

  const footer = (
    <View className="flex-1 flex-row items-center gap-2">
      <IconButton
        icon={ChevronLeft}
        variant="secondary"
        label={t('photos.previous')}
        isDisabled={!previousPhoto}
        onPress={() => showAdjacentPhoto('previous')}
      />
      <Text
        tone="muted"
        isTabular
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="min-w-12 shrink text-center"
      >
        {t('photos.position', { number: index + 1, total: photos.length })}
      </Text>
      <IconButton
        icon={ChevronRight}
        variant="secondary"
        label={t('photos.next')}
        isDisabled={!nextPhoto}
        onPress={() => showAdjacentPhoto('next')}
      />
      <View className="flex-1" />
      {uri && (
        <IconButton
          icon={Share}
          variant="secondary"
          label={t('photos.share')}
          onPress={sharePhoto}
        />
      )}
      {mode === 'live' && photo.createdByMemberId === member.id && (
        <IconButton
          icon={Trash}
          variant="destructive"
          label={t('photos.delete')}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
    </View>
  );

  return (
    <Sheet
      size="full"
      title={title}
      subtitle={`${origin}\n${location}`}
      isScrollable={false}
      footer={footer}
      onClose={() => onSelect(null)}
    >
      {canRetry && (
        <Banner
          variant="strip"
          tone="danger"
          title={t(uri ? 'photos.refused' : 'photos.downloadFailed')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      <View className="flex-1">
        {uri ? (
          <ZoomableImage key={photo.id} uri={uri} label={title} onSwipe={showAdjacentPhoto} />
        ) : (
          <AbsentImage absence={absence} />
        )}
        {!canRetry && <UploadBadge uploadState={uploadState} className="absolute left-3 top-3" />}
      </View>
      {isConfirmingDelete && (
        <ConfirmSheet
          title={t('photos.deleteTitle')}
          message={t('photos.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={confirmDelete}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Sheet>
  );
}
