import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Member, Unit } from '@/api/generated';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { abbreviateCallSign } from '@/domain/units/call-sign';
import { getLastName } from '@/lib/member-name';

const TILE_CHARACTER_COUNT = 4;

interface UnitRowProps {
  unit: Unit;
  shortCallSign: string | undefined;
  crew: readonly Member[];
  emptyCrewText: string;
  hasDivider?: boolean;
  onPress?: () => void;
}

export function UnitRow({
  unit,
  shortCallSign,
  crew,
  emptyCrewText,
  ...rowProps
}: UnitRowProps): ReactElement {
  const { t } = useTranslation();
  const { callSign, capacity, isRetired } = unit;
  const tileText =
    shortCallSign && shortCallSign.length <= TILE_CHARACTER_COUNT
      ? shortCallSign
      : abbreviateCallSign(callSign).slice(-TILE_CHARACTER_COUNT);
  return (
    <ListRow
      title={callSign}
      subtitle={
        crew.length > 0 ? crew.map(({ name }) => getLastName(name)).join(', ') : emptyCrewText
      }
      leading={
        <View
          aria-hidden
          className={`h-11 w-12 items-center justify-center rounded-control px-0.5 ${isRetired ? 'bg-surface-raised' : 'bg-primary'}`}
        >
          <Text
            variant="detail"
            tone={isRetired ? 'muted' : 'on-primary'}
            numberOfLines={1}
            allowFontScaling={false}
            className="font-bold"
          >
            {tileText}
          </Text>
        </View>
      }
      trailing={
        <Badge icon={Users} label={t('settings.units.seats', { count: crew.length, capacity })} />
      }
      {...rowProps}
    />
  );
}
