import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { SectionLabel } from '@/components/ui/section-label';
import { Sheet } from '@/components/ui/sheet';
import { type AirLevel, updateMayday } from '@/domain/mayday/mayday-commands';
import type { Mayday } from '@/domain/safety/open-emergencies';
import { useRunCommand } from '@/hooks/use-run-command';

import { PHRASE_SEPARATOR, PhraseField, splitPhrases } from './phrase-field';

const AIR_LEVELS: readonly AirLevel[] = ['full', 'threeQuarters', 'half', 'quarter', 'empty'];
const TEXT_FIELDS = ['who', 'what', 'where'] as const;

type Texts = Partial<Record<(typeof TEXT_FIELDS)[number], string>>;

interface MaydayDetailsSheetProps {
  mayday: Mayday;
  onChangeCrew: () => void;
  onClose: () => void;
}

/** Takes who, what, where and air. A tap is saved at once, and typed text on leaving its field. */
export function MaydayDetailsSheet({
  mayday,
  onChangeCrew,
  onClose,
}: MaydayDetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const [typedTexts, setTypedTexts] = useState<Texts>({});
  const maydayId = mayday.id;
  const savedTexts = {
    who: mayday.who.join(PHRASE_SEPARATOR),
    what: mayday.what,
    where: mayday.where,
  };
  const phrases = {
    who: mayday.crewMemberNames,
    what: Object.values(t('mayday.what', { returnObjects: true })),
    where: Object.values(t('mayday.where', { returnObjects: true })),
  };

  function saveTexts({ who, what, where }: Texts): void {
    const details = {
      who: who === undefined ? undefined : splitPhrases(who),
      what: what?.trim(),
      where: where?.trim(),
    };
    runCommand(updateMayday, { maydayId, ...details }, { hasToast: false });
    setTypedTexts({});
  }

  function saveAndClose(): void {
    saveTexts(typedTexts);
    onClose();
  }

  return (
    <Sheet
      size="lg"
      title={t('mayday.details.open')}
      onClose={saveAndClose}
      footer={
        <>
          <Button
            label={t('mayday.changeCrew')}
            variant="secondary"
            className="flex-1"
            onPress={() => {
              saveAndClose();
              onChangeCrew();
            }}
          />
          <Button label={t('common.done')} className="flex-1" onPress={saveAndClose} />
        </>
      }
    >
      {TEXT_FIELDS.map((field) => (
        <PhraseField
          key={field}
          label={t(`mayday.details.${field}`)}
          inputLabel={t(`mayday.details.${field}Text`)}
          phrases={phrases[field]}
          value={typedTexts[field] ?? savedTexts[field]}
          onType={(text) => setTypedTexts({ ...typedTexts, [field]: text })}
          onCommit={(text) => saveTexts({ ...typedTexts, [field]: text })}
        />
      ))}
      <View role="radiogroup" aria-label={t('mayday.details.air')} className="gap-2">
        <SectionLabel>{t('mayday.details.air')}</SectionLabel>
        <View className="flex-row flex-wrap gap-2">
          {AIR_LEVELS.map((air) => (
            <Chip
              key={air}
              label={t(`mayday.air.${air}`)}
              isSelected={air === mayday.air}
              className="grow px-1"
              onPress={() =>
                runCommand(
                  updateMayday,
                  { maydayId, air: air === mayday.air ? null : air },
                  { hasToast: false },
                )
              }
            />
          ))}
        </View>
      </View>
    </Sheet>
  );
}
