import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SearchInput } from '@/components/ui/input/search-input';
import { useLayout } from '@/hooks/use-layout';

import { IncidentList, openIncident } from './incident-list';
import { NewIncidentSheet } from './new-incident-sheet';

const SEARCH_MAX_LENGTH = 200;

export function IncidentsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const [search, setSearch] = useState('');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [isCreating, setIsCreating] = useState(false);

  function toggleSearch(): void {
    setSearch('');
    setIsSearchOpen(!isSearchOpen);
  }

  const searchInput = (
    <SearchInput
      label={t('incidents.search')}
      value={search}
      onChangeText={setSearch}
      maxLength={SEARCH_MAX_LENGTH}
      autoFocus={!isTablet}
      className={isTablet ? 'w-[300px]' : 'mx-4 mb-2'}
    />
  );
  const newIncidentButton = (
    <Button icon={Plus} label={t('incidents.new.title')} onPress={() => setIsCreating(true)} />
  );

  return (
    <Screen
      title={t('incidents.title')}
      isScrollable={false}
      actions={
        isTablet ? (
          <>
            {searchInput}
            {newIncidentButton}
          </>
        ) : (
          <IconButton
            variant="outline"
            icon={isSearchOpen ? X : Search}
            label={t(isSearchOpen ? 'incidents.closeSearch' : 'incidents.openSearch')}
            onPress={toggleSearch}
          />
        )
      }
      footer={!isTablet && newIncidentButton}
    >
      {!isTablet && isSearchOpen && searchInput}
      <IncidentList search={search.trim()} />
      {isCreating && (
        <NewIncidentSheet onClose={() => setIsCreating(false)} onOpenIncident={openIncident} />
      )}
    </Screen>
  );
}
