import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { LockedScreen } from '@/components/auth/locked-screen';
import { STACK_OPTIONS } from '@/components/shell/stack-options';
import { SignedInProvider } from '@/hooks/signed-in-provider';
import { useSessionStore } from '@/hooks/use-session-store';

// Back from a link or a notification reaches the incident list.
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactElement {
  const isLocked = useSessionStore((state) => state.status === 'locked');
  return (
    <SignedInProvider fallback={isLocked ? <LockedScreen /> : <Redirect href="/sign-in" />}>
      <Stack screenOptions={STACK_OPTIONS} />
    </SignedInProvider>
  );
}
