import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/generated';
import { NoMatches } from '@/components/settings/no-matches';
import { RecordList } from '@/components/settings/record-list';
import { SettingsScreen } from '@/components/settings/settings-screen';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { SearchInput } from '@/components/ui/input/search-input';
import { ListRow } from '@/components/ui/list-row';
import { useIsAdmin } from '@/hooks/use-is-admin';
import { useLayout } from '@/hooks/use-layout';
import { joinDetails } from '@/lib/join-details';

import { MemberSheet } from './member-sheet';
import { useRoster } from './use-roster';

interface MemberRowProps {
  member: Member;
  onPress?: () => void;
}

function MemberRow({ member, onPress }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { name, rank, role, email, hasAccount } = member;
  // A phone's row is too narrow for an email address.
  const visibleEmail = useLayout().isTablet ? email : null;
  const accountText = hasAccount ? visibleEmail : t(email ? 'roster.invited' : 'roster.noAccount');
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(rank, accountText)}
      leading={<Avatar name={name} />}
      trailing={
        role === 'member' ? null : (
          <Badge label={t(`roster.roles.${role}`)} tone={role === 'admin' ? 'accent' : 'neutral'} />
        )
      }
      onPress={onPress}
    />
  );
}

export function RosterSection(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const [search, setSearch] = useState('');
  const [editor, setEditor] = useState<{ member?: Member } | null>(null);
  const members = useRoster(search);
  const activeMembers = members.filter(({ isActive }) => isActive);

  return (
    <SettingsScreen
      title={t('roster.title')}
      action={{ label: t('roster.add'), onPress: () => setEditor({}) }}
      isScrollable={false}
    >
      <RecordList
        filter={search}
        toolbar={<SearchInput label={t('roster.search')} value={search} onChangeText={setSearch} />}
        groups={[
          {
            title: t('roster.activeGroup', { count: activeMembers.length }),
            records: activeMembers,
          },
          {
            title: t('roster.deactivatedGroup'),
            records: members.filter(({ isActive }) => !isActive),
          },
        ]}
        renderRecord={(member) => (
          <MemberRow member={member} onPress={isAdmin ? () => setEditor({ member }) : undefined} />
        )}
        emptyState={<NoMatches />}
      />
      {editor && <MemberSheet member={editor.member} onClose={() => setEditor(null)} />}
    </SettingsScreen>
  );
}
