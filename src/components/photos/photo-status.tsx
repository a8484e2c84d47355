import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';

import type { PhotoImage } from './use-photo-image';

const UPLOAD_BADGES = {
  uploading: { icon: CloudUpload, tone: 'accent' },
  waiting: { icon: CloudOff, tone: 'warning' },
  refused: { icon: TriangleAlert, tone: 'danger' },
} as const;

interface UploadBadgeProps {
  uploadState: PhotoImage['uploadState'];
  className?: string;
}

export function UploadBadge({ uploadState, className }: UploadBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  if (!uploadState) return null;
  return (
    <Badge
      label={t(`photos.upload.${uploadState}`)}
      className={className}
      {...UPLOAD_BADGES[uploadState]}
    />
  );
}

interface AbsentImageProps {
  absence: PhotoImage['absence'];
}

/** Fills the place of an image that the device does not have. */
export function AbsentImage({ absence }: AbsentImageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center justify-center gap-1.5 bg-surface-raised p-3">
      {absence === 'loading' ? (
        <Spinner tone="muted" />
      ) : (
        <>
          <Icon as={absence === 'notUploaded' ? CloudUpload : CloudOff} size={24} tone="muted" />
          <Text variant="detail" tone="muted" className="text-center">
            {t(`photos.absence.${absence}`)}
          </Text>
        </>
      )}
    </View>
  );
}
