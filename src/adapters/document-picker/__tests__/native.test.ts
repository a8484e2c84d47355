import { getDocumentAsync } from 'expo-document-picker';

import { nativeDocumentPicker } from '../native';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('returns null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeDocumentPicker.pickDocument()).toBeNull();
});

it('gives a file with no MIME type the type that an Android upload requires', async () => {
  const asset = { uri: 'file:///cache/a.geojson', name: 'a.geojson', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await nativeDocumentPicker.pickDocument()).toEqual({
    name: 'a.geojson',
    byteCount: null,
    formPart: { uri: asset.uri, name: 'a.geojson', type: 'application/octet-stream' },
  });
});
