import { useTranslation } from 'react-i18next';

import { useNow } from '@/hooks/use-now';
import { useSession } from '@/hooks/use-session';
import { countCalendarDays, formatDateTime, formatTime } from '@/lib/time';

const MINUTE_MS = 60_000;

interface StartTime {
  /** "Today 09:41", "Yesterday 16:20" or "Jan 7, 02:13". */
  dayAndTime: string;
  /** The same without "Today". */
  shortTime: string;
}

export function useStartTime(startedAt: string): StartTime {
  const { t } = useTranslation();
  const { timezone } = useSession().department;
  const now = useNow((exactNow) => exactNow - (exactNow % MINUTE_MS));
  const dayCount = countCalendarDays(startedAt, now, timezone);
  const time = formatTime(startedAt, timezone);

  if (dayCount <= 0) return { dayAndTime: t('common.today', { time }), shortTime: time };
  const dayAndTime =
    dayCount === 1 ? t('common.yesterday', { time }) : formatDateTime(startedAt, timezone, now);
  return { dayAndTime, shortTime: dayAndTime };
}
