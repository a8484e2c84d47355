import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { formatElapsed } from '@/lib/time';

interface ElapsedTimeProps extends Omit<TextProps, 'children'> {
  since: string;
  /** Stops the clock at this time. */
  until?: string | null;
}

/** A running clock. A tick re-renders this text and nothing around it. */
export function ElapsedTime({ since, until, ...textProps }: ElapsedTimeProps): ReactElement {
  const text = useNow((now) =>
    formatElapsed((until ? Date.parse(until) : now) - Date.parse(since)),
  );
  return (
    <Text isTabular {...textProps}>
      {text}
    </Text>
  );
}
