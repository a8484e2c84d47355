import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { listDivisionAnswers, markDivisionAccounted } from '@/domain/par/answer-par';
import type { CurrentPar } from '@/domain/par/current-par';
import { COMPACT_FONT_SCALE, useFontScale } from '@/hooks/use-font-scale';
import { useRunCommand } from '@/hooks/use-run-command';
import { joinDetails } from '@/lib/join-details';

interface DivisionAnswerSheetProps {
  par: CurrentPar;
  onClose: () => void;
}

export function DivisionAnswerSheet({ par, onClose }: DivisionAnswerSheetProps): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const isStacked = useFontScale() >= COMPACT_FONT_SCALE;
  const answers = listDivisionAnswers(par);

  // Closing keeps a double tap from landing on the division that would move up.
  function answerForDivision(divisionId: string): void {
    runCommand(markDivisionAccounted, { divisionId });
    onClose();
  }

  return (
    <Sheet
      title={t('par.divisions.title')}
      subtitle={t('par.divisions.subtitle')}
      onClose={onClose}
    >
      {answers.length === 0 && <Text tone="muted">{t('par.divisions.none')}</Text>}
      {answers.map(({ division, rows }) => {
        const count = rows.reduce((total, { crew }) => total + crew.headCount, 0);
        return (
          <View key={division.id} className={isStacked ? 'gap-2' : 'flex-row items-center gap-3'}>
            <View className={isStacked ? 'flex-none' : 'flex-1'}>
              <Text variant="subheading">
                {joinDetails(division.name, division.supervisorName)}
              </Text>
              <Text variant="detail" tone="muted">
                {joinDetails(
                  rows.map(({ crew }) => crew.name).join(', '),
                  count > 0 && t('par.divisions.people', { count }),
                )}
              </Text>
            </View>
            <Button
              label={t('par.accounted')}
              aria-label={t('par.markAccounted', { name: division.name })}
              onPress={() => answerForDivision(division.id)}
            />
          </View>
        );
      })}
    </Sheet>
  );
}
