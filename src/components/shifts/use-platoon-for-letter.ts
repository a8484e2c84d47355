import { useTranslation } from 'react-i18next';

import type { Platoon } from '@/api/generated';
import { getPlatoonId } from '@/domain/shifts/rotation';
import { useSettings } from '@/hooks/use-settings';

/** Returns a function that gives the platoon of a pattern's letter: the stored one, or a new one. */
export function usePlatoonForLetter(): (letter: string) => Platoon {
  const { t } = useTranslation();
  const { department, platoons } = useSettings((settings) => settings);
  return (letter) => {
    const id = getPlatoonId(department.id, letter);
    const newPlatoon = { id, label: t('shifts.platoonLabel', { letter }), assignments: [] };
    return platoons.find((platoon) => platoon.id === id) ?? newPlatoon;
  };
}
