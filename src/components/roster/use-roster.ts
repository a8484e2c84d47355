import { useMemo } from 'react';

import type { Member } from '@/api/generated';
import { filterBySearch, sortByName } from '@/domain/settings/search-records';
import { useSettings } from '@/hooks/use-settings';

/** Members in name order, deactivated ones included, that match `search`. */
export function useRoster(search: string): readonly Member[] {
  const members = useSettings((settings) => settings.members);
  const sortedMembers = useMemo(() => sortByName(members, ({ name }) => name), [members]);
  return useMemo(
    () =>
      filterBySearch(sortedMembers, search, ({ name, rank, role, email }) =>
        [name, rank, role, email].join(' '),
      ),
    [sortedMembers, search],
  );
}

/** Returns a function that resolves ids to members, in order, omitting deactivated ones. */
export function useFindActiveMembers(): (memberIds: readonly string[]) => Member[] {
  const members = useSettings((settings) => settings.members);
  return useMemo(() => {
    const membersById = new Map(
      members.filter(({ isActive }) => isActive).map((member) => [member.id, member]),
    );
    return (memberIds) => memberIds.flatMap((id) => membersById.get(id) ?? []);
  }, [members]);
}
