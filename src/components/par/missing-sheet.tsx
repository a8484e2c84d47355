import CircleCheck from 'lucide-react-native/icons/circle-check';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { SectionLabel } from '@/components/ui/section-label';
import { Sheet } from '@/components/ui/sheet';
import {
  type MissingResolution,
  resolveMissing,
  updateMissing,
} from '@/domain/par/missing-commands';
import type { MissingCrew } from '@/domain/par/missing-crews';
import { findCrew } from '@/domain/safety/crews';
import { getUnitEmergency } from '@/domain/safety/unit-emergency';
import { useEmergencyCommands } from '@/hooks/use-emergency-commands';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useRunCommand } from '@/hooks/use-run-command';
import { joinDetails } from '@/lib/join-details';
import { toggleItem } from '@/lib/toggle-item';

interface MissingSheetProps {
  missingCrew: MissingCrew;
  onClose: () => void;
}

/** Takes who is missing and how many answered. Each tap is saved, so closing loses nothing. */
export function MissingSheet({ missingCrew, onClose }: MissingSheetProps): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const { declareMayday } = useEmergencyCommands();
  const { crewId, name, presentCount, expectedCount, missingNames } = missingCrew;
  const crew = useIncidentState((state) => findCrew(state, crewId));
  const hasMayday = useIncidentState((state) => getUnitEmergency(state, crewId) === 'mayday');
  const selectableNames = [...new Set([...(crew?.memberNames ?? []), ...missingNames])];
  const hasSeveralMembers = expectedCount > 1;

  function saveDetails(details: Pick<MissingCrew, 'presentCount' | 'missingNames'>): void {
    runCommand(updateMissing, { crewId, ...details }, { hasToast: false });
  }

  function toggleName(memberName: string): void {
    const names = toggleItem(missingNames, memberName);
    const countFromNames = names.length > 0 ? Math.max(0, expectedCount - names.length) : null;
    // A reported count that is lower than the names explain is kept.
    const isCountReported =
      presentCount !== null && presentCount < expectedCount - missingNames.length;
    saveDetails({
      presentCount: isCountReported ? presentCount : countFromNames,
      missingNames: names,
    });
  }

  function resolveAlert(resolution: MissingResolution): void {
    onClose();
    runCommand(resolveMissing, { crewId, resolution });
  }

  return (
    <Sheet
      title={t('par.missingSheet.title', { name })}
      subtitle={joinDetails(crew?.division?.name, crew?.taskName)}
      onClose={onClose}
      footer={
        <>
          {!hasMayday && (
            <Button
              label={t('par.missingSheet.declareMayday')}
              icon={Siren}
              variant="danger"
              className="flex-[2]"
              onPress={() => declareMayday({ crewId, who: missingNames })}
            />
          )}
          <Button
            label={t('common.done')}
            variant="secondary"
            className="flex-1"
            onPress={onClose}
          />
        </>
      }
    >
      {hasSeveralMembers && selectableNames.length > 0 && (
        <View className="gap-2">
          <SectionLabel>{t('par.missingSheet.who')}</SectionLabel>
          <View className="flex-row flex-wrap gap-2">
            {selectableNames.map((memberName) => (
              <Chip
                key={memberName}
                role="checkbox"
                label={memberName}
                isSelected={missingNames.includes(memberName)}
                onPress={() => toggleName(memberName)}
              />
            ))}
          </View>
        </View>
      )}
      {hasSeveralMembers && (
        <View className="gap-2">
          <SectionLabel>{t('par.missingSheet.present')}</SectionLabel>
          <View role="radiogroup" className="flex-row flex-wrap gap-2">
            {Array.from({ length: expectedCount }, (_, index) => expectedCount - 1 - index).map(
              (present) => (
                <Chip
                  key={present}
                  label={t('par.count', { present, expected: expectedCount })}
                  isSelected={present === presentCount}
                  isDisabled={present > Math.max(0, expectedCount - missingNames.length)}
                  onPress={() => saveDetails({ presentCount: present, missingNames })}
                />
              ),
            )}
          </View>
        </View>
      )}
      {/* Not in the footer, where a tap that means "close this sheet" would clear the alert. */}
      <View className="gap-2">
        <SectionLabel>{t('par.missingSheet.resolve')}</SectionLabel>
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t('par.missingSheet.found')}
            icon={CircleCheck}
            variant="outline"
            onPress={() => resolveAlert('found')}
          />
          <Button
            label={t('par.missingSheet.markedInError')}
            variant="outline"
            onPress={() => resolveAlert('markedInError')}
          />
        </View>
      </View>
    </Sheet>
  );
}
