import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDashboard } from '@/components/dashboard/dashboard-context';
import { PromptCard } from '@/components/emergency/prompt-card';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import {
  listChecklists,
  listPromptedChecklists,
  postponeChecklists,
} from '@/domain/checklists/checklists';
import { getCurrentPar } from '@/domain/par/current-par';
import { hasOpenEmergency } from '@/domain/safety/emergency-alerts';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useLayout } from '@/hooks/use-layout';
import { useRunCommand } from '@/hooks/use-run-command';

import { ChecklistItemList } from './checklist-item-list';

function PromptedChecklist(): ReactElement {
  const { t } = useTranslation();
  const { isTablet, isShortPhone } = useLayout();
  const { activeTabId } = useDashboard();
  const runCommand = useRunCommand();
  const prompted = useIncidentState(listPromptedChecklists);
  const isParOpen = useIncidentState((state) => getCurrentPar(state)?.isOpen ?? false);
  const isSimulation = useIncidentState((state) => state.incident.isSimulation);
  const [openedId, setOpenedId] = useState<string | null>(null);
  const opened = useIncidentState((state) =>
    listChecklists(state).find(({ id }) => id === openedId),
  );
  // A phone's other tabs have no height to spare, and its More button has the badge.
  const isShownOnTab = isTablet ? activeTabId !== 'checklists' : activeTabId === 'tasks';
  // On a short phone, the simulation bar takes the height that the prompt would use.
  const isHeightLimited = isShortPhone && isSimulation;
  const newest = isParOpen || !isShownOnTab || isHeightLimited ? undefined : prompted[0];
  const closeSheet = (): void => setOpenedId(null);

  return (
    <>
      {newest && (
        <PromptCard
          icon={ListChecks}
          tone="accent"
          title={t('checklists.prompt.title', { name: newest.name })}
          description={
            prompted.length > 1
              ? t('checklists.prompt.more', { count: prompted.length - 1 })
              : t('checklists.prompt.items', { count: newest.items.length })
          }
        >
          <Button
            label={t('checklists.prompt.open')}
            aria-label={t('checklists.prompt.openChecklist', { name: newest.name })}
            onPress={() => setOpenedId(newest.id)}
          />
          <IconButton
            icon={X}
            tone="muted"
            label={t('checklists.prompt.later')}
            onPress={() =>
              runCommand(
                postponeChecklists,
                { checklistIds: prompted.map(({ id }) => id) },
                { hasToast: false },
              )
            }
          />
        </PromptCard>
      )}
      {opened && (
        <Sheet
          title={opened.name}
          subtitle={t('checklists.progress', {
            checked: opened.checkedCount,
            count: opened.items.length,
          })}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} className="flex-1" onPress={closeSheet} />}
        >
          <ChecklistItemList ownerId={opened.id} items={opened.items} />
        </Sheet>
      )}
    </>
  );
}

/** Offers the newest triggered checklist. It waits for a Mayday, an evacuation or a PAR to end. */
export function ChecklistPrompt(): ReactElement | null {
  const isReadOnly = useIsReadOnly();
  const isEmergency = useIncidentState(hasOpenEmergency);
  return isReadOnly || isEmergency ? null : <PromptedChecklist />;
}
