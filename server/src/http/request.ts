import express, { type Request, type RequestHandler, type Response } from 'express';
import multer from 'multer';

import type { Config } from '../config.js';
import { httpErrors } from './errors.js';
import type { UploadDeclaration, UploadedFile } from './route.js';

const MAX_JSON_BYTES = 1024 * 1024;
const MAX_UPLOAD_FIELD_COUNT = 20;
const MAX_UPLOAD_FIELD_BYTES = 16 * 1024;

// Any Content-Type is read as JSON, because some dispatch systems cannot set the header.
const jsonParser = express.json({ limit: MAX_JSON_BYTES, type: () => true });

async function runParser(
  parser: RequestHandler,
  request: Request,
  response: Response,
): Promise<void> {
  const error = await new Promise<unknown>((resolve) => void parser(request, response, resolve));
  if (error instanceof Error) throw error;
}

export function getBearerToken(request: Request): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
}

/** Returns the address at which the client reached this server, without a trailing slash. */
export function getPublicUrl(request: Request, config: Config): string {
  return config.publicUrl ?? `${request.protocol}://${request.host}`;
}

function isSizeLimitError(error: unknown): boolean {
  if (error instanceof multer.MulterError) return error.code === 'LIMIT_FILE_SIZE';
  return error instanceof Error && 'status' in error && error.status === 413;
}

/** Sets `request.body`. */
export async function readJsonBody(request: Request, response: Response): Promise<void> {
  await runParser(jsonParser, request, response).catch((error: unknown) => {
    throw isSizeLimitError(error)
      ? httpErrors.payloadTooLarge('body', MAX_JSON_BYTES)
      : httpErrors.invalidRequest('body must be a JSON object in UTF-8');
  });
}

async function readRawFile(
  request: Request,
  response: Response,
  maxBytes: number,
  contentType: string,
): Promise<UploadedFile | undefined> {
  await runParser(express.raw({ limit: maxBytes, type: contentType }), request, response);
  const content: unknown = request.body;
  return Buffer.isBuffer(content) ? { content, fileName: '', contentType } : undefined;
}

async function readMultipartFile(
  request: Request,
  response: Response,
  maxBytes: number,
): Promise<UploadedFile | undefined> {
  const parser = multer({
    defParamCharset: 'utf8',
    limits: {
      fileSize: maxBytes,
      files: 1,
      fields: MAX_UPLOAD_FIELD_COUNT,
      fieldSize: MAX_UPLOAD_FIELD_BYTES,
    },
  });
  await runParser(parser.single('file'), request, response);
  const { file } = request;
  return file && { content: file.buffer, fileName: file.originalname, contentType: file.mimetype };
}

/** Returns the uploaded file. A multipart upload also sets `request.body` to its text fields. */
export async function readUpload(
  request: Request,
  response: Response,
  { maxBytes, rawContentType }: UploadDeclaration,
): Promise<UploadedFile> {
  try {
    const file =
      rawContentType === undefined
        ? await readMultipartFile(request, response, maxBytes)
        : await readRawFile(request, response, maxBytes, rawContentType);
    if (file) return file;
  } catch (error) {
    if (isSizeLimitError(error)) throw httpErrors.payloadTooLarge('file', maxBytes);
  }
  const expectedBody = rawContentType ?? 'multipart/form-data with one part named file';
  throw httpErrors.invalidRequest(`body must be ${expectedBody}`);
}
