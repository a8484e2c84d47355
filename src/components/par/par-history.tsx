import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDashboard } from '@/components/dashboard/dashboard-context';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { listPastPars, type PastPar, type PastParResult } from '@/domain/par/par-history';
import { useIncidentState } from '@/hooks/use-incident-state';
import { joinDetails } from '@/lib/join-details';
import { formatTime, formatTimeWithSeconds } from '@/lib/time';

const STATE_TONES = { pending: 'muted', accounted: 'success', missing: 'danger' } as const;

function PastResultRow({ result, wasMissing }: PastParResult): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useDashboard();
  const { crewName, state, at, presentCount: present, expectedCount: expected } = result;
  const labels = {
    pending: t('par.noAnswer'),
    accounted: wasMissing ? t('par.history.found') : t('par.accounted'),
    missing: t('par.missing'),
  };
  const count = present !== null && Boolean(expected) && t('par.count', { present, expected });
  return (
    <View className="flex-row items-center gap-3">
      <Text numberOfLines={1} className="flex-1 font-medium">
        {crewName}
      </Text>
      <Text variant="detail" tone={STATE_TONES[state]} className="shrink font-semibold">
        {joinDetails(labels[state], count)}
      </Text>
      {state !== 'pending' && at !== null && (
        <Text variant="detail" tone="muted" isTabular>
          {formatTimeWithSeconds(at, timezone)}
        </Text>
      )}
    </View>
  );
}

interface PastParRowProps {
  par: PastPar;
  hasDivider: boolean;
}

function PastParRow({ par, hasDivider }: PastParRowProps): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useDashboard();
  const [isExpanded, setIsExpanded] = useState(false);
  const { check, results, answeredCount, missingCount } = par;
  return (
    <>
      <ListRow
        title={joinDetails(
          formatTime(check.startedAt, timezone),
          t(`par.history.reasons.${check.reason}`),
        )}
        subtitle={t('par.history.answered', { answered: answeredCount, count: results.length })}
        hasDivider={hasDivider}
        onPress={() => setIsExpanded(!isExpanded)}
        trailing={
          <>
            {missingCount > 0 && (
              <Badge tone="danger" label={t('par.history.missingCount', { count: missingCount })} />
            )}
            <Icon as={isExpanded ? ChevronUp : ChevronDown} tone="muted" />
          </>
        }
      />
      {isExpanded && (
        <View className="gap-2 px-4 pb-4">
          {results.map((pastResult) => (
            <PastResultRow key={pastResult.result.id} {...pastResult} />
          ))}
        </View>
      )}
    </>
  );
}

export function ParHistory(): ReactElement | null {
  const { t } = useTranslation();
  const pars = useIncidentState(listPastPars);
  if (pars.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionLabel>{t('par.history.title')}</SectionLabel>
      <Card className="p-0">
        {pars.map((par, index) => (
          <PastParRow key={par.check.id} par={par} hasDivider={index > 0} />
        ))}
      </Card>
    </View>
  );
}
