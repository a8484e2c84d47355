import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { useSession } from '@/hooks/use-session';
import { joinDetails } from '@/lib/join-details';
import { formatDateTime } from '@/lib/time';

interface LinkRow {
  token: string;
  type: string;
  address: string;
  startedAt: string;
  /** Undefined for another department's link, whose status is known only once it is opened. */
  closedAt?: string | null;
  icName?: string | null;
  departmentName?: string;
}

interface LinkSectionProps {
  title: string;
  links: readonly LinkRow[];
  onOpen: (token: string) => void;
}

export function LinkSection({ title, links, onOpen }: LinkSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { timezone } = useSession().department;
  if (links.length === 0) return null;

  return (
    <View className="gap-2.5">
      <SectionLabel>{title}</SectionLabel>
      <Card className="p-0">
        {links.map(
          ({ token, type, address, startedAt, closedAt, icName, departmentName }, index) => {
            const isLive = closedAt === null;
            const detailLines = [
              joinDetails(address && type, icName ?? departmentName),
              formatDateTime(startedAt, timezone),
            ].filter(Boolean);
            return (
              <ListRow
                key={token}
                title={address || type}
                subtitle={detailLines.join('\n')}
                leading={<IconTile icon={Share2} tone={isLive ? 'accent' : 'neutral'} />}
                trailing={
                  closedAt === undefined ? undefined : (
                    <Badge
                      label={t(isLive ? 'sharing.list.live' : 'sharing.list.closed')}
                      tone={isLive ? 'success' : 'neutral'}
                    />
                  )
                }
                hasDivider={index > 0}
                className="py-3.5"
                onPress={() => onOpen(token)}
              />
            );
          },
        )}
      </Card>
    </View>
  );
}
