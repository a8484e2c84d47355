import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';

interface UploadProgressProps {
  progress: number;
  /** Shown once the file has been sent and the server is working on it. */
  processingLabel: string;
}

export function UploadProgress({ progress, processingLabel }: UploadProgressProps): ReactElement {
  const { t } = useTranslation();
  const label =
    progress < 1
      ? t('preplans.uploading', { percent: Math.round(progress * 100) })
      : processingLabel;
  return (
    <View className="gap-2 py-2">
      <Text isTabular className="font-semibold">
        {label}
      </Text>
      <ProgressBar label={label} value={progress} />
    </View>
  );
}
