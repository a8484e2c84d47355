import { ApiError, httpErrors } from '../../http/errors.js';

export const eocErrors = {
  requestNotFound: (requestId: string): ApiError =>
    httpErrors.notFound('Resource request', requestId),
  simulationNotSent: (): ApiError =>
    new ApiError(409, 'simulationNotSent', "A simulation's requests are never sent to the EOC"),
  alreadyDelivered: (requestId: string): ApiError =>
    new ApiError(409, 'requestAlreadyDelivered', `The EOC already has request ${requestId}`),
};
