import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberPickerSheet } from '@/components/roster/member-picker-sheet';
import { useFindActiveMembers } from '@/components/roster/use-roster';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/form';
import { ListRow } from '@/components/ui/list-row';
import { formatMemberName } from '@/lib/member-name';

interface DefaultCrewFieldProps {
  memberIds: string[];
  capacity: number;
  error?: string;
  onChange: (memberIds: string[]) => void;
}

export function DefaultCrewField({
  memberIds,
  capacity,
  error,
  onChange,
}: DefaultCrewFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const crew = useFindActiveMembers()(memberIds);
  const label = t('settings.units.form.defaultCrew');

  return (
    <Field label={label} hint={t('settings.units.form.defaultCrewHint')} error={error}>
      <Card className="rounded-control p-0">
        <ListRow
          icon={Users}
          title={t(
            crew.length > 0 ? 'settings.units.form.changeCrew' : 'settings.units.form.chooseCrew',
          )}
          subtitle={crew.map(formatMemberName).join(', ')}
          onPress={() => setIsPickerOpen(true)}
        />
      </Card>
      {isPickerOpen && (
        <MemberPickerSheet
          title={label}
          selectedIds={memberIds}
          capacity={capacity}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
