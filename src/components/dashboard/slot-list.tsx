import type { ReactElement } from 'react';

import type { Slot } from './types';

interface SlotListProps {
  slots: readonly Slot[];
}

export function SlotList({ slots }: SlotListProps): ReactElement {
  return (
    <>
      {slots.map(({ id, Component }) => (
        <Component key={id} />
      ))}
    </>
  );
}
