import { offlineManager, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { nativeMap } from '../native';
import type { MapViewProps } from '../types';

jest.mock('@rnmapbox/maps', () => ({
  MapView: 'MapView',
  Camera: 'Camera',
  MarkerView: 'MarkerView',
  Style: 'Style',
  OfflinePackDownloadState: { Complete: 'complete' },
  setAccessToken: jest.fn(() => Promise.resolve()),
  setTelemetryEnabled: jest.fn(),
  offlineManager: {
    createPack: jest.fn(),
    deletePack: jest.fn(),
    getPack: jest.fn(),
    getPacks: jest.fn(),
    unsubscribe: jest.fn(),
  },
}));

const LIGHT_STYLE_URL = 'mapbox://styles/mapbox/light-v11';
const POSITION = { lat: 40, lon: -100 };
const PROPS: MapViewProps = {
  ref: null,
  accessToken: 'pk.test',
  colorScheme: 'light',
  backgroundColor: '#E9ECE6',
  isOnline: false,
  initialCamera: { center: POSITION, zoom: 17 },
  sources: { hydrants: { type: 'FeatureCollection', features: [] } },
  layers: [{ id: 'dots', type: 'circle', source: 'hydrants', paint: {} }],
  pins: [{ id: 'marker', position: POSITION, element: <Text>Roadblock</Text> }],
  bottomInset: 0,
  onCameraChange: jest.fn(),
  onPress: jest.fn(),
  onLongPress: jest.fn(),
};

function findNativeView(type: string) {
  return screen.UNSAFE_root.find((node) => node.type === type);
}

async function renderMap(props: Partial<MapViewProps> = {}) {
  render(<nativeMap.MapView {...PROPS} {...props} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

describe('the map view', () => {
  it('mounts nothing without a token', async () => {
    await renderMap({ accessToken: null });

    expect(screen.toJSON()).toBeNull();
  });

  it('sets the token, and then turns telemetry off', async () => {
    await renderMap({ accessToken: 'pk.unused' });

    expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
    const [tokenCallOrder = NaN] = jest.mocked(setAccessToken).mock.invocationCallOrder;
    expect(jest.mocked(setTelemetryEnabled).mock.invocationCallOrder[0]).toBeGreaterThan(
      tokenCallOrder,
    );
  });

  it('reports a long press as latitude and longitude', async () => {
    await renderMap();

    fireEvent(findNativeView('MapView'), 'longPress', { geometry: { coordinates: [-100, 40] } });

    expect(PROPS.onLongPress).toHaveBeenCalledWith(POSITION);
  });

  it('keeps its layers and pins on a bundled style when the hosted style fails', async () => {
    await renderMap();

    fireEvent(findNativeView('MapView'), 'mapLoadingError');

    const { styleURL, styleJSON } = findNativeView('MapView').props;
    expect(styleURL).toBeUndefined();
    expect(JSON.parse(styleJSON)).toMatchObject({
      layers: [{ paint: { 'background-color': '#E9ECE6' } }],
    });
    expect(findNativeView('Style').props.json.layers).toMatchObject([{ id: 'dots' }]);
    expect(screen.getByText('Roadblock')).toBeOnTheScreen();
  });

  it('uses the bundled style when the hosted style has not answered in 4 seconds', async () => {
    await renderMap();

    await act(() => jest.advanceTimersByTimeAsync(4_000));

    expect(JSON.parse(findNativeView('MapView').props.styleJSON)).toMatchObject({
      layers: [{ paint: { 'background-color': '#E9ECE6' } }],
    });
  });

  it('keeps a loaded style when a tile fails', async () => {
    await renderMap();
    fireEvent(findNativeView('MapView'), 'didFinishLoadingStyle');

    fireEvent(findNativeView('MapView'), 'mapLoadingError');

    expect(findNativeView('MapView').props.styleURL).toBe(LIGHT_STYLE_URL);
  });

  it('tries the hosted style again when the connection returns', async () => {
    await renderMap();
    fireEvent(findNativeView('MapView'), 'mapLoadingError');

    screen.rerender(<nativeMap.MapView {...PROPS} isOnline />);

    expect(findNativeView('MapView').props.styleURL).toBe(LIGHT_STYLE_URL);
  });
});

function buildPack(state: string) {
  return { status: async () => ({ state, requiredResourceCount: 9 }) };
}

describe('offline regions', () => {
  const REQUEST = {
    accessToken: 'pk.test',
    name: 'district',
    bounds: { north: 41, east: -99, south: 40, west: -100 },
    maxZoom: 14,
  };
  // The library's Jest setup replaces these methods with mock functions.
  const manager = offlineManager as unknown as Record<
    'createPack' | 'getPack' | 'getPacks',
    jest.Mock
  >;

  it('downloads a light and a dark pack, with north-east bounds first and one progress figure', async () => {
    manager.createPack.mockImplementation(async (_options, onProgress) => {
      onProgress(null, { state: 'active', percentage: 50 });
      onProgress(null, { state: 'complete', percentage: 100, requiredResourceCount: 9 });
    });
    const onProgress = jest.fn();

    await nativeMap.downloadRegion({ ...REQUEST, onProgress });

    expect(manager.createPack.mock.calls.map(([options]) => options)).toMatchObject([
      {
        name: 'district/light',
        styleURL: LIGHT_STYLE_URL,
        bounds: [
          [-99, 41],
          [-100, 40],
        ],
        maxZoom: 14,
      },
      { name: 'district/dark' },
    ]);
    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
  });

  it('rejects when the SDK reports an error after the download has started', async () => {
    manager.createPack.mockImplementation(async (_options, _onProgress, onError) =>
      onError(null, { message: 'tile count exceeded' }),
    );

    await expect(nativeMap.downloadRegion(REQUEST)).rejects.toThrow('tile count exceeded');
  });

  it('finishes when a pack completes without a progress event', async () => {
    manager.createPack.mockResolvedValue(undefined);
    manager.getPack.mockResolvedValue(buildPack('complete'));

    const download = nativeMap.downloadRegion(REQUEST);
    await jest.advanceTimersByTimeAsync(10_000);

    await expect(download).resolves.toBeUndefined();
  });

  it('lists a region as complete only when both of its packs are', async () => {
    manager.getPacks.mockResolvedValue(
      ['a/light', 'a/dark', 'b/light', 'b/dark'].map((name) => ({ name })),
    );
    manager.getPack.mockImplementation(async (name) =>
      buildPack(name === 'b/dark' ? 'active' : 'complete'),
    );

    expect(await nativeMap.listRegions('pk.test')).toEqual([
      { name: 'a', isComplete: true },
      { name: 'b', isComplete: false },
    ]);
  });
});
