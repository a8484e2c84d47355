import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Platoon, ShiftAssignment } from '@/api/generated';
import { SettingsGroup } from '@/components/settings/settings-group';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useIsAdmin } from '@/hooks/use-is-admin';
import { useQueueSettingsEdit } from '@/hooks/use-queue-settings-edit';
import { useSettings } from '@/hooks/use-settings';

import { PlatoonNameSheet } from './platoon-name-sheet';
import { getPlatoonTint } from './platoon-tint';
import { StaffingSheet } from './staffing-sheet';
import { useStaffingSummary } from './use-staffing-summary';

export function PlatoonList(): ReactElement | null {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const queueEdit = useQueueSettingsEdit();
  const summarizeStaffing = useStaffingSummary();
  const platoons = useSettings((settings) => settings.platoons);
  const [openPlatoon, setOpenPlatoon] = useState<Platoon | null>(null);
  const [renamedPlatoon, setRenamedPlatoon] = useState<Platoon | null>(null);
  if (platoons.length === 0) return null;

  function saveAssignments({ id, label }: Platoon, assignments: ShiftAssignment[]): void {
    const summary = t('shifts.staffing.title', { label });
    if (
      queueEdit({ action: 'update', collection: 'platoons', id, fields: { assignments }, summary })
    ) {
      setOpenPlatoon(null);
    }
  }

  return (
    <SettingsGroup title={t('shifts.regularCrews')}>
      {platoons.map((platoon, index) => (
        <View
          key={platoon.id}
          className={`flex-row items-center ${index > 0 ? 'border-t border-outline' : ''}`}
        >
          <ListRow
            title={platoon.label}
            subtitle={summarizeStaffing(platoon.assignments)}
            leading={<IconTile icon={Users} tone={getPlatoonTint(platoons, platoon.id)} />}
            trailing={isAdmin ? null : undefined}
            className="flex-1"
            onPress={() => setOpenPlatoon(platoon)}
          />
          {isAdmin && (
            <IconButton
              icon={Pencil}
              tone="muted"
              label={t('shifts.rename.title', { label: platoon.label })}
              className="mr-1"
              onPress={() => setRenamedPlatoon(platoon)}
            />
          )}
        </View>
      ))}
      {renamedPlatoon && (
        <PlatoonNameSheet platoon={renamedPlatoon} onClose={() => setRenamedPlatoon(null)} />
      )}
      {openPlatoon && (
        <StaffingSheet
          title={t('shifts.staffing.title', { label: openPlatoon.label })}
          subtitle={t('shifts.staffing.everyShift', { label: openPlatoon.label })}
          initialAssignments={openPlatoon.assignments}
          onSave={(assignments) => saveAssignments(openPlatoon, assignments)}
          onClose={() => setOpenPlatoon(null)}
        />
      )}
    </SettingsGroup>
  );
}
