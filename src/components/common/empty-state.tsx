import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon, type IconComponent } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';

interface EmptyStateProps {
  icon?: IconComponent;
  title: string;
  description?: string;
  isError?: boolean;
  action?: { label: string; icon?: IconComponent; onPress: () => void };
  children?: ReactNode;
}

/** An empty, failed or unavailable screen: what happened and what to do next. */
export function EmptyState({
  icon = CircleAlert,
  title,
  description,
  isError = false,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const { isTablet } = useLayout();
  return (
    <View
      className={`grow items-center justify-center px-6 ${isTablet ? 'gap-5 py-10' : 'gap-3 py-4'}`}
    >
      <View
        className={`h-[72px] w-[72px] items-center justify-center rounded-[22px] ${isError ? 'bg-danger-soft' : 'bg-accent-soft'}`}
      >
        <Icon as={icon} size={32} tone={isError ? 'danger' : 'accent'} />
      </View>
      <View role={isError ? 'alert' : undefined} className="max-w-md gap-1.5">
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        {description ? (
          <Text tone="muted" className="text-center">
            {description}
          </Text>
        ) : null}
      </View>
      {action && <Button className={isTablet ? 'px-6' : 'mt-2 px-6'} {...action} />}
      {children}
    </View>
  );
}
