import type { SharingAdapter } from '@/adapters/sharing/types';

const OBJECT_URL_LIFETIME_MS = 60_000;

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

/** A download stands in for the share sheet. */
export const browserSharing: SharingAdapter = {
  shareFile: async ({ fileName, mimeType, bytes }) =>
    downloadBlob(new Blob([new Uint8Array(bytes)], { type: mimeType }), fileName),
  shareText: async (text) => downloadBlob(new Blob([text], { type: 'text/plain' }), 'bugle.txt'),
};
