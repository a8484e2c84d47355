import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { CATEGORY_ICONS } from '@/components/incidents/category-icons';
import { useThemeColors } from '@/hooks/use-theme-colors';
import { MARKER_COLORS } from '@/lib/map-colors';

import { MARKER_ICONS } from '../marker-icons';
import type { SceneItem } from '../scene-items';
import { HydrantSymbol } from './hydrant-symbol';
import { SquareSymbol } from './square-symbol';
import { UnitSymbol } from './unit-symbol';

interface ItemSymbolProps {
  item: SceneItem;
}

export function ItemSymbol({ item }: ItemSymbolProps): ReactElement {
  const colors = useThemeColors();
  switch (item.type) {
    case 'hydrant':
      return <HydrantSymbol hydrant={item.hydrant} />;
    case 'plan':
      return <SquareSymbol icon={FileText} color={MARKER_COLORS.other} size={32} />;
    case 'incident':
      return (
        <SquareSymbol
          icon={CATEGORY_ICONS[item.incident.category]}
          color={colors['danger-solid']}
          size={46}
        />
      );
    case 'unit':
      return <UnitSymbol callSign={item.unit.callSign} />;
    case 'marker':
      return (
        <SquareSymbol
          icon={MARKER_ICONS[item.marker.kind]}
          color={MARKER_COLORS[item.marker.kind]}
        />
      );
  }
}
