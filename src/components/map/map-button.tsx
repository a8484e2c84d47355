import type { ComponentProps, ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';

import { MAP_STYLES } from './map-styles';

interface MapButtonProps extends Pick<
  ComponentProps<typeof IconButton>,
  'icon' | 'label' | 'onPress' | 'isDisabled'
> {
  isActive?: boolean;
}

/** A button that floats over the map. */
export function MapButton({ isActive, ...props }: MapButtonProps): ReactElement {
  return (
    <IconButton
      variant={isActive ? 'accent' : 'outline'}
      role={isActive === undefined ? 'button' : 'switch'}
      aria-checked={isActive}
      style={MAP_STYLES.floating}
      {...props}
    />
  );
}
