import { useServices } from './use-services';
import { useStoreSelector } from './use-store-selector';

/** False from the moment a request finds the server unreachable until one reaches it. */
export function useIsOnline(): boolean {
  return useStoreSelector(useServices().connection.store, ({ status }) => status !== 'offline');
}
