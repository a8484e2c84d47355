import CircleCheck from 'lucide-react-native/icons/circle-check';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/form';
import { Input } from '@/components/ui/input';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useAdapters } from '@/hooks/use-adapters';
import { useIsMapAvailable } from '@/hooks/use-map-data';
import { formatPosition, getPosition } from '@/lib/geo/position';

import { PinPickerSheet } from './pin-picker-sheet';
import { type LocationValue, useLocationInput } from './use-location-input';

const MAX_ADDRESS_LENGTH = 300;

interface LocationFieldProps {
  value: LocationValue;
  error?: string;
  onChange: (value: LocationValue) => void;
}

/** An address with suggestions, and a position from that address, the device or a dropped pin. */
export function LocationField({ value, error, onChange }: LocationFieldProps): ReactElement {
  const { t } = useTranslation();
  const { appState } = useAdapters();
  const isMapAvailable = useIsMapAvailable();
  const input = useLocationInput(value, onChange);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const position = getPosition(value);

  return (
    <View className="gap-2.5">
      <Field label={t('map.location.address')} error={error}>
        <Input
          label={t('map.location.address')}
          placeholder={t('map.location.addressPlaceholder')}
          value={value.address}
          maxLength={MAX_ADDRESS_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          isInvalid={Boolean(error)}
          onChangeText={input.setAddress}
        />
      </Field>
      {input.suggestions.length > 0 && (
        <Card
          role="group"
          aria-label={t('map.location.suggestions')}
          className="rounded-control p-0"
        >
          {input.suggestions.map((suggestion, index) => (
            <ListRow
              key={`${suggestion.address} ${formatPosition(suggestion)}`}
              icon={MapPin}
              title={suggestion.address}
              hasDivider={index > 0}
              trailing={
                suggestion.source === 'overlay' ? null : (
                  <Text variant="detail" tone="muted">
                    {t(`map.location.sources.${suggestion.source}`)}
                  </Text>
                )
              }
              onPress={() => input.selectSuggestion(suggestion)}
            />
          ))}
        </Card>
      )}
      {input.problem && (
        <Text
          variant="detail"
          tone={input.problem === 'chooseMatch' ? 'muted' : 'warning'}
          aria-live="polite"
          className="font-medium"
        >
          {t(`map.location.${input.problem}`)}{' '}
          {t(
            isMapAvailable
              ? `map.location.advice.${input.problem}`
              : `map.location.adviceWithoutMap.${input.problem}`,
          )}
        </Text>
      )}
      {position && (
        <Banner
          tone="success"
          icon={CircleCheck}
          title={t(`map.location.set.${input.source}`)}
          description={formatPosition(position)}
          action={{ label: t('common.remove'), onPress: () => input.setPin(null) }}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          icon={LocateFixed}
          label={t('map.location.useDevice')}
          isLoading={input.isLocating}
          className="max-w-full grow px-2"
          onPress={() => void input.locateDevice()}
        />
        {input.problem === 'denied' && (
          <Button
            variant="secondary"
            label={t('map.location.openSettings')}
            className="grow px-2"
            onPress={() => void appState.openSettings()}
          />
        )}
        {isMapAvailable && (
          <Button
            variant="secondary"
            icon={MapPin}
            label={t(position ? 'map.location.movePin' : 'map.location.dropPin')}
            className="grow px-2"
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </View>
      {isPickerOpen && (
        <PinPickerSheet
          initialPosition={position}
          onPick={(pickedPosition) => {
            input.setPin(pickedPosition);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
