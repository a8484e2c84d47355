import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RitWarning } from '@/components/board/rit-warning';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { deployRit, listRitUnits } from '@/domain/tasks/rit';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useRunCommand } from '@/hooks/use-run-command';

interface MaydayRitProps {
  /** Called when the user leaves to assign a RIT on the board. */
  onAssign?: () => void;
}

/** The crews standing by, each with Deploy, or the warning that none is. */
export function MaydayRit({ onAssign }: MaydayRitProps): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const runCommand = useRunCommand();
  const units = useIncidentState(listRitUnits);
  return (
    <>
      {units.map(({ id, callSign: name }) => (
        <View
          key={id}
          className="min-h-13 flex-row items-center gap-3 rounded-control bg-accent-soft pl-3.5"
        >
          <Text tone="accent" className="flex-1 py-1 font-semibold">
            {t('mayday.rit.standingBy', { name })}
          </Text>
          {!isReadOnly && (
            <Button
              label={t('mayday.rit.deploy')}
              aria-label={t('mayday.rit.deployUnit', { name })}
              variant="accent"
              onPress={() => runCommand(deployRit, { unitOnSceneId: id })}
            />
          )}
        </View>
      ))}
      <RitWarning onAssign={onAssign} />
    </>
  );
}
