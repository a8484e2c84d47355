import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { createDivision } from '@/domain/divisions/division-commands';
import { listDivisionSuggestions } from '@/domain/divisions/division-suggestions';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useRunCommand } from '@/hooks/use-run-command';

import { DivisionNameSheet } from './division-name-sheet';

export function DivisionSuggestions(): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const suggestions = useIncidentState(listDivisionSuggestions);
  // A name created later stays as a disabled chip, so that no chip moves under a finger.
  const [omittedNames] = useState(() =>
    suggestions.filter(({ isCreated }) => isCreated).map(({ name }) => name),
  );
  const [isNaming, setIsNaming] = useState(false);

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-3"
      >
        <Button label={t('divisions.byName')} icon={Pencil} onPress={() => setIsNaming(true)} />
        {suggestions
          .filter(({ name, isCreated }) => !isCreated || !omittedNames.includes(name))
          .map(({ name, isCreated }) => (
            <Chip
              key={name}
              label={name}
              icon={isCreated ? Check : Plus}
              isDisabled={isCreated}
              className="bg-surface"
              onPress={() => runCommand(createDivision, { name })}
            />
          ))}
      </ScrollView>
      {isNaming && <DivisionNameSheet division={null} onClose={() => setIsNaming(false)} />}
    </View>
  );
}
