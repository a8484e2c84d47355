import { isAxiosError } from 'axios';
import type { ParseKeys } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getApiError } from '@/api/errors';

const MESSAGE_KEYS_BY_STATUS: Partial<Record<number, ParseKeys>> = {
  400: 'common.errors.invalid',
  403: 'common.errors.forbidden',
  404: 'common.errors.notFound',
  409: 'common.errors.conflict',
  413: 'common.errors.tooLarge',
  422: 'common.errors.invalid',
  429: 'common.errors.tooManyAttempts',
};

/** Returns a function that words any failure for the screen. Handle specific codes before it. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      const status = getApiError(error)?.status;
      if (status === undefined) {
        return t(isAxiosError(error) ? 'common.errors.unreachable' : 'common.errors.unexpected');
      }
      return t(MESSAGE_KEYS_BY_STATUS[status] ?? 'common.errors.server');
    },
    [t],
  );
}
