import { nativeLocation } from '../native';

const mockGetPermission = jest.fn();
const mockRequestPermission = jest.fn();
const mockGetFix = jest.fn();

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: () => mockGetPermission(),
  requestForegroundPermissionsAsync: () => mockRequestPermission(),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: () => mockGetFix(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  mockGetPermission.mockResolvedValue({ granted: false });
  mockRequestPermission.mockResolvedValue({ granted: true });
});

it('returns the fix as lat and lon', async () => {
  mockGetFix.mockResolvedValue({ coords: { latitude: 40, longitude: -100 } });

  expect(await nativeLocation.getCurrentPosition()).toEqual({
    status: 'granted',
    position: { lat: 40, lon: -100 },
  });
});

it('does not request a permission that is already granted', async () => {
  mockGetPermission.mockResolvedValue({ granted: true });
  mockGetFix.mockResolvedValue({ coords: { latitude: 40, longitude: -100 } });

  await nativeLocation.getCurrentPosition();

  expect(mockRequestPermission).not.toHaveBeenCalled();
});

it('reports a denied permission', async () => {
  mockRequestPermission.mockResolvedValue({ granted: false });

  expect(await nativeLocation.getCurrentPosition()).toEqual({ status: 'denied' });
});

it('is unavailable when location services are off', async () => {
  mockGetFix.mockRejectedValue(new Error('Location services are disabled'));

  expect(await nativeLocation.getCurrentPosition()).toEqual({ status: 'unavailable' });
});

it('is unavailable when no fix arrives within 10 seconds', async () => {
  mockGetFix.mockReturnValue(new Promise(() => undefined));

  const result = nativeLocation.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual({ status: 'unavailable' });
});

it('stops waiting for a fix after the given timeoutMs', async () => {
  mockGetFix.mockReturnValue(new Promise(() => undefined));

  const result = nativeLocation.getCurrentPosition({ maxAgeMs: 0, timeoutMs: 3_000 });
  await jest.advanceTimersByTimeAsync(3_000);

  expect(await result).toEqual({ status: 'unavailable' });
});
