import { useEffect, useId } from 'react';

import { useAdapters } from './use-adapters';

// The system may refuse, for example in the background. The screen then sleeps as it usually does.
function ignoreRefusal(): void {}

export function useKeepAwake(isEnabled: boolean): void {
  const { keepAwake } = useAdapters();
  const tag = useId();

  useEffect(() => {
    if (!isEnabled) return undefined;
    keepAwake.activate(tag).catch(ignoreRefusal);
    return () => {
      keepAwake.deactivate(tag).catch(ignoreRefusal);
    };
  }, [keepAwake, tag, isEnabled]);
}
