import { useSegments } from 'expo-router';
import type { ReactElement } from 'react';

import { SignedInProvider } from '@/hooks/signed-in-provider';

import { APP_OVERLAYS } from './registry';

/** Belongs in the root layout, so that alerts also reach a member on a shared dashboard. */
export function AppOverlays(): ReactElement | null {
  // The redirect that follows sign-in would replace the screen that a notification opens.
  const isSigningIn = useSegments()[0] === '(auth)';
  if (isSigningIn) return null;

  return (
    <SignedInProvider fallback={null}>
      {APP_OVERLAYS.map((Overlay, index) => (
        <Overlay key={index} />
      ))}
    </SignedInProvider>
  );
}
