import Truck from 'lucide-react-native/icons/truck';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Unit } from '@/api/generated';
import { EmptyState } from '@/components/common/empty-state';
import { useFindActiveMembers } from '@/components/roster/use-roster';
import { NoMatches } from '@/components/settings/no-matches';
import { RecordList } from '@/components/settings/record-list';
import { SettingsScreen } from '@/components/settings/settings-screen';
import { SearchInput } from '@/components/ui/input/search-input';
import { useIsAdmin } from '@/hooks/use-is-admin';
import { useSettings } from '@/hooks/use-settings';

import { UnitFormSheet } from './unit-form-sheet';
import { UnitRow } from './unit-row';
import { useShortCallSigns, useUnits } from './use-units';

export function UnitsSection(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const findActiveMembers = useFindActiveMembers();
  const hasUnits = useSettings(({ units }) => units.length > 0);
  const [search, setSearch] = useState('');
  const [editor, setEditor] = useState<{ unit?: Unit } | null>(null);
  const matchingUnits = useUnits(search);
  const shortCallSigns = useShortCallSigns();
  const unitsInService = matchingUnits.filter(({ isRetired }) => !isRetired);

  return (
    <SettingsScreen
      title={t('settings.units.title')}
      action={{ label: t('settings.units.add'), onPress: () => setEditor({}) }}
      isScrollable={false}
    >
      <RecordList
        filter={search}
        toolbar={
          hasUnits && (
            <SearchInput
              label={t('settings.units.search')}
              value={search}
              onChangeText={setSearch}
            />
          )
        }
        groups={[
          {
            title: t('settings.units.inServiceGroup', { count: unitsInService.length }),
            records: unitsInService,
          },
          {
            title: t('settings.retiredGroup'),
            records: matchingUnits.filter(({ isRetired }) => isRetired),
          },
        ]}
        renderRecord={(unit) => (
          <UnitRow
            unit={unit}
            shortCallSign={shortCallSigns.get(unit.callSign)}
            crew={findActiveMembers(unit.defaultCrewMemberIds)}
            emptyCrewText={t('settings.units.noDefaultCrew')}
            onPress={isAdmin ? () => setEditor({ unit }) : undefined}
          />
        )}
        emptyState={
          hasUnits ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon={Truck}
              title={t('settings.units.empty.title')}
              description={t('settings.units.empty.description')}
            />
          )
        }
      />
      {editor && <UnitFormSheet unit={editor.unit} onClose={() => setEditor(null)} />}
    </SettingsScreen>
  );
}
