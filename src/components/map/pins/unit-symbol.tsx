import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { getShortCallSign } from '@/domain/units/short-call-signs';
import { useIncidentState } from '@/hooks/use-incident-state';
import { PIN_COLORS } from '@/lib/map-colors';

import { MAP_STYLES } from '../map-styles';

interface UnitSymbolProps {
  callSign: string;
}

export function UnitSymbol({ callSign }: UnitSymbolProps): ReactElement {
  const shortCallSign = useIncidentState((state) => getShortCallSign(state, callSign));
  return (
    <View
      aria-hidden
      className="max-w-24 rounded-lg border-2 px-2 py-0.5"
      style={[MAP_STYLES.pin, { backgroundColor: PIN_COLORS.unit }]}
    >
      <Text variant="detail" tone="on-scrim" numberOfLines={1} className="font-bold">
        {shortCallSign}
      </Text>
    </View>
  );
}
