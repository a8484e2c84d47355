import FileText from 'lucide-react-native/icons/file-text';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Preplan } from '@/api/generated/types.gen';
import { EmptyState } from '@/components/common/empty-state';
import { NoMatches } from '@/components/settings/no-matches';
import { RecordList } from '@/components/settings/record-list';
import { SettingsScreen } from '@/components/settings/settings-screen';
import { SearchInput } from '@/components/ui/input/search-input';
import { ListRow } from '@/components/ui/list-row';
import { useFeatureStores } from '@/hooks/use-feature-stores';
import { useIsAdmin } from '@/hooks/use-is-admin';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePreplans } from '@/hooks/use-map-data';
import { useSession } from '@/hooks/use-session';

import { PlanViewer } from './plan-viewer';
import { PreplanActionsSheet } from './preplan-actions-sheet';
import { formatPreplanSummary, PREPLAN_ICONS, PREPLAN_KINDS } from './preplan-text';
import { ResourceFallback } from './resource-fallback';
import { UploadKindSheet } from './upload-kind-sheet';
import { useUploadFlow } from './use-upload-flow';

export function PreplansSection(): ReactElement {
  const { t } = useTranslation();
  const { department } = useSession();
  const isAdmin = useIsAdmin();
  const isOnline = useIsOnline();
  const resource = useFeatureStores().map.preplans;
  const preplans = usePreplans();
  const { startUpload, uploadSheet } = useUploadFlow();
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isChoosingKind, setIsChoosingKind] = useState(false);

  const selectedPreplan = preplans.find(({ id }) => id === selectedId);
  const clearSelection = (): void => setSelectedId(null);
  const closeKindSheet = (): void => setIsChoosingKind(false);
  const matches = preplans.filter(({ name, address }) =>
    `${name} ${address}`.toLowerCase().includes(query.trim().toLowerCase()),
  );

  function renderPreplan(preplan: Preplan): ReactElement {
    return (
      <ListRow
        icon={PREPLAN_ICONS[preplan.kind]}
        title={preplan.name}
        subtitle={[formatPreplanSummary(t, preplan, department.timezone), preplan.hazardNote]
          .filter(Boolean)
          .join('\n')}
        onPress={isAdmin || preplan.kind === 'plan' ? () => setSelectedId(preplan.id) : undefined}
      />
    );
  }

  return (
    <SettingsScreen
      title={t('preplans.title')}
      subtitle={t(isOnline ? 'preplans.subtitle' : 'preplans.offline')}
      isScrollable={false}
      action={{
        label: t('preplans.upload'),
        icon: Upload,
        isDisabled: !isOnline,
        onPress: () => setIsChoosingKind(true),
      }}
    >
      <RecordList
        groups={PREPLAN_KINDS.map((kind) => ({
          title: t(`preplans.groups.${kind}`),
          records: matches.filter((preplan) => preplan.kind === kind),
        }))}
        renderRecord={renderPreplan}
        toolbar={
          preplans.length > 0 && (
            <SearchInput label={t('preplans.search')} value={query} onChangeText={setQuery} />
          )
        }
        emptyState={
          <ResourceFallback resource={resource} errorTitle={t('preplans.loadError')}>
            {preplans.length > 0 ? (
              <NoMatches />
            ) : (
              <EmptyState
                icon={FileText}
                title={t('preplans.empty.title')}
                description={t(isAdmin ? 'preplans.empty.admin' : 'preplans.empty.member')}
              />
            )}
          </ResourceFallback>
        }
      />
      {/* iOS cannot present the picker over a closing sheet, so these close after the picker. */}
      {isChoosingKind && (
        <UploadKindSheet
          onSelect={(kind) => void startUpload(kind).then(closeKindSheet)}
          onClose={closeKindSheet}
        />
      )}
      {selectedPreplan && isAdmin && (
        <PreplanActionsSheet
          preplan={selectedPreplan}
          onReplace={() =>
            void startUpload(selectedPreplan.kind, selectedPreplan).then(clearSelection)
          }
          onClose={clearSelection}
        />
      )}
      {selectedPreplan && !isAdmin && (
        <PlanViewer plan={selectedPreplan} onClose={clearSelection} />
      )}
      {uploadSheet}
    </SettingsScreen>
  );
}
