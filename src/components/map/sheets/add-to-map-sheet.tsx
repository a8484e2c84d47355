import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnitPicker } from '@/components/board/unit-picker';
import { Chip } from '@/components/ui/chip';
import { Pressable } from '@/components/ui/pressable';
import { SectionLabel } from '@/components/ui/section-label';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { MARKER_KINDS } from '@/domain/map/marker-commands';
import { listActiveUnits } from '@/domain/units/unit-summary';
import { useFontScale } from '@/hooks/use-font-scale';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useLayout } from '@/hooks/use-layout';
import { MARKER_COLORS } from '@/lib/map-colors';

import { MARKER_ICONS } from '../marker-icons';
import { SquareSymbol } from '../pins/square-symbol';
import type { Placement } from '../placement';
import { MarkerNoteInput } from './marker-note-input';

/** At the default text size, three tiles fit across a phone and a tablet's dialog. */
const TILE_WIDTHS = { tablet: 140, phone: 100 };

interface AddToMapSheetProps {
  /** True after a long press, when the choice is placed at once. */
  hasPosition: boolean;
  onSelect: (placement: Placement) => void;
  onClose: () => void;
}

export function AddToMapSheet({
  hasPosition,
  onSelect,
  onClose,
}: AddToMapSheetProps): ReactElement {
  const { t } = useTranslation();
  const tileWidth = TILE_WIDTHS[useLayout().isTablet ? 'tablet' : 'phone'] * useFontScale();
  const units = useIncidentState(listActiveUnits);
  const [note, setNote] = useState('');

  function selectUnit(unitOnSceneId: string): void {
    const unit = units.find(({ id }) => id === unitOnSceneId);
    if (unit) onSelect({ type: 'unit', unitOnSceneId, callSign: unit.callSign });
  }

  return (
    <Sheet
      title={t('map.add.title')}
      subtitle={t(hasPosition ? 'map.add.here' : 'map.add.thenTap')}
      isDirty={note.trim() !== ''}
      onClose={onClose}
    >
      <MarkerNoteInput value={note} onChangeText={setNote} />
      <View className="flex-row flex-wrap gap-2">
        {MARKER_KINDS.map((kind) => (
          <Pressable
            key={kind}
            aria-label={t(`map.markers.${kind}`)}
            className="grow items-center gap-1.5 rounded-control border border-outline bg-surface-raised px-1 py-3"
            style={{ flexBasis: tileWidth }}
            onPress={() => onSelect({ type: 'newMarker', kind, note: note.trim() })}
          >
            <SquareSymbol icon={MARKER_ICONS[kind]} color={MARKER_COLORS[kind]} />
            <Text variant="detail" className="text-center font-semibold">
              {t(`map.markers.${kind}`)}
            </Text>
          </Pressable>
        ))}
      </View>
      <View className="gap-2">
        <SectionLabel>{t('map.add.position')}</SectionLabel>
        <UnitPicker units={units} onSelect={selectUnit}>
          <Chip
            icon={MapPin}
            label={t('map.incidentPin')}
            onPress={() => onSelect({ type: 'incident' })}
          />
        </UnitPicker>
      </View>
    </Sheet>
  );
}
