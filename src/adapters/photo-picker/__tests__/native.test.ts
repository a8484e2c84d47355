import { nativePhotoPicker } from '../native';

const mockPicker = {
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
};
const mockImage = {
  width: 0,
  height: 0,
  release: jest.fn(),
  saveAsync: async () => ({ base64: '/9j/' }),
};
const mockContext = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => mockImage };

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: () => mockPicker.getCameraPermissionsAsync(),
  requestCameraPermissionsAsync: () => mockPicker.requestCameraPermissionsAsync(),
  launchCameraAsync: () => mockPicker.launchCameraAsync(),
  launchImageLibraryAsync: () => mockPicker.launchImageLibraryAsync(),
  getPendingResultAsync: () => mockPicker.getPendingResultAsync(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

beforeEach(() => jest.clearAllMocks());

describe('picking', () => {
  it('does not open the camera when the permission is refused', async () => {
    mockPicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await nativePhotoPicker.takePhoto()).toBe('denied');
    expect(mockPicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it.each([
    [true, 'undetermined'],
    [false, 'denied'],
  ])('with canAskAgain %s reports the camera as %s', async (canAskAgain, expected) => {
    mockPicker.getCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

    expect(await nativePhotoPicker.getCameraPermission()).toBe(expected);
  });

  it('returns no photos when canceled', async () => {
    mockPicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativePhotoPicker.pickFromLibrary()).toEqual([]);
  });

  it.each([
    [
      { DateTimeOriginal: '2026:03:14 10:00:00', OffsetTimeOriginal: '-04:00' },
      Date.UTC(2026, 2, 14, 14),
    ],
    [{ DateTimeOriginal: '2026:03:14 10:00:00' }, new Date(2026, 2, 14, 10).getTime()],
    [{ DateTimeOriginal: '0000:00:00 00:00:00' }, null],
    [null, null],
  ])('reads the time from EXIF data %j', async (exif, takenAt) => {
    mockPicker.launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: 'file:///1.heic', exif }],
    });

    expect(await nativePhotoPicker.pickFromLibrary()).toEqual([{ uri: 'file:///1.heic', takenAt }]);
  });

  it.each([null, { code: 'ERR', message: 'failed' }])(
    'recovers nothing from the pending result %j',
    async (result) => {
      mockPicker.getPendingResultAsync.mockResolvedValue(result);

      expect(await nativePhotoPicker.recoverInterruptedPick()).toEqual([]);
    },
  );
});

describe('encoding', () => {
  it.each([
    [4032, 3024, [[{ width: 1920 }]]],
    [3024, 4032, [[{ height: 1920 }]]],
    [800, 600, []],
  ])(
    'fits %i × %i pixels within the limit without enlarging',
    async (width, height, expectedCalls) => {
      Object.assign(mockImage, { width, height });

      const jpeg = await nativePhotoPicker.encodeJpeg('file:///1.heic', 1920);

      expect(mockContext.resize.mock.calls).toEqual(expectedCalls);
      expect([...jpeg]).toEqual([0xff, 0xd8, 0xff]);
    },
  );
});
