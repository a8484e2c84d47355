import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { testEoc } from '@/api/generated/sdk.gen';
import type { Integrations } from '@/api/generated/types.gen';
import { LoadFallback } from '@/components/common/load-fallback';
import { SettingsScreen } from '@/components/settings/settings-screen';
import { Banner } from '@/components/ui/banner';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOnline } from '@/hooks/use-is-online';
import { useServices } from '@/hooks/use-services';
import { useToastStore } from '@/hooks/use-toast-store';

import { CadTestSheet } from './cad-test-sheet';
import { CallTypeList } from './call-type-list';
import { IntegrationCard } from './integration-card';
import { useIntegrations, useRefreshIntegrations } from './use-integrations';

/** The server waits up to 10 seconds for the EOC before it answers. */
const EOC_TEST_TIMEOUT_MS = 20_000;

interface IntegrationCardsProps {
  integrations: Integrations;
}

function IntegrationCards({ integrations }: IntegrationCardsProps): ReactElement {
  const { t } = useTranslation();
  const { apiClient } = useServices();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const showToast = useToastStore((state) => state.showToast);
  const [isTestingCad, setIsTestingCad] = useState(false);
  const eocTest = useMutation({
    mutationFn: async () =>
      (await testEoc({ client: apiClient, timeout: EOC_TEST_TIMEOUT_MS })).data,
    onSuccess: ({ failure }) =>
      showToast(
        failure
          ? { message: t(`integrations.errors.${failure.code}`), tone: 'danger' }
          : { message: t('integrations.eoc.testPassed') },
      ),
    onError: (error) => showToast({ message: getErrorMessage(error), tone: 'danger' }),
    onSettled: useRefreshIntegrations(),
  });

  return (
    <>
      {!isOnline && (
        <Banner tone="warning" icon={CloudOff} title={t('integrations.offline.title')} />
      )}
      <IntegrationCard
        kind="cad"
        integration={integrations.cad}
        incomingUrl={integrations.dispatchUrl}
        onTest={() => setIsTestingCad(true)}
      />
      <IntegrationCard
        kind="eoc"
        integration={integrations.eoc}
        incomingUrl={integrations.eocStatusUrl}
        isTesting={eocTest.isPending}
        onTest={() => eocTest.mutate()}
      />
      {integrations.cad && <CallTypeList callTypes={integrations.callTypes} />}
      {isTestingCad && <CadTestSheet onClose={() => setIsTestingCad(false)} />}
    </>
  );
}

export function IntegrationsSection(): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { data, error, refetch } = useIntegrations();

  return (
    <SettingsScreen title={t('integrations.title')}>
      {data ? (
        <IntegrationCards integrations={data} />
      ) : (
        <LoadFallback
          offlineMessage={{
            title: t('integrations.offline.title'),
            description: t('integrations.offline.description'),
          }}
          errorMessage={
            error && { title: t('integrations.loadError'), description: getErrorMessage(error) }
          }
          onRetry={refetch}
        />
      )}
    </SettingsScreen>
  );
}
