import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Switch } from '@/components/ui/switch';
import { hasCommandAuthority } from '@/domain/incidents/permissions';
import { isSharingExpired } from '@/domain/sharing/share-link';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';
import { useSession } from '@/hooks/use-session';
import { useSetSharing } from '@/hooks/use-set-sharing';

import { ShareSheet } from './share-sheet';

/**
 * Turning it on starts sharing at once. Turning it off only opens the sheet, because stopping
 * ends every viewer's link for good.
 */
export function ShareToggle(): ReactElement | null {
  const { t } = useTranslation();
  const { member } = useSession();
  const isOnline = useIsOnline();
  const incident = useIncidentState((state) => state.incident);
  const isExpired = useNow((now) => isSharingExpired(incident, now));
  const sharing = useSetSharing(incident.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (incident.isSimulation || isExpired) return null;

  const canChange = hasCommandAuthority(incident, member);

  function openSheet(isTurningOn: boolean): void {
    setIsSheetOpen(true);
    if (isTurningOn && isOnline && canChange) sharing.mutate(true);
    else sharing.reset();
  }

  return (
    <>
      <Switch label={t('sharing.toggle')} value={incident.isShared} onChange={openSheet} />
      {isSheetOpen && (
        <ShareSheet sharing={sharing} canChange={canChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
