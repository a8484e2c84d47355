import { useTranslation } from 'react-i18next';

import { getApiError } from '@/api/errors';
import { zHydrantPreview } from '@/api/generated/zod.gen';
import { getFirstRejectedLine } from '@/api/upload';
import { useErrorMessage } from '@/hooks/use-error-message';

/** Returns a function that words a failed upload: the file's own fault if it has one. */
export function useUploadErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (error) => {
    const code = zHydrantPreview.shape.rejectionCode.safeParse(getApiError(error)?.code).data;
    return code
      ? t(`preplans.fileErrors.${code}`, { lineNumber: getFirstRejectedLine(error) })
      : getErrorMessage(error);
  };
}
