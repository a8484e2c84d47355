import { useMutation } from '@tanstack/react-query';
import Handshake from 'lucide-react-native/icons/handshake';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createPartnerCode, type Partner } from '@/api/generated';
import { EmptyState } from '@/components/common/empty-state';
import { OneTimeCodeSheet } from '@/components/settings/one-time-code-sheet';
import { SettingsGroup } from '@/components/settings/settings-group';
import { SettingsScreen } from '@/components/settings/settings-screen';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Spinner } from '@/components/ui/spinner';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsAdmin } from '@/hooks/use-is-admin';
import { useIsOnline } from '@/hooks/use-is-online';
import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';

import { EnterCodeSheet } from './enter-code-sheet';
import { PartnerSheet } from './partner-sheet';

const STATUS_TINTS = {
  active: 'success',
  awaitingOurConfirmation: 'warning',
  awaitingTheirConfirmation: 'neutral',
} as const;

export function PartnersSection(): ReactElement {
  const { t } = useTranslation();
  const { apiClient } = useServices();
  const isAdmin = useIsAdmin();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { partners, department } = useSettings((settings) => settings);
  const [openPartner, setOpenPartner] = useState<Partner | null>(null);
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const issuedCode = useMutation({
    mutationFn: async () => (await createPartnerCode({ client: apiClient })).data,
  });

  return (
    <SettingsScreen title={t('inventory.partners.title')}>
      {partners.length > 0 ? (
        <SettingsGroup
          title={t('inventory.partners.group')}
          hint={t('inventory.partners.explanation')}
        >
          {partners.map((partner, index) => (
            <ListRow
              key={partner.id}
              title={partner.name}
              subtitle={t(`inventory.partners.statuses.${partner.status}`)}
              leading={<IconTile icon={Handshake} tone={STATUS_TINTS[partner.status]} />}
              hasDivider={index > 0}
              onPress={isAdmin && isOnline ? () => setOpenPartner(partner) : undefined}
            />
          ))}
        </SettingsGroup>
      ) : (
        <Card className="p-0">
          <EmptyState
            icon={Handshake}
            title={t('inventory.partners.empty')}
            description={t('inventory.partners.explanation')}
          />
        </Card>
      )}
      {isAdmin && (
        <SettingsGroup
          title={t('inventory.partners.add')}
          hint={isOnline ? undefined : t('settings.needsConnection')}
        >
          <ListRow
            icon={Ticket}
            title={t('inventory.partners.createCode')}
            subtitle={t('inventory.partners.createCodeHint')}
            trailing={issuedCode.isPending ? <Spinner /> : undefined}
            isDisabled={!isOnline || issuedCode.isPending}
            onPress={() => issuedCode.mutate()}
          />
          <ListRow
            icon={Keyboard}
            title={t('inventory.partners.enterCode')}
            subtitle={t('inventory.partners.enterCodeHint')}
            isDisabled={!isOnline}
            hasDivider
            onPress={() => setIsEnteringCode(true)}
          />
        </SettingsGroup>
      )}
      {issuedCode.isError && <Banner tone="danger" title={getErrorMessage(issuedCode.error)} />}
      {issuedCode.data && (
        <OneTimeCodeSheet
          {...issuedCode.data}
          title={t('inventory.partners.code')}
          instructions={t('inventory.partners.codeInstructions')}
          shareMessage={t('inventory.partners.shareMessage', {
            name: department.name,
            code: issuedCode.data.code,
          })}
          onClose={issuedCode.reset}
        />
      )}
      {isEnteringCode && <EnterCodeSheet onClose={() => setIsEnteringCode(false)} />}
      {openPartner && <PartnerSheet partner={openPartner} onClose={() => setOpenPartner(null)} />}
    </SettingsScreen>
  );
}
