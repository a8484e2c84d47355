import type { Template } from '@/api/generated/types.gen';
import { useSettings } from '@/hooks/use-settings';

export function useActiveTemplates(): Template[] {
  return useSettings(({ templates }) => templates.filter(({ isRetired }) => !isRetired));
}
