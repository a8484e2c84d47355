import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { getInitials } from '@/lib/member-name';

interface AvatarProps {
  name: string;
}

export function Avatar({ name }: AvatarProps): ReactElement {
  return (
    <View aria-hidden className="h-11 w-11 items-center justify-center rounded-full bg-primary">
      <Text tone="on-primary" allowFontScaling={false} className="font-bold">
        {getInitials(name)}
      </Text>
    </View>
  );
}
