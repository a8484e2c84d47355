import { type Href, useRouter } from 'expo-router';

/** Returns a function that goes back, or to `fallbackHref` when a link opened this screen first. */
export function useGoBack(fallbackHref: Href): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(fallbackHref));
}
