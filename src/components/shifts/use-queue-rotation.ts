import { useTranslation } from 'react-i18next';

import { generateShifts, listPatternLetters, type Rotation } from '@/domain/shifts/rotation';
import { useAdapters } from '@/hooks/use-adapters';
import { useQueueSettingsEdit } from '@/hooks/use-queue-settings-edit';
import { useSettings } from '@/hooks/use-settings';

import { usePlatoonForLetter } from './use-platoon-for-letter';

/** The returned function queues any new platoons, then the shifts. It gives false on a failure. */
export function useQueueRotation(): (rotation: Rotation, deletedShiftIds: string[]) => boolean {
  const { t } = useTranslation();
  const { ids } = useAdapters();
  const queueEdit = useQueueSettingsEdit();
  const platoons = useSettings((settings) => settings.platoons);
  const getPlatoon = usePlatoonForLetter();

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
