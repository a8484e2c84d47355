import { createContext, type ReactNode, use } from 'react';

import type { DepartmentServices } from '@/services/create-department-services';
import type { Session } from '@/services/session/session-storage';
import type { FeatureStores } from '@/stores/feature-stores';

import { useSessionStore } from './use-session-store';

interface SignedInContextValue {
  session: Session;
  departmentServices: DepartmentServices;
  featureStores: FeatureStores;
}

const SignedInContext = createContext<SignedInContextValue | null>(null);

interface SignedInProviderProps {
  /** Rendered in place of `children` unless a member is signed in. */
  fallback: ReactNode;
  children: ReactNode;
}

export function SignedInProvider({ fallback, children }: SignedInProviderProps): ReactNode {
  const value = useSessionStore(({ session, departmentServices, featureStores }) =>
    session && departmentServices && featureStores
      ? { session, departmentServices, featureStores }
      : null,
  );
  return value ? <SignedInContext value={value}>{children}</SignedInContext> : fallback;
}

export function useSignedInContext(): SignedInContextValue {
  const value = use(SignedInContext);
  if (!value) throw new Error('useSignedInContext must be called under SignedInProvider');
  return value;
}
