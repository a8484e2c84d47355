import CircleCheck from 'lucide-react-native/icons/circle-check';
import Headset from 'lucide-react-native/icons/headset';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Integration, IntegrationKind } from '@/api/generated/types.gen';
import { SettingsGroup } from '@/components/settings/settings-group';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSession } from '@/hooks/use-session';
import { formatDateTime } from '@/lib/time';

import { IntegrationDetails, isFailing } from './integration-details';
import { LinkSheet } from './link-sheet';
import { UnlinkSheet } from './unlink-sheet';

const ICONS = { cad: Headset, eoc: RadioTower };
const STATE_BADGES = {
  notLinked: { tone: 'neutral' },
  linked: { tone: 'success', icon: CircleCheck },
  failing: { tone: 'warning', icon: TriangleAlert },
} as const;

interface IntegrationCardProps {
  kind: IntegrationKind;
  integration: Integration | null;
  /** Where the other system posts to this server. */
  incomingUrl: string;
  isTesting?: boolean;
  onTest: () => void;
}

export function IntegrationCard({
  isTesting,
  onTest,
  ...props
}: IntegrationCardProps): ReactElement {
  const { kind, integration } = props;
  const { t } = useTranslation();
  const { timezone } = useSession().department;
  const isDisabled = !useIsOnline();
  const [openSheet, setOpenSheet] = useState<'link' | 'unlink' | null>(null);
  const linkedState = integration && isFailing(integration) ? 'failing' : 'linked';
  const state = integration ? linkedState : 'notLinked';

  return (
    <SettingsGroup title={t(`integrations.${kind}.group`)}>
      <ListRow
        leading={<IconTile icon={ICONS[kind]} tone={STATE_BADGES[state].tone} />}
        title={t(`integrations.${kind}.name`)}
        subtitle={
          integration
            ? t('integrations.keySet', { time: formatDateTime(integration.keySetAt, timezone) })
            : t(`integrations.${kind}.purpose`)
        }
        trailing={<Badge label={t(`integrations.states.${state}`)} {...STATE_BADGES[state]} />}
        className="py-3.5"
      />
      {integration && <IntegrationDetails {...props} integration={integration} />}
      <View className="flex-row flex-wrap gap-2 border-t border-outline p-3">
        {integration ? (
          <>
            <Button
              label={t('integrations.test')}
              aria-label={t(`integrations.${kind}.test`)}
              variant="secondary"
              isDisabled={isDisabled}
              isLoading={isTesting}
              className="grow"
              onPress={onTest}
            />
            <Button
              label={t('integrations.replaceKey')}
              variant="secondary"
              isDisabled={isDisabled}
              className="grow"
              onPress={() => setOpenSheet('link')}
            />
            <Button
              label={t('integrations.unlink')}
              aria-label={t(`integrations.${kind}.unlink`)}
              variant="destructive"
              isDisabled={isDisabled}
              className="grow"
              onPress={() => setOpenSheet('unlink')}
            />
          </>
        ) : (
          <Button
            label={t(`integrations.${kind}.link`)}
            isDisabled={isDisabled}
            className="grow"
            onPress={() => setOpenSheet('link')}
          />
        )}
      </View>
      {openSheet === 'link' && <LinkSheet {...props} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'unlink' && <UnlinkSheet kind={kind} onClose={() => setOpenSheet(null)} />}
    </SettingsGroup>
  );
}
