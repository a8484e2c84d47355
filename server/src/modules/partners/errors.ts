import { ApiError } from '../../http/errors.js';

export const partnerErrors = {
  invalidCode: (): ApiError =>
    new ApiError(400, 'invalidPartnerCode', 'code is unknown, used or expired'),
  ownCode: (): ApiError =>
    new ApiError(409, 'ownPartnerCode', "code was issued by the caller's own department"),
  alreadyPartner: (departmentId: string): ApiError =>
    new ApiError(409, 'alreadyPartner', `A partnership with department ${departmentId} exists`),
  notPartner: (departmentId: string): ApiError =>
    new ApiError(404, 'notPartner', `Department ${departmentId} is not a confirmed partner`),
};
