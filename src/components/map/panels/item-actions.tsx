import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDashboard } from '@/components/dashboard/dashboard-context';
import { PlanViewer } from '@/components/preplans/plan-viewer';
import { canDeleteMarker, deleteMarker } from '@/domain/map/marker-commands';
import { positionUnit } from '@/domain/map/position-commands';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useRunCommand } from '@/hooks/use-run-command';
import { useSession } from '@/hooks/use-session';

import type { Placement } from '../placement';
import type { SceneItem } from '../scene-items';
import { MarkerNoteSheet } from '../sheets/marker-note-sheet';
import { PanelButton } from './panel-button';

export interface ItemActionsProps {
  item: SceneItem;
  onMove: (placement: Placement) => void;
  /** Absent when the incident has no position to measure from. */
  onMeasure?: () => void;
}

export function ItemActions({ item, onMove, onMeasure }: ItemActionsProps): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const isLive = useDashboard().mode === 'live';
  const isWritable = !useIsReadOnly();
  const runCommand = useRunCommand();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  function renderButton(
    label: string,
    onPress: () => unknown,
    variant: 'secondary' | 'destructive' | 'primary' = 'secondary',
  ): ReactElement {
    return <PanelButton label={label} variant={variant} onPress={onPress} />;
  }

  function renderMoveButton(placement: Placement): ReactElement | false {
    return isWritable && renderButton(t('map.actions.move'), () => onMove(placement));
  }

  switch (item.type) {
    case 'hydrant':
      return <>{onMeasure && renderButton(t('map.actions.measure'), onMeasure, 'primary')}</>;
    case 'plan':
      return (
        <>
          {renderButton(t('preplans.view'), () => setIsSheetOpen(true), 'primary')}
          {isSheetOpen && <PlanViewer plan={item.plan} onClose={closeSheet} />}
        </>
      );
    case 'incident':
      return <>{renderMoveButton({ type: 'incident' })}</>;
    case 'unit':
      return (
        <>
          {renderMoveButton({ type: 'unit', unitOnSceneId: item.id, callSign: item.unit.callSign })}
          {isWritable &&
            renderButton(t('map.actions.takeOffMap'), () =>
              runCommand(positionUnit, { unitOnSceneId: item.id, position: null }),
            )}
        </>
      );
    case 'marker':
      return (
        <>
          {renderMoveButton({ type: 'marker', markerId: item.id, kind: item.marker.kind })}
          {isWritable && renderButton(t('map.actions.note'), () => setIsSheetOpen(true))}
          {isLive &&
            canDeleteMarker(item.marker, member.id) &&
            renderButton(
              t('common.delete'),
              () => runCommand(deleteMarker, { markerId: item.id }, { isAllowedWhenClosed: true }),
              'destructive',
            )}
          {isSheetOpen && <MarkerNoteSheet marker={item.marker} onClose={closeSheet} />}
        </>
      );
  }
}
