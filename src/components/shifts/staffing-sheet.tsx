import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { Member, ShiftAssignment, Unit } from '@/api/generated';
import { MemberPickerSheet } from '@/components/roster/member-picker-sheet';
import { useFindActiveMembers } from '@/components/roster/use-roster';
import { useScrollReset } from '@/components/settings/use-scroll-reset';
import { Button } from '@/components/ui/button';
import { SearchInput } from '@/components/ui/input/search-input';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { UnitRow } from '@/components/units/unit-row';
import { useShortCallSigns, useUnits } from '@/components/units/use-units';
import { groupMemberIdsByUnit, setUnitCrew } from '@/domain/shifts/staffing';
import { useIsAdmin } from '@/hooks/use-is-admin';
import { useSettings } from '@/hooks/use-settings';
import { formatMemberName } from '@/lib/member-name';

interface StaffingSheetProps {
  title: string;
  subtitle: string;
  initialAssignments: ShiftAssignment[];
  onSave: (assignments: ShiftAssignment[]) => void;
  /** Returns a changed shift to its platoon's crews. */
  onReset?: () => void;
  onClose: () => void;
}

/** Puts the members of a platoon, or of one shift, on units. */
export function StaffingSheet({
  initialAssignments,
  onSave,
  onReset,
  ...sheetProps
}: StaffingSheetProps): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const findActiveMembers = useFindActiveMembers();
  const allUnits = useSettings((settings) => settings.units);
  const [search, setSearch] = useState('');
  const listRef = useScrollReset<Unit>(search);
  const [editedAssignments, setEditedAssignments] = useState<ShiftAssignment[] | null>(null);
  // A null unit stands for the members who are on duty with no unit.
  const [picker, setPicker] = useState<{ unit: Unit | null } | null>(null);
  const units = useUnits(search).filter(({ isRetired }) => !isRetired);
  const shortCallSigns = useShortCallSigns();

  const assignments = editedAssignments ?? initialAssignments;
  const memberIdsByUnit = groupMemberIdsByUnit(assignments);
  const getCrew = (unit: Unit | null): Member[] =>
    findActiveMembers(memberIdsByUnit.get(unit?.id ?? null) ?? []);
  const callSignsByMemberId = new Map(
    allUnits.flatMap(({ id, callSign }) =>
      (memberIdsByUnit.get(id) ?? []).map((memberId) => [memberId, callSign] as const),
    ),
  );

  return (
    <Sheet
      isDirty={editedAssignments !== null}
      isScrollable={false}
      footer={
        isAdmin && (
          <>
            {onReset && (
              <Button
                label={t('shifts.staffing.reset')}
                variant="secondary"
                className="flex-1"
                onPress={onReset}
              />
            )}
            <Button
              label={t('common.save')}
              className="flex-1"
              onPress={editedAssignments ? () => onSave(editedAssignments) : sheetProps.onClose}
            />
          </>
        )
      }
      {...sheetProps}
    >
      <View className="px-5 pb-2">
        <SearchInput label={t('settings.units.search')} value={search} onChangeText={setSearch} />
      </View>
      <View className="h-[460px] shrink px-1">
        <FlashList
          ref={listRef}
          data={units}
          keyExtractor={({ id }) => id}
          renderItem={({ item: unit }) => (
            <UnitRow
              unit={unit}
              shortCallSign={shortCallSigns.get(unit.callSign)}
              crew={getCrew(unit)}
              emptyCrewText={t(
                unit.defaultCrewMemberIds.length > 0
                  ? 'shifts.staffing.defaultCrew'
                  : 'shifts.staffing.nobody',
              )}
              onPress={isAdmin ? () => setPicker({ unit }) : undefined}
            />
          )}
          ListFooterComponent={
            <ListRow
              title={t('shifts.staffing.noUnit')}
              subtitle={
                getCrew(null).map(formatMemberName).join(', ') || t('shifts.staffing.nobody')
              }
              hasDivider
              onPress={isAdmin ? () => setPicker({ unit: null }) : undefined}
            />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
        />
      </View>
      {picker && (
        <MemberPickerSheet
          title={picker.unit?.callSign ?? t('shifts.staffing.noUnit')}
          selectedIds={getCrew(picker.unit).map(({ id }) => id)}
          capacity={picker.unit?.capacity}
          callSignsByMemberId={callSignsByMemberId}
          onChange={(memberIds) =>
            setEditedAssignments(setUnitCrew(assignments, picker.unit?.id ?? null, memberIds))
          }
          onClose={() => setPicker(null)}
        />
      )}
    </Sheet>
  );
}
