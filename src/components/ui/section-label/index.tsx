import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/components/ui/text';

export function SectionLabel(props: TextProps): ReactElement {
  return <Text role="heading" variant="label" tone="muted" {...props} />;
}
