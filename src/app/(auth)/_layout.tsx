import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { InactiveScreen } from '@/components/auth/inactive-screen';
import { useSessionStore } from '@/hooks/use-session-store';

export const unstable_settings = { anchor: 'sign-in' };

export default function AuthLayout(): ReactElement {
  const status = useSessionStore((state) => state.status);
  if (status === 'inactive') return <InactiveScreen />;
  if (status !== 'signedOut') return <Redirect href="/" />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
