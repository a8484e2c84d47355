import Handshake from 'lucide-react-native/icons/handshake';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardGrid } from '@/components/common/card-grid';
import { CheckInSheet } from '@/components/staffing/check-in-sheet';
import { MutualAidSheet } from '@/components/staffing/mutual-aid-sheet';
import { Button } from '@/components/ui/button';
import { SearchInput } from '@/components/ui/input/search-input';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { addUnits, type ArrivalStatus } from '@/domain/units/add-units';
import { listAddableUnits } from '@/domain/units/addable-units';
import { matchesCallSign } from '@/domain/units/call-sign';
import { COMPACT_FONT_SCALE, useFontScale } from '@/hooks/use-font-scale';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useLayout } from '@/hooks/use-layout';
import { useRunCommand } from '@/hooks/use-run-command';
import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';

import { ArrivalStatusControl } from './arrival-status-control';
import { UnitOption } from './unit-option';

const MAX_UNIT_COUNT_WITHOUT_SEARCH = 12;
const MAX_OPTION_COUNT = 48;

interface AddUnitsSheetProps {
  onClose: () => void;
}

export function AddUnitsSheet({ onClose }: AddUnitsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const hasLargeText = useFontScale() > COMPACT_FONT_SCALE;
  const columnCount = (isTablet ? 3 : 2) - Number(hasLargeText);
  const { clock } = useServices();
  const runCommand = useRunCommand();
  const settings = useSettings((value) => value);
  const state = useIncidentState((value) => value);
  const [openedAt] = useState(() => clock.getTime());
  const [status, setStatus] = useState<ArrivalStatus>('onScene');
  const [search, setSearch] = useState('');
  const [checkedCallSigns, setCheckedCallSigns] = useState<readonly string[]>([]);
  const [nestedSheet, setNestedSheet] = useState<'mutualAid' | 'checkIn' | null>(null);

  const units = useMemo(
    () => listAddableUnits(state, settings, openedAt),
    [state, settings, openedAt],
  );
  const matchingUnits = units.filter(({ callSign }) => matchesCallSign(callSign, search));
  // In the order they were tapped, which is the order they arrived.
  const checkedUnits = checkedCallSigns.flatMap((callSign) =>
    units.filter((unit) => unit.callSign === callSign),
  );

  function toggleUnit(callSign: string): void {
    setCheckedCallSigns((previous) =>
      previous.includes(callSign)
        ? previous.filter((other) => other !== callSign)
        : [...previous, callSign],
    );
  }

  function finishNestedSheet(): void {
    if (checkedUnits.length === 0) onClose();
    else setNestedSheet(null);
  }

  function getEmptyText(): string {
    if (units.length > 0) return t('board.add.noMatch');
    return t(settings.units.length > 0 ? 'board.add.allOnIncident' : 'board.add.noUnits');
  }

  const nestedSheetProps = { onDone: finishNestedSheet, onClose: () => setNestedSheet(null) };
  return (
    <Sheet
      size="lg"
      title={t('board.add.title')}
      onClose={onClose}
      footer={
        units.length > 0 && (
          <View className={isTablet ? 'flex-1 flex-row gap-3' : 'flex-1 gap-3'}>
            <ArrivalStatusControl value={status} onChange={setStatus} />
            <Button
              label={t('board.add.addCount', { count: checkedUnits.length })}
              isDisabled={checkedUnits.length === 0}
              className="grow"
              onPress={() => runCommand(addUnits, { units: checkedUnits, status }) && onClose()}
            />
          </View>
        )
      }
    >
      <View className="flex-row gap-2">
        <Button
          label={t('staffing.mutualAid.open')}
          icon={Handshake}
          variant="outline"
          className="flex-1 px-2"
          onPress={() => setNestedSheet('mutualAid')}
        />
        <Button
          label={t('staffing.checkIn.open')}
          icon={UserPlus}
          variant="outline"
          className="flex-1 px-2"
          onPress={() => setNestedSheet('checkIn')}
        />
      </View>
      {units.length > MAX_UNIT_COUNT_WITHOUT_SEARCH && (
        <SearchInput label={t('board.add.search')} value={search} onChangeText={setSearch} />
      )}
      {matchingUnits.length === 0 ? (
        <Text tone="muted" className="py-4 text-center">
          {getEmptyText()}
        </Text>
      ) : (
        <CardGrid columnCount={columnCount}>
          {matchingUnits.slice(0, MAX_OPTION_COUNT).map((unit) => (
            <UnitOption
              key={unit.unitId ?? unit.callSign}
              unit={unit}
              isChecked={checkedUnits.includes(unit)}
              onPress={() => toggleUnit(unit.callSign)}
            />
          ))}
        </CardGrid>
      )}
      {matchingUnits.length > MAX_OPTION_COUNT && (
        <Text variant="detail" tone="muted">
          {t('board.add.more', { count: matchingUnits.length - MAX_OPTION_COUNT })}
        </Text>
      )}
      {nestedSheet === 'mutualAid' && <MutualAidSheet {...nestedSheetProps} />}
      {nestedSheet === 'checkIn' && <CheckInSheet unit={null} {...nestedSheetProps} />}
    </Sheet>
  );
}
