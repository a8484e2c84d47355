import { ApiError } from '../../http/errors.js';

export const unitErrors = {
  callSignInUse: (callSign: string): ApiError =>
    new ApiError(409, 'callSignInUse', `callSign ${callSign} belongs to another unit in service`),
  crewExceedsCapacity: (crewCount: number, capacity: number): ApiError =>
    new ApiError(
      422,
      'crewExceedsCapacity',
      `defaultCrewMemberIds must hold at most capacity (${capacity}) ids, received ${crewCount}`,
    ),
};
