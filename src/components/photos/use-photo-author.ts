import type { Photo } from '@/domain/photos/photos';
import { useSettings } from '@/hooks/use-settings';
import { formatMemberName } from '@/lib/member-name';

/** Empty until the roster has loaded. */
export function usePhotoAuthor({ createdByMemberId }: Photo): string {
  return useSettings(({ members }) => {
    const author = members.find(({ id }) => id === createdByMemberId);
    return author ? formatMemberName(author) : '';
  });
}
