import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getApiError } from '@/api/errors';
import {
  acceptTransfer,
  cancelTransfer,
  declineTransfer,
  requestTransfer,
} from '@/api/generated/sdk.gen';
import type { TransferCandidate } from '@/api/generated/types.gen';
import { useAdapters } from '@/hooks/use-adapters';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useServices } from '@/hooks/use-services';
import { useToastStore } from '@/hooks/use-toast-store';
import { formatMemberName } from '@/lib/member-name';

const EXPLAINED_CODES = ['receiverUnavailable', 'transferNotPending', 'transferPending'] as const;
const ANSWER_OPERATIONS = {
  accept: acceptTransfer,
  decline: declineTransfer,
  cancel: cancelTransfer,
};

export type TransferAnswer = keyof typeof ANSWER_OPERATIONS;

/** These need the server's answer, so they are never queued. Their entries arrive by sync. */
function useTransferMutation<Input>(
  sendRequest: (input: Input) => Promise<unknown>,
  onSuccess?: (input: Input) => void,
): UseMutationResult<unknown, Error, Input> {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const getErrorMessage = useErrorMessage();
  const showToast = useToastStore((state) => state.showToast);
  return useMutation({
    mutationFn: sendRequest,
    // Unlike a callback passed to `mutate`, this still runs if sync has unmounted the caller.
    onSuccess(_response, input) {
      haptics.play('success');
      onSuccess?.(input);
    },
    onError(error) {
      const code = EXPLAINED_CODES.find((candidate) => candidate === getApiError(error)?.code);
      haptics.play('error');
      showToast({
        message: code ? t(`transfer.errors.${code}`) : getErrorMessage(error),
        tone: 'danger',
      });
    },
  });
}

export function useRequestTransfer(
  incidentId: string,
  onSuccess: () => void,
): UseMutationResult<unknown, Error, TransferCandidate> {
  const { apiClient: client } = useServices();
  return useTransferMutation((candidate: TransferCandidate) => {
    const body = { toMemberId: candidate.id, toName: formatMemberName(candidate) };
    return requestTransfer({ client, path: { incidentId }, body });
  }, onSuccess);
}

export function useAnswerTransfer(
  incidentId: string,
  transferId: string,
  onSuccess?: (answer: TransferAnswer) => void,
): UseMutationResult<unknown, Error, TransferAnswer> {
  const { apiClient: client } = useServices();
  return useTransferMutation(
    (answer: TransferAnswer) =>
      ANSWER_OPERATIONS[answer]({ client, path: { incidentId }, body: { transferId } }),
    onSuccess,
  );
}
