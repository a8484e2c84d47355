import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useDashboard } from '@/components/dashboard/dashboard-context';
import { SectionLabel } from '@/components/ui/section-label';
import { listGroupsByRisk } from '@/domain/divisions/unit-groups';
import { COMPACT_FONT_SCALE } from '@/hooks/use-font-scale';
import { useIncidentState } from '@/hooks/use-incident-state';

import { UnitCard } from './unit-card';

const CARD_WIDTH = 208;

/** Keeps every unit in view on a tablet's other tabs, those in the hazard zone first. */
export function UnitColumn(): ReactElement | null {
  const { t } = useTranslation();
  const { openUnit } = useDashboard();
  const groups = useIncidentState(listGroupsByRisk);
  if (groups.length === 0) return null;

  return (
    <View role="region" aria-label={t('board.unitColumn')} className="border-r border-outline">
      <ScrollView contentContainerClassName="gap-1.5 px-3 pb-3 pt-1.5">
        {groups.map(({ division, units }) => (
          <Fragment key={division?.id ?? ''}>
            <SectionLabel
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              className="pt-1.5"
              style={{ width: CARD_WIDTH }}
            >
              {division?.name ??
                t(groups.length > 1 ? 'board.group.unassigned' : 'board.group.units')}
            </SectionLabel>
            {units.map((unit) => (
              <View key={unit.id} style={{ width: CARD_WIDTH }}>
                <UnitCard unit={unit} size="compact" width={CARD_WIDTH} onPress={openUnit} />
              </View>
            ))}
          </Fragment>
        ))}
      </ScrollView>
    </View>
  );
}
