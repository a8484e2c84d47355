import { Fragment, type ReactElement, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { MapAdapter, MapViewProps, TileRegionRequest } from '@/adapters/map/types';
import type { Camera } from '@/lib/geo/viewport';

export interface TestMap extends MapAdapter {
  /** The props of the map that rendered last. */
  getProps: () => MapViewProps;
  getCamera: () => Camera;
  regions: Map<string, TileRegionRequest>;
  /** While true, `downloadRegion` rejects. */
  isDownloadFailing: boolean;
}

export function createTestMap(): TestMap {
  let latestProps: MapViewProps | null = null;
  let movedCamera: Camera | null = null;

  function recordProps(props: MapViewProps): void {
    latestProps = props;
  }

  function recordCamera(camera: Camera): void {
    movedCamera = camera;
  }

  function MapView(props: MapViewProps): ReactElement {
    const { ref, pins, onCameraChange } = props;
    recordProps(props);
    useImperativeHandle(ref, () => ({
      moveCamera: (camera) => {
        recordCamera(camera);
        onCameraChange(camera);
      },
    }));
    return (
      <View testID="map-view">
        {pins.map((pin) => (
          <Fragment key={pin.id}>{pin.element}</Fragment>
        ))}
      </View>
    );
  }

  const map: TestMap = {
    requiresAccessToken: false,
    MapView,
    regions: new Map(),
    isDownloadFailing: false,
    getProps: () => {
      if (!latestProps) throw new Error('getProps was called before a MapView rendered');
      return latestProps;
    },
    getCamera: () => movedCamera ?? map.getProps().initialCamera,
    downloadRegion: async (request) => {
      if (map.isDownloadFailing) throw new Error(`region ${request.name} failed to download`);
      request.onProgress?.(1);
      map.regions.set(request.name, request);
    },
    listRegions: async () => [...map.regions.keys()].map((name) => ({ name, isComplete: true })),
    deleteRegion: async (name) => {
      map.regions.delete(name);
    },
  };
  return map;
}
