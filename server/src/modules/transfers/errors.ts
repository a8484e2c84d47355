import { ApiError } from '../../http/errors.js';

export const transferErrors = {
  alreadyPending: (transferId: string): ApiError =>
    new ApiError(409, 'transferPending', `Transfer ${transferId} is still waiting for an answer`),
  notPending: (): ApiError =>
    new ApiError(
      409,
      'transferNotPending',
      'The transfer has been answered, cancelled or has expired',
    ),
  receiverUnavailable: (memberId: string): ApiError =>
    new ApiError(
      409,
      'receiverUnavailable',
      `toMemberId must be a signed-in member other than the IC and the caller, received ${memberId}`,
    ),
};
