import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

import { useOfflineItems } from './use-offline-items';

export function OfflineItemList(): ReactElement {
  return (
    <View className="gap-2">
      {useOfflineItems().map(({ id, label, isStored }) => (
        <View key={id} className="flex-row items-center gap-2">
          <Icon
            as={isStored ? CircleCheck : CircleDashed}
            size={18}
            tone={isStored ? 'success' : 'muted'}
          />
          <Text tone={isStored ? 'default' : 'muted'} className="flex-1">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
