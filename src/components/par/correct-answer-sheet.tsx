import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { markPending } from '@/domain/par/answer-par';
import type { Crew } from '@/domain/safety/crews';
import { useEmergencyCommands } from '@/hooks/use-emergency-commands';
import { useRunCommand } from '@/hooks/use-run-command';

interface CorrectAnswerSheetProps {
  crew: Crew;
  onClose: () => void;
}

/** Changes the answer of a crew that is marked accounted. */
export function CorrectAnswerSheet({ crew, onClose }: CorrectAnswerSheetProps): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const { markMissing } = useEmergencyCommands();
  return (
    <Sheet size="sm" title={crew.name} subtitle={t('par.correct.subtitle')} onClose={onClose}>
      <Button
        label={t('par.correct.askAgain')}
        variant="secondary"
        onPress={() => {
          onClose();
          runCommand(markPending, { crewId: crew.id });
        }}
      />
      <Button
        label={t('par.correct.markMissing')}
        variant="destructive"
        onPress={() => {
          onClose();
          markMissing(crew.id);
        }}
      />
    </Sheet>
  );
}
