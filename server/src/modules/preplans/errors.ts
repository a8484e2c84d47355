import { ApiError, type ErrorResponse } from '../../http/errors.js';

export const FILE_ERROR_CODES = [
  'fileEmpty',
  'fileNotUtf8',
  'fileNotGeoJson',
  'fileNotPdf',
  'fileHasNoHeader',
  'fileHasBrokenQuote',
  'fileHasTooManyRows',
  'fileTooComplex',
  'unknownColumn',
  'positionColumnsMissing',
  'projectedCoordinates',
  'tooManyBadRows',
] as const;

export type FileErrorCode = (typeof FILE_ERROR_CODES)[number];

/** The answer to an upload whose content cannot be imported. Nothing has been saved. */
export function createFileError(
  code: FileErrorCode,
  message: string,
  rowErrors: ErrorResponse['rowErrors'] = [],
): ApiError {
  return new ApiError(422, code, message, { rowErrors });
}
