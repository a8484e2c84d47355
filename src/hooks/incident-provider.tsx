import { type ReactElement, type ReactNode, useMemo } from 'react';

import { createIncidentStore } from '@/stores/incidents/incident-store';

import { IncidentContext } from './incident-context';
import { useCommandRunner } from './use-command-runner';
import { useDepartmentServices } from './use-department-services';
import { type IncidentLoad, useLoadIncident } from './use-load-incident';
import { useStoreSelector } from './use-store-selector';

export interface IncidentFallbackProps {
  status: Exclude<IncidentLoad['status'], 'ready'>;
  retry: () => void;
}

interface IncidentProviderProps {
  incidentId: string;
  /** Rendered in place of `children` while the device does not hold the incident. */
  renderFallback: (props: IncidentFallbackProps) => ReactNode;
  children: ReactNode;
}

export function IncidentProvider({
  incidentId,
  renderFallback,
  children,
}: IncidentProviderProps): ReactNode {
  const { status, retry } = useLoadIncident(incidentId);
  if (status !== 'ready') return renderFallback({ status, retry });
  return (
    <LoadedIncidentProvider key={incidentId} incidentId={incidentId}>
      {children}
    </LoadedIncidentProvider>
  );
}

type LoadedIncidentProviderProps = Omit<IncidentProviderProps, 'renderFallback'>;

function LoadedIncidentProvider({
  incidentId,
  children,
}: LoadedIncidentProviderProps): ReactElement {
  const { incidents, writeAccess } = useDepartmentServices();
  const store = useMemo(() => createIncidentStore(incidents, incidentId), [incidents, incidentId]);
  const isClosed = useStoreSelector(store, ({ incident }) => incident.status === 'closed');
  const canWrite = useStoreSelector(writeAccess.store, () => writeAccess.canWrite(incidentId));
  const runCommand = useCommandRunner(incidentId);

  const isReadOnly = isClosed || !canWrite;
  const value = useMemo(() => ({ store, isReadOnly, runCommand }), [store, isReadOnly, runCommand]);
  return <IncidentContext value={value}>{children}</IncidentContext>;
}
