import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Droplet from 'lucide-react-native/icons/droplet';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useIsAdmin } from '@/hooks/use-is-admin';
import { useHydrants } from '@/hooks/use-map-data';
import { useSettings } from '@/hooks/use-settings';
import { useSettingsStatus } from '@/hooks/use-settings-status';

/** A new department's first steps. Shown to admins until all are done. */
export function SetupList(): ReactElement | null {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const status = useSettingsStatus();
  const { department, units, members } = useSettings((settings) => settings);
  const hasHydrants = useHydrants().length > 0;

  const steps = [
    { id: 'units', icon: Truck, isDone: units.length > 0 },
    // A department starts with one member, its first admin.
    { id: 'roster', icon: Users, isDone: members.length > 1 },
    { id: 'hydrants', icon: Droplet, isDone: hasHydrants },
  ] as const;
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  if (!isAdmin || status !== 'ready' || doneCount === steps.length) return null;

  const title = t('settings.setup.title', { departmentName: department.name });
  const progress = t('settings.setup.progress', { doneCount, stepCount: steps.length });
  return (
    <Card role="group" aria-label={title} className="p-0">
      <View className="gap-3 p-4">
        <View className="gap-0.5">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="detail" tone="muted">
            {progress}
          </Text>
        </View>
        <ProgressBar label={progress} value={doneCount / steps.length} tone="success" />
      </View>
      {steps.map(({ id, icon, isDone }) => (
        <ListRow
          key={id}
          title={t(`settings.setup.${id}.title`)}
          subtitle={t(`settings.setup.${id}.description`)}
          leading={<IconTile icon={isDone ? Check : icon} tone={isDone ? 'success' : 'accent'} />}
          trailing={isDone ? <Badge label={t('settings.setup.done')} tone="success" /> : undefined}
          hasDivider
          onPress={() => router.navigate(`/settings/${id}`)}
        />
      ))}
    </Card>
  );
}
