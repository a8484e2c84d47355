import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SharedDashboardScreen } from '@/components/sharing/shared-dashboard-screen';
import { useGoBack } from '@/hooks/use-go-back';

export default function SharedDashboardRoute(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <SharedDashboardScreen token={token} onBack={useGoBack('/')} />;
}
