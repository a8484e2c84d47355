import { ApiError } from '../../http/errors.js';

export const sharingErrors = {
  simulationNotShareable: (incidentId: string): ApiError =>
    new ApiError(409, 'simulationNotShareable', `Incident ${incidentId} is a simulation`),
  sharingExpired: (incidentId: string, lifetimeHours: number): ApiError =>
    new ApiError(
      409,
      'sharingExpired',
      `Incident ${incidentId} closed more than ${lifetimeHours} hours ago`,
    ),
  linkNotFound: (): ApiError =>
    new ApiError(404, 'linkNotFound', 'token is unknown, revoked or expired'),
};
