import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useLayout } from '@/hooks/use-layout';

type PanelButtonProps = Omit<ComponentProps<typeof Button>, 'className'>;

/**
 * An action of `MapPanel` that fills its own row on a phone. On a tablet it must not grow: Yoga
 * would give the actions the panel's full width and wrap them under the content.
 */
export function PanelButton(props: PanelButtonProps): ReactElement {
  const { isTablet } = useLayout();
  return <Button {...props} className={isTablet ? undefined : 'max-w-full grow'} />;
}
