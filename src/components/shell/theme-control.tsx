import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { useThemePreference } from '@/hooks/use-theme-preference';

export function ThemeControl(): ReactElement {
  const { t } = useTranslation();
  const { preference, setPreference } = useThemePreference();
  return (
    <SegmentedControl
      label={t('shell.theme.label')}
      options={[
        { value: 'system', label: t('shell.theme.system'), icon: SunMoon },
        { value: 'light', label: t('shell.theme.light'), icon: Sun },
        { value: 'dark', label: t('shell.theme.dark'), icon: Moon },
      ]}
      value={preference}
      onChange={setPreference}
    />
  );
}
