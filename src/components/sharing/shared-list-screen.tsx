import { useFocusEffect, useIsFocused, useRouter } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { LoadFallback } from '@/components/common/load-fallback';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { useAdapters } from '@/hooks/use-adapters';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLayout } from '@/hooks/use-layout';
import { useSharedIncidents } from '@/hooks/use-shared-incidents';
import { listOpenedLinks, type OpenedLink } from '@/services/sharing/opened-links';

import { LinkSection } from './link-section';
import { OpenLinkSheet } from './open-link-sheet';

export function SharedListScreen(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { storage } = useAdapters();
  const router = useRouter();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const getErrorMessage = useErrorMessage();
  const { data: departmentLinks, error, refetch } = useSharedIncidents(isFocused && isOnline);
  const [openedLinks, setOpenedLinks] = useState<OpenedLink[]>([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useFocusEffect(useCallback(() => setOpenedLinks(listOpenedLinks(storage)), [storage]));

  const openLink = (token: string): void => router.push(`/shared/${token}`);
  const otherLinks = openedLinks.filter(
    ({ token }) => !departmentLinks?.some((link) => link.token === token),
  );

  function renderContent(): ReactElement {
    if (!isOnline || !departmentLinks) {
      return (
        <LoadFallback
          offlineMessage={{
            title: t('sharing.list.offlineTitle'),
            description: t('sharing.list.offlineDescription'),
          }}
          errorMessage={
            error && { title: t('sharing.list.failedTitle'), description: getErrorMessage(error) }
          }
          onRetry={refetch}
        />
      );
    }
    if (departmentLinks.length + otherLinks.length === 0) {
      return (
        <EmptyState
          icon={Share2}
          title={t('sharing.list.emptyTitle')}
          description={t('sharing.list.emptyDescription')}
        />
      );
    }
    return (
      <>
        <LinkSection
          title={t('sharing.list.department')}
          links={departmentLinks}
          onOpen={openLink}
        />
        <LinkSection title={t('sharing.list.opened')} links={otherLinks} onOpen={openLink} />
      </>
    );
  }

  const openButton = (
    <Button
      label={t('sharing.list.openLink')}
      icon={Link}
      isDisabled={!isOnline}
      onPress={() => setIsSheetOpen(true)}
    />
  );
  return (
    <Screen
      title={t('sharing.list.title')}
      actions={isTablet && openButton}
      footer={!isTablet && openButton}
    >
      {renderContent()}
      {isSheetOpen && <OpenLinkSheet onOpen={openLink} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
