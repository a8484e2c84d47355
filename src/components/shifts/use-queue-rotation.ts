import { useTranslation } from 'react-i18next';

import type { Platoon } from '@/api/generated';
import {
  generateShifts,
  getPlatoonId,
  listPatternLetters,
  type Rotation,
} from '@/domain/shifts/rotation';
import { useAdapters } from '@/hooks/use-adapters';
import { useQueueSettingsEdit } from '@/hooks/use-queue-settings-edit';
import { useSettings } from '@/hooks/use-settings';

/** The returned function queues any new platoons, then the shifts. It gives false on a failure. */
export function useQueueRotation(): (rotation: Rotation, deletedShiftIds: string[]) => boolean {
  const { t } = useTranslation();
  const { ids } = useAdapters();
  const queueEdit = useQueueSettingsEdit();
  const { department, platoons } = useSettings((settings) => settings);

  function getPlatoon(letter: string): Platoon {
    const id = getPlatoonId(department.id, letter);
    const newPlatoon = { id, label: t('shifts.platoonLabel', { letter }), assignments: [] };
    return platoons.find((platoon) => platoon.id === id) ?? newPlatoon;
  }

  return (rotation, deletedShiftIds) => {
    const platoonsByLetter = new Map(
      listPatternLetters(rotation.pattern).map((letter) => [letter, getPlatoon(letter)]),
    );
    const arePlatoonsQueued = [...platoonsByLetter.values()]
      .filter((record) => !platoons.includes(record))
      .every((record) =>
        queueEdit({ action: 'create', collection: 'platoons', record, summary: record.label }),
      );
    if (!arePlatoonsQueued) return false;

    const shifts = generateShifts(rotation, platoonsByLetter, ids.createId);
    const summary = t('shifts.rotation.summary', { date: rotation.firstDate });
    return queueEdit({ action: 'replaceShifts', batch: { shifts, deletedShiftIds }, summary });
  };
}
