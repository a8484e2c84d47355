import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flag from 'lucide-react-native/icons/flag';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Package from 'lucide-react-native/icons/package';
import Siren from 'lucide-react-native/icons/siren';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash-2';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon, type IconComponent } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text, type Tone } from '@/components/ui/text';
import type { EntryGroup } from '@/domain/log/entry-kinds';
import type { LogItem } from '@/domain/notes/log-items';
import { useLayout } from '@/hooks/use-layout';
import { useSession } from '@/hooks/use-session';
import { formatTimeWithSeconds } from '@/lib/time';

const GROUP_ICONS: Record<EntryGroup, IconComponent> = {
  command: Megaphone,
  units: Truck,
  tasks: ClipboardCheck,
  timers: Timer,
  par: Users,
  mayday: Siren,
  benchmarks: Flag,
  victims: HeartPulse,
  scene: MapPin,
  resources: Package,
  notes: MessageSquareText,
};

function getTextTone({ severity, withdrawal }: LogItem): Tone {
  if (withdrawal) return 'muted';
  return severity === 'normal' ? 'default' : severity;
}

interface LogRowProps {
  item: LogItem;
  onDelete?: () => void;
}

export function LogRow({ item, onDelete }: LogRowProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { member, department } = useSession();
  const { entry, group, severity, withdrawal } = item;
  // The server stamps the author's name, so a queued entry has none yet.
  const authorName = entry.memberName ?? (entry.memberId === member.id ? member.name : null);
  const tone = getTextTone(item);
  const time = (
    <Text isTabular variant="detail" tone="muted" className="font-medium leading-[21px]">
      {formatTimeWithSeconds(entry.at, department.timezone)}
    </Text>
  );

  return (
    <View className="flex-row items-start">
      <View
        accessible
        className={`flex-1 flex-row items-start py-3 ${isTablet ? 'gap-3.5 px-4' : 'gap-2.5 px-3'}`}
      >
        {isTablet && time}
        <View className="pt-px">
          <Icon as={GROUP_ICONS[group]} size={18} tone={tone === 'default' ? 'muted' : tone} />
        </View>
        <View className={isTablet ? 'flex-1 flex-row items-start gap-3' : 'flex-1 gap-0.5'}>
          <Text
            tone={tone}
            className={`${isTablet ? 'flex-1' : ''} ${severity === 'normal' ? '' : 'font-semibold'} ${withdrawal ? 'line-through' : ''}`}
          >
            {entry.text}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            {!isTablet && time}
            {withdrawal && <Badge label={t(`log.marks.${withdrawal}`)} />}
            {entry.isLate && <Badge tone="warning" label={t('log.marks.late')} />}
            {entry.sequence === undefined && (
              <Icon as={CloudOff} size={16} tone="warning" label={t('log.marks.unsent')} />
            )}
            {authorName !== null && (
              <Text
                variant="detail"
                tone="muted"
                numberOfLines={1}
                className={`leading-[21px] ${isTablet ? 'max-w-56' : 'shrink'}`}
              >
                {authorName}
              </Text>
            )}
          </View>
        </View>
      </View>
      {onDelete && (
        <IconButton
          icon={Trash}
          tone="muted"
          label={t('log.deleteNote.action')}
          className="-ml-3 -mt-1"
          onPress={onDelete}
        />
      )}
    </View>
  );
}
