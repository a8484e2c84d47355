import { ApiError } from '../../http/errors.js';

/** Why an entry is rejected. In a batch, the code and message go into that entry's result. */
export const logErrors = {
  invalidEntry: (message: string): ApiError => new ApiError(400, 'invalidEntry', message),
  authorNotAllowed: (memberId: string): ApiError =>
    new ApiError(403, 'authorNotAllowed', `memberId ${memberId} has not signed in on this device`),
  entryIdInUse: (entryId: string): ApiError =>
    new ApiError(409, 'entryIdInUse', `Entry ${entryId} belongs to another incident`),
  incidentClosed: (incidentId: string): ApiError =>
    new ApiError(409, 'incidentClosed', `Incident ${incidentId} is closed`),
  incidentDeleted: (incidentId: string): ApiError =>
    new ApiError(404, 'incidentDeleted', `Incident ${incidentId} is deleted`),
  emergencyOpen: (incidentId: string): ApiError =>
    new ApiError(409, 'emergencyOpen', `Incident ${incidentId} has an open Mayday or Missing`),
  dependencyRejected: (id: string): ApiError =>
    new ApiError(409, 'dependencyRejected', `The entry that creates ${id} was rejected`),
};
