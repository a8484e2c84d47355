import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPickerAdapter, PickedDocument } from './types';

async function pickDocument(): Promise<PickedDocument | null> {
  // No MIME filter: providers label GeoJSON and CSV inconsistently, and the server checks content.
  const result = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = result.assets?.[0];
  if (!asset) return null;

  const { uri, name, size, mimeType = 'application/octet-stream' } = asset;
  // React Native's FormData streams a file from this descriptor, but its type only names Blob.
  const formPart = { uri, name, type: mimeType } as unknown as Blob;
  return { name, byteCount: size ?? null, formPart };
}

export const nativeDocumentPicker: DocumentPickerAdapter = { pickDocument };
