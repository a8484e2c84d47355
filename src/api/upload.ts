import { type AxiosProgressEvent, isAxiosError } from 'axios';

import { zErrorResponse } from './generated/zod.gen';

const UPLOAD_TIMEOUT_MS = 300_000;

interface UploadOptions {
  headers: Record<string, string>;
  timeout: number;
  bodySerializer: (body: unknown) => FormData;
  onUploadProgress: (event: AxiosProgressEvent) => void;
}

/** The generated serializer turns React Native's file descriptor, which is no Blob, into JSON. */
function serializeForm(body: unknown): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(body ?? {})) {
    if (value !== undefined) form.append(name, value);
  }
  return form;
}

/** Options for a generated SDK function whose body holds a picked document. */
export function buildUploadOptions(onProgress: (fraction: number) => void): UploadOptions {
  return {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    bodySerializer: serializeForm,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  };
}

/** The first line that a rejected upload names, if any. */
export function getFirstRejectedLine(error: unknown): number | undefined {
  const body: unknown = isAxiosError(error) ? error.response?.data : undefined;
  return zErrorResponse.safeParse(body).data?.rowErrors?.[0]?.lineNumber;
}
